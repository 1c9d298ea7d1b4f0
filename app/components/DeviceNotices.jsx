import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { describeLastSeen } from '../helpers/descriptions';
import { useDevice } from '../hooks/useAppStore';
import { useServerTime } from '../hooks/useServerTime';
import { Color, Gap, Radius } from '../theme';
import { Notice } from './Notice';
import { Text } from './Text';

const SYNC_GRACE_PERIOD_MS = 700;

/** An online unit confirms a change at once, so its pending state shows only if it lasts. */
function useIsSyncDelayed(deviceId, pendingSync) {
  const { online } = useDevice(deviceId) ?? {};
  const [wasPending] = useDebounce(pendingSync, SYNC_GRACE_PERIOD_MS);
  return pendingSync && (wasPending || !online);
}

export function PendingSyncBadge({ record }) {
  const { t } = useTranslation();
  if (!useIsSyncDelayed(record.deviceId, record.pendingSync)) return null;
  return (
    <Text isBold variant="caption" color="accent" style={styles.badge}>
      {t('device.pendingSync')}
    </Text>
  );
}

export function PendingSyncNotice({ device }) {
  const { t } = useTranslation();
  if (!useIsSyncDelayed(device.id, device.pendingSync)) return null;
  return (
    <Notice
      tone="warning"
      icon="sync-outline"
      title={t('device.changesWaiting')}
      message={t('device.changesWaitingHint')}
    />
  );
}

export function DeviceOfflineNotice({ device }) {
  const { t } = useTranslation();
  const lastSeen = describeLastSeen(device, useServerTime());
  return (
    <Notice
      role="alert"
      tone="warning"
      icon="cloud-offline-outline"
      title={t('device.offlineBanner', { lastSeen })}
    />
  );
}

export function WarningNotice({ warning }) {
  const { t } = useTranslation();
  const tone = warning === 'sensor_fault' ? 'error' : 'warning';
  return <Notice tone={tone} {...t(`warnings.${warning}`, { returnObjects: true })} />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: Gap.small,
    paddingVertical: 2,
    borderRadius: Radius.segment,
    backgroundColor: Color.accentSurface,
  },
});
