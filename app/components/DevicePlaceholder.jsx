import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from './EmptyState';

/** Replaces a screen whose device is loading or removed. Its props come from usePolling. */
export function DevicePlaceholder({ isLoaded, ...polling }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isLoaded) return <LoadingState {...polling} />;
  const action = { label: t('device.showDevices'), onPress: () => navigation.popTo('Devices') };
  return <EmptyState icon="help-circle-outline" title={t('device.missing')} action={action} />;
}
