import { LIMITS, TIMER_MODES } from '@pushrod/domain/limits';
import { timerSchema } from '@pushrod/domain/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionFields } from '../components/forms/ActionFields';
import { ChoiceField } from '../components/forms/ChoiceField';
import { Form } from '../components/forms/FormScreen';
import { RuleEditor } from '../components/forms/RuleEditor';
import { NumberField } from '../components/forms/TextField';
import { TimeField } from '../components/timers/TimeField';
import { WeekdayField } from '../components/timers/WeekdayField';
import { formatDuration } from '../helpers/format';
import { formatTimerValues, parseTimerValues } from '../helpers/formValues';
import { useRecordForm } from '../hooks/useRecordForm';
import { useResource } from '../hooks/useResource';

const NEW_TIMER = {
  time: '07:00',
  days: LIMITS.days.max,
  action: 'extend',
  targetPct: null,
  mode: 'latching',
  durationS: null,
  enabled: true,
};

export function TimerFormScreen(props) {
  return <RuleEditor {...props} ruleType="timers" newRule={NEW_TIMER} RuleForm={TimerForm} />;
}

function TimerForm({ deviceId, rule, saveRecord, onSaved, children }) {
  const { t } = useTranslation();
  const { data: settings } = useResource(deviceId, 'settings');
  const parseValues = (values) => parseTimerValues(values, rule);
  const values = formatTimerValues(rule);
  const form = useRecordForm({ schema: timerSchema, values, parseValues, saveRecord, onSaved });
  const { mode, durationS } = parseValues(useWatch({ control: form.control }));

  return (
    <Form form={form}>
      <TimeField
        name="time"
        label={t('timers.time')}
        hint={settings && t('timers.timeZone', { timeZone: settings.timeZone })}
      />
      <WeekdayField name="days" label={t('timers.days')} />
      <ActionFields />
      <ChoiceField
        name="mode"
        label={t('timers.mode')}
        hint={t(`timers.modeHints.${mode}`)}
        options={TIMER_MODES}
        labelsKey="timers.modes"
      />
      {mode === 'timed' && (
        <NumberField
          name="durationS"
          label={t('timers.duration')}
          hint={formatDuration(durationS)}
          suffix={t('units.secondsSign')}
        />
      )}
      {children}
    </Form>
  );
}
