import { memo } from 'react';
import { describeCommand, describeTrigger } from '../../helpers/descriptions';
import { formatCalendarTime, joinDetails } from '../../helpers/format';
import { useTempUnit } from '../../hooks/useAppStore';
import { Icon } from '../Icon';
import { Fill, layoutStyles, Row } from '../Layout';
import { Text } from '../Text';
import { CommandStatus } from './CommandStatus';

const TRIGGER_ICONS = {
  manual: 'hand-left-outline',
  thermostat: 'thermometer-outline',
  timer: 'time-outline',
  timer_return: 'time-outline',
};

export const ActivityRow = memo(function ActivityRow({ command, now }) {
  const trigger = describeTrigger(command, useTempUnit());
  return (
    <Row accessible role="article">
      <Icon name={TRIGGER_ICONS[command.triggerType]} color="secondaryText" />
      <Fill>
        <Row gap={0} style={layoutStyles.spread}>
          <Text>{describeCommand(command)}</Text>
          <CommandStatus command={command} />
        </Row>
        <Text variant="caption">
          {joinDetails(trigger, formatCalendarTime(command.createdAt, now))}
        </Text>
      </Fill>
    </Row>
  );
});
