import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { PendingSyncNotice } from '../components/DeviceNotices';
import { EmptyState, LoadingState } from '../components/EmptyState';
import { layoutStyles, Row, ScrollContent } from '../components/Layout';
import { Text } from '../components/Text';
import { TimerCard } from '../components/timers/TimerCard';
import { useIsOffline } from '../hooks/useAppStore';
import { useResource } from '../hooks/useResource';
import { NEW_RULE_ID } from '../navigation/linking';

// Below a longer list, the Add Timer button would be outside the viewport.
const MAX_SHORT_LIST_LENGTH = 3;

export function TimersScreen({ device, navigation }) {
  const { t } = useTranslation();
  const timers = useResource(device.id, 'timers');
  const settings = useResource(device.id, 'settings');
  const openEditor = (ruleId) => navigation.navigate('TimerForm', { deviceId: device.id, ruleId });
  const addAction = {
    label: t('timers.add'),
    icon: 'add',
    disabled: useIsOffline(),
    onPress: () => openEditor(NEW_RULE_ID),
  };

  if (!timers.data) return <LoadingState {...timers} />;
  if (!settings.data) return <LoadingState {...settings} />;
  const { timeZone } = settings.data;
  const isLongList = timers.data.length > MAX_SHORT_LIST_LENGTH;

  return (
    <ScrollContent>
      <PendingSyncNotice device={device} />
      {timers.data.length === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('timers.empty')}
          message={t('timers.emptyHint')}
          action={addAction}
        />
      ) : (
        <>
          <Row>
            <Text variant="caption" style={layoutStyles.fill}>
              {t('timers.timeZone', { timeZone })}
            </Text>
            {isLongList && <Button {...addAction} shape="pill" />}
          </Row>
          {timers.data.map((timer) => (
            <TimerCard key={timer.id} timer={timer} timeZone={timeZone} onEdit={openEditor} />
          ))}
          {!isLongList && <Button {...addAction} />}
        </>
      )}
    </ScrollContent>
  );
}
