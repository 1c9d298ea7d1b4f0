import { useTranslation } from 'react-i18next';
import { getCommandOutcome } from '../../helpers/commands';
import { describeCommand } from '../../helpers/descriptions';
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
  return (
    <Row accessible role="status" aria-live="polite">
      <Text variant="caption" style={layoutStyles.fill}>
        {t('command.latest', { command: describeCommand(command) })}
      </Text>
      <CommandStatus command={command} />
    </Row>
  );
}
