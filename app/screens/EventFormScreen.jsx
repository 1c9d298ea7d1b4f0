import { DIRECTIONS } from '@pushrod/domain/limits';
import { thermoEventSchema } from '@pushrod/domain/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFields } from '../components/forms/ActionFields';
import { ChoiceField } from '../components/forms/ChoiceField';
import { Form } from '../components/forms/FormScreen';
import { RuleEditor } from '../components/forms/RuleEditor';
import { NumberField } from '../components/forms/TextField';
import { layoutStyles, Row } from '../components/Layout';
import { EventPreview } from '../components/thermo/EventPreview';
import { formatEventValues, parseEventValues } from '../helpers/formValues';
import { useTempUnit } from '../hooks/useAppStore';
import { useMoveNowOffer } from '../hooks/useMoveNowOffer';
import { useRecordForm } from '../hooks/useRecordForm';

const NEW_EVENT = {
  direction: 'rise',
  thresholdC: null,
  hysteresisC: 1,
  action: 'position',
  targetPct: null,
  enabled: true,
};

export function EventFormScreen(props) {
  return <RuleEditor {...props} ruleType="events" newRule={NEW_EVENT} RuleForm={EventForm} />;
}

function EventForm({ deviceId, rule, rules, saveRecord, onSaved, children }) {
  const { t } = useTranslation();
  const offerMoveNow = useMoveNowOffer(deviceId);
  const parseValues = (values) => parseEventValues(values, rule);
  const form = useRecordForm({
    schema: thermoEventSchema,
    values: formatEventValues(rule, useTempUnit()),
    parseValues,
    saveRecord,
    onSaved(savedEvent) {
      onSaved();
      offerMoveNow(savedEvent);
    },
  });
  const { tempUnit, ...event } = parseValues(useWatch({ control: form.control }));
  const degreeProps = { suffix: t('units.degrees', { tempUnit }), style: layoutStyles.fill };

  return (
    <Form form={form}>
      <ChoiceField
        name="direction"
        label={t('events.direction')}
        options={DIRECTIONS}
        labelsKey="events.directions"
      />
      <Row align="flex-start">
        <NumberField name="thresholdC" label={t('events.threshold')} {...degreeProps} />
        <NumberField name="hysteresisC" label={t('events.hysteresis')} {...degreeProps} />
      </Row>
      <ActionFields />
      <EventPreview deviceId={deviceId} event={event} events={rules} tempUnit={tempUnit} />
      {children}
    </Form>
  );
}
