import { getActionTarget } from '@pushrod/domain/position';
import { getRearmTemperature } from '@pushrod/domain/thermostat';
import { getNextOccurrence } from '@pushrod/domain/timers';
import moment from 'moment-timezone';
import { t } from '../locales/i18n.js';
import {
  formatCalendarTime,
  formatPercent,
  formatRelativeTime,
  formatTemperature,
  joinDetails,
} from './format.js';

export const describeError = (code) => t([`errors.${code}`, 'errors.internal_error']);

export const describeAction = (action, targetPct) =>
  t(`actions.${action}`, { target: formatPercent(targetPct) });

export const describeLastSeen = ({ lastSeen }, now) =>
  lastSeen
    ? t('device.lastSeen', { time: formatRelativeTime(lastSeen, now) })
    : t('device.neverSeen');

/** The values of every sentence about an event. `context` selects its rise or fall form. */
export const getEventParameters = (event, tempUnit) => ({
  context: event.direction,
  threshold: formatTemperature(event.thresholdC, tempUnit),
  rearm: formatTemperature(getRearmTemperature(event), tempUnit),
  action: t(`actions.inline.${event.action}`, { target: formatPercent(event.targetPct) }),
  effect: t(`actions.effect.${event.action}`, { target: formatPercent(event.targetPct) }),
});

export const describeEvent = (event, tempUnit) =>
  t('events.summary', getEventParameters(event, tempUnit));

export function describeEventState(event, tempUnit, now) {
  const armedState = event.armed ? 'events.armed' : 'events.disarmed';
  return joinDetails(
    t(event.enabled ? armedState : 'rules.off', getEventParameters(event, tempUnit)),
    event.lastFiredAt
      ? t('events.lastFired', { time: formatCalendarTime(event.lastFiredAt, now) })
      : t('events.neverFired'),
  );
}

export function describeNextRun(timer, timeZone, now) {
  if (!timer.enabled) return t('rules.off');
  const nextRun = moment.tz(getNextOccurrence(timer, timeZone, now), timeZone);
  return t('timers.next', { time: formatCalendarTime(nextRun, now) });
}

export function describeCommand({ kind, targetPct, triggerType }) {
  if (triggerType !== 'timer_return') return describeAction(kind, targetPct);
  return describeAction('return', getActionTarget({ action: kind, targetPct }));
}

export function describeTrigger({ triggerType, triggerSnapshot }, tempUnit) {
  const parameters =
    triggerType === 'thermostat'
      ? getEventParameters(triggerSnapshot, tempUnit)
      : { time: triggerSnapshot?.time };
  return t(`activity.triggers.${triggerType}`, parameters);
}
