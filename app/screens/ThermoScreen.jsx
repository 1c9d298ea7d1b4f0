import { PendingSyncNotice, WarningNotice } from '../components/DeviceNotices';
import { ScrollContent } from '../components/Layout';
import { EventList } from '../components/thermo/EventList';
import { HistoryCard } from '../components/thermo/HistoryCard';
import { useResource } from '../hooks/useResource';
import { NEW_RULE_ID } from '../navigation/linking';

export function ThermoScreen({ device, navigation }) {
  const { data: events, ...polling } = useResource(device.id, 'events');
  const openEditor = (ruleId) => navigation.navigate('EventForm', { deviceId: device.id, ruleId });
  return (
    <ScrollContent>
      {device.warnings.includes('sensor_fault') && <WarningNotice warning="sensor_fault" />}
      <HistoryCard device={device} events={events} />
      <PendingSyncNotice device={device} />
      <EventList
        events={events}
        polling={polling}
        onAdd={() => openEditor(NEW_RULE_ID)}
        onEdit={openEditor}
      />
    </ScrollContent>
  );
}
