import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { Gap } from '../theme';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const connectionError = useAppStore((state) => state.connectionError);
  if (!connectionError) return null;
  return (
    <Notice
      role="alert"
      tone="warning"
      icon="cloud-offline-outline"
      title={t(`connection.${connectionError}`)}
      message={t('connection.readOnly')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: Gap.small, borderRadius: 0 },
});
