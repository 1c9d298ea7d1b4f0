import { useTranslation } from 'react-i18next';
import { MotorControls } from '../components/control/MotorControls';
import { RecentActivity } from '../components/control/RecentActivity';
import { StatusTiles } from '../components/control/StatusTiles';
import { DeviceOfflineNotice, WarningNotice } from '../components/DeviceNotices';
import { Column, layoutStyles, ScrollContent } from '../components/Layout';
import { Notice } from '../components/Notice';
import { useIsConnected } from '../hooks/useAppStore';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { usePrefetch } from '../hooks/usePrefetch';

const ACTIVITY_ROW_COUNTS = { below: 3, beside: 7 };

export function ControlScreen({ device, navigation }) {
  const { t } = useTranslation();
  const { hasTwoColumns, isLandscapePhone } = useBreakpoints();
  const isUnitOffline = useIsConnected() && !device.online;
  const columnStyle = hasTwoColumns && layoutStyles.fill;
  usePrefetch(device.id);

  return (
    <ScrollContent>
      {isUnitOffline && <DeviceOfflineNotice device={device} />}
      <Column style={hasTwoColumns && layoutStyles.row}>
        <Column style={columnStyle}>
          {!isLandscapePhone && <StatusTiles device={device} />}
          <MotorControls device={device} />
          {/* Below the controls: a warning comes and goes during a move, and Stop must not shift. */}
          {device.warnings.map((warning) => (
            <WarningNotice key={warning} warning={warning} />
          ))}
          {isUnitOffline && <Notice message={t('device.offlineNote')} />}
        </Column>
        <Column style={columnStyle}>
          {isLandscapePhone && <StatusTiles device={device} />}
          <RecentActivity
            deviceId={device.id}
            rowCount={hasTwoColumns ? ACTIVITY_ROW_COUNTS.beside : ACTIVITY_ROW_COUNTS.below}
            onSeeAll={() => navigation.navigate('Activity', { deviceId: device.id })}
          />
        </Column>
      </Column>
    </ScrollContent>
  );
}
