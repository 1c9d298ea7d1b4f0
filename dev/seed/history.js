import { getActionTarget } from '@pushrod/domain/position';
import { LOG_INTERVAL_MS, RANGE_DURATIONS_MS } from '@pushrod/domain/readings';
import { toHundredths } from '@pushrod/domain/temperature';
import { evaluateThermostat } from '@pushrod/domain/thermostat';
import { getNextOccurrence } from '@pushrod/domain/timers';

const HOUR_MS = 3_600_000;
const WARMEST_HOUR = 14;

/** A daily cycle in local time, with weather that changes over days and clouds over hours. */
export function computeTemperature({ meanC, dailyAmplitudeC }, time) {
  const hours = time / HOUR_MS - new Date(time).getTimezoneOffset() / 60 - WARMEST_HOUR;
  const computeWave = (periodHours) => Math.cos((2 * Math.PI * hours) / periodHours);
  const dailyC = dailyAmplitudeC * computeWave(24) * (1 + 0.2 * computeWave(101));
  const weatherC = 1.4 * computeWave(233) + 0.6 * computeWave(59);
  const cloudsC = 0.2 * computeWave(2.3) + 0.1 * computeWave(0.9);
  return toHundredths(meanC + dailyC + weatherC + cloudsC) / 100;
}

function listEventFirings(events, readings) {
  const firings = [];
  let currentEvents = events.map((event) => ({ ...event, armed: true }));
  for (const { at, tempC } of readings) {
    const { events: nextEvents, firedEvent } = evaluateThermostat(currentEvents, tempC);
    if (firedEvent) firings.push({ at, rule: firedEvent, triggerType: 'thermostat' });
    currentEvents = nextEvents;
  }
  return firings;
}

function listTimerFirings(rule, { timeZone, startTime, endTime }) {
  const firings = [];
  let at = getNextOccurrence(rule, timeZone, startTime);
  // An unfinished period is omitted, since the unit has no pending return for it.
  for (; at + rule.durationS * 1000 <= endTime; at = getNextOccurrence(rule, timeZone, at)) {
    firings.push({ at, rule, triggerType: 'timer' });
    if (rule.mode === 'timed') {
      firings.push({ at: at + rule.durationS * 1000, rule, triggerType: 'timer_return' });
    }
  }
  return firings;
}

/**
 * The records that a unit would have sent in the 30 days up to `endTime`, and the position at which
 * they leave it. `events` and `timers` need ids.
 */
export function generateHistory(unit, { timeZone, endTime, createId }) {
  const startTime = endTime - RANGE_DURATIONS_MS['30d'];
  const readings = [];
  for (let at = startTime; at <= endTime; at += LOG_INTERVAL_MS) {
    readings.push({ type: 'reading', at, tempC: computeTemperature(unit.climate, at) });
  }

  const isEnabled = (rule) => rule.enabled;
  const firings = unit.timers
    .filter(isEnabled)
    .flatMap((timer) => listTimerFirings(timer, { timeZone, startTime, endTime }))
    .concat(listEventFirings(unit.events.filter(isEnabled), readings))
    .sort((a, b) => a.at - b.at);

  const actions = [];
  let { positionPct } = unit;
  for (const { at, rule, triggerType } of firings) {
    const move =
      triggerType === 'timer_return'
        ? { kind: 'position', targetPct: positionPct }
        : { kind: rule.action, targetPct: rule.targetPct };
    actions.push({
      type: 'action',
      id: createId(),
      at,
      ...move,
      triggerType,
      triggerSnapshot: rule,
    });
    if (rule.mode !== 'timed') positionPct = getActionTarget(rule);
  }
  return { readings, actions, positionPct };
}
