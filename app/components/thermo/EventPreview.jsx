import { thermoEventSchema } from '@pushrod/domain/schemas';
import { findRuleWarnings } from '@pushrod/domain/thermostat';
import { useTranslation } from 'react-i18next';
import { describeEvent, getEventParameters } from '../../helpers/descriptions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFiringPreview } from '../../hooks/useFiringPreview';
import { useResource } from '../../hooks/useResource';
import { Icon } from '../Icon';
import { Card, Divider, layoutStyles, Row } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

// By firing count. i18next's plurals need Intl.PluralRules, which Hermes lacks.
const PREVIEW_CONTEXTS = ['never', 'once'];

/** What the event in the form would do: as a sentence, over the last 7 days, and with other rules. */
export function EventPreview({ deviceId, event, events, tempUnit }) {
  const { t } = useTranslation();
  const { data: timers } = useResource(deviceId, 'timers');
  if (!thermoEventSchema.isValidSync(event)) return <Notice message={t('events.incomplete')} />;

  const parameters = getEventParameters(event, tempUnit);
  const warnings = timers ? findRuleWarnings(event, { events, timers }) : [];
  const describeRule = (rule) => rule && (rule.time ?? describeEvent(rule, tempUnit));

  return (
    <>
      <Card>
        <Text>{t('events.sentence', parameters)}</Text>
        <Divider />
        <FiringPreview deviceId={deviceId} event={event} />
      </Card>
      {warnings.map(({ code, rule }) => (
        <Notice
          key={rule?.id ?? code}
          tone="warning"
          message={t(`events.warnings.${code}`, { ...parameters, rule: describeRule(rule) })}
        />
      ))}
    </>
  );
}

function FiringPreview({ deviceId, event }) {
  const { t } = useTranslation();
  const { status, firingCount } = useFiringPreview(deviceId, event);
  const context = PREVIEW_CONTEXTS[firingCount];
  const text = t(`events.preview.${status}`, { firingCount, context });
  useAnnouncement(status !== 'loading' && text);
  return (
    <Row role="status">
      <Icon name="analytics-outline" color="cold" />
      <Text color="secondaryText" style={layoutStyles.fill}>
        {text}
      </Text>
    </Row>
  );
}
