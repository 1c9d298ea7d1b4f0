import { useTranslation } from 'react-i18next';
import { MotorControls } from '../components/control/MotorControls';
import { RecentActivity } from '../components/control/RecentActivity';
import { StatusTiles } from '../components/control/StatusTiles';
import { DeviceOfflineNotice, WarningNotice } from '../components/DeviceNotices';
import { Column, layoutStyles, ScrollContent } from '../components/Layout';
import { Notice } from '../components/Notice';
import { useIsOffline } from '../hooks/useAppStore';
import { useBreakpoints } from '../hooks/useBreakpoints';

export function ControlScreen({ device, navigation }) {
  const { t } = useTranslation();
  const { hasTwoColumns } = useBreakpoints();
  const isUnitOffline = !useIsOffline() && !device.online;
  const columnStyle = hasTwoColumns && layoutStyles.fill;

  return (
    <ScrollContent>
      {isUnitOffline && <DeviceOfflineNotice device={device} />}
      {device.warnings.map((warning) => (
        <WarningNotice key={warning} warning={warning} />
      ))}
      <Column style={hasTwoColumns && layoutStyles.row}>
        <Column style={columnStyle}>
          <StatusTiles device={device} />
          <MotorControls device={device} />
          {isUnitOffline && <Notice message={t('device.offlineNote')} />}
        </Column>
        <Column style={columnStyle}>
          <RecentActivity
            deviceId={device.id}
            rowCount={hasTwoColumns ? 7 : 3}
            onSeeAll={() => navigation.navigate('Activity', { deviceId: device.id })}
          />
        </Column>
      </Column>
    </ScrollContent>
  );
}
