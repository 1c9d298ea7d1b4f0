// A form's values include the `tempUnit` of their text and the `version` that they were read at,
// so that neither can change under the user's input.
import { formatField, parseField } from './fields.js';

const DEFAULT_TARGET_PCT = 50;

const formatTarget = (rule) => formatField('targetPct', rule.targetPct ?? DEFAULT_TARGET_PCT);

const parseTarget = (values, rule) =>
  values.action === 'position' ? parseField('targetPct', values, rule) : null;

export const formatEventValues = (event, tempUnit) => ({
  ...event,
  tempUnit,
  thresholdC: formatField('thresholdC', event.thresholdC, tempUnit),
  hysteresisC: formatField('hysteresisC', event.hysteresisC, tempUnit),
  targetPct: formatTarget(event),
});

export const parseEventValues = (values, event) => ({
  ...values,
  thresholdC: parseField('thresholdC', values, event),
  hysteresisC: parseField('hysteresisC', values, event),
  targetPct: parseTarget(values, event),
});

export const formatTimerValues = (timer) => ({
  ...timer,
  durationS: formatField('durationS', timer.durationS),
  targetPct: formatTarget(timer),
});

export const parseTimerValues = (values, timer) => ({
  ...values,
  durationS: values.mode === 'timed' ? parseField('durationS', values, timer) : null,
  targetPct: parseTarget(values, timer),
});

export const formatSettingsValues = (settings, tempUnit) => ({
  ...settings,
  tempUnit,
  strokeTimeS: formatField('strokeTimeS', settings.strokeTimeS),
  maxRunS: formatField('maxRunS', settings.maxRunS),
  tempOffsetC: formatField('tempOffsetC', settings.tempOffsetC, tempUnit),
});

export const parseSettingsValues = (values, settings) => ({
  ...values,
  strokeTimeS: parseField('strokeTimeS', values, settings),
  maxRunS: parseField('maxRunS', values, settings),
  tempOffsetC: parseField('tempOffsetC', values, settings),
});
