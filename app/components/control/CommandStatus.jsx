import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCommandOutcome } from '../../helpers/commands';
import { describeCommand } from '../../helpers/descriptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles, Row } from '../Layout';
import { Text } from '../Text';

const OUTCOME_COLORS = {
  sent: 'secondaryText',
  superseded: 'secondaryText',
  acked: 'online',
  late: 'accent',
};

export function CommandStatus({ command }) {
  const { t } = useTranslation();
  const outcome = getCommandOutcome(command);
  return (
    <Text variant="caption" color={OUTCOME_COLORS[outcome] ?? 'error'}>
      {t(`command.outcomes.${outcome}`)}
    </Text>
  );
}

export function LatestCommand({ command }) {
  const { t } = useTranslation();
  const [initialCommand] = useState(command);
  const parameters = { command: describeCommand(command) };
  // A toast announces every other outcome.
  const isNewlyAcked = command !== initialCommand && command.status === 'acked';
  useAnnouncement(isNewlyAcked && t('command.acknowledged', parameters));
  return (
    <Row accessible role="status">
      <Text variant="caption" style={layoutStyles.fill}>
        {t('command.latest', parameters)}
      </Text>
      <CommandStatus command={command} />
    </Row>
  );
}
