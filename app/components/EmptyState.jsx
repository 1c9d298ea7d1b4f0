import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../helpers/descriptions';
import { useAppStore } from '../hooks/useAppStore';
import { Gap, Size } from '../theme';
import { Button } from './Button';
import { Icon, Spinner } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const ICON_SIZE = 40;

/** `action` holds the props of an optional button. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <Column style={styles.container}>
      <Icon name={icon} color="accent" size={ICON_SIZE} />
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message && (
        <Text color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

export function ErrorState({ code, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={describeError(code)}
      message={code === 'no_connection' && t('connection.advice')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** The placeholder for data that is neither loaded nor cached. Its props come from usePolling. */
export function LoadingState({ error, reloadData }) {
  const connectionError = useAppStore((state) => state.connectionError);
  const code = connectionError ?? error?.code;
  if (code) return <ErrorState code={code} onRetry={reloadData} />;
  return <Spinner size="large" style={styles.container} />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: Gap.large },
  text: { maxWidth: Size.dialog, textAlign: 'center' },
  button: { marginTop: Gap.small, paddingHorizontal: 2 * Gap.large },
});
