import moment from 'moment-timezone';

const SEARCH_DAY_COUNT = 10;

export const TIME_ZONES = moment.tz.names();
export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** `dayIndex` 0 is Monday. */
export const hasWeekday = (days, dayIndex) => (days & (1 << dayIndex)) !== 0;

export const findDuplicateTimer = (timer, timers) =>
  timers.find(({ id, time, days }) => id !== timer.id && time === timer.time && days & timer.days);

/**
 * Walks local dates by `dayStep` until an occurrence satisfies `isMatch`. It starts one day
 * behind, since a daylight-saving change can push an occurrence past midnight. moment resolves a
 * skipped time forward (02:30 to 03:30) and a repeated time to its first instance.
 */
function findOccurrence(timer, { timeZone, fromTime, dayStep, isMatch }) {
  const localDate = moment.tz(fromTime, timeZone).format('YYYY-MM-DD');
  for (let index = -1; index < SEARCH_DAY_COUNT; index++) {
    const date = moment.utc(localDate).add(index * dayStep, 'days');
    if (!hasWeekday(timer.days, date.isoWeekday() - 1)) continue;
    const occurrence = moment.tz(`${date.format('YYYY-MM-DD')}T${timer.time}`, timeZone).valueOf();
    if (isMatch(occurrence)) return occurrence;
  }
  return null;
}

/** The timer's first occurrence after `fromTime`. Times are epoch milliseconds. */
export const getNextOccurrence = (timer, timeZone, fromTime) =>
  findOccurrence(timer, { timeZone, fromTime, dayStep: 1, isMatch: (time) => time > fromTime });

/** The timer's last occurrence at or before `fromTime`. */
export const getPreviousOccurrence = (timer, timeZone, fromTime) =>
  findOccurrence(timer, { timeZone, fromTime, dayStep: -1, isMatch: (time) => time <= fromTime });
