import { convertFromCelsius } from '@pushrod/domain/temperature';
import moment from 'moment';
import { t } from '../locales/i18n.js';

const JUST_NOW_MS = 45_000;

export function formatTemperature(tempC, tempUnit) {
  if (tempC === null) return t('units.unknown');
  const value = Math.round(convertFromCelsius(tempC, tempUnit) * 10) / 10;
  return t('units.temperature', { value, tempUnit });
}

export const formatPercent = (percent) => t('units.percent', { value: Math.round(percent) });

/** Exact, unlike moment's humanize: 3690 is "1 h 1 min 30 s". */
export function formatDuration(durationS) {
  const parts = {
    hours: Math.floor(durationS / 3600),
    minutes: Math.floor(durationS / 60) % 60,
    seconds: durationS % 60,
  };
  return Object.entries(parts)
    .filter(([, value]) => value > 0)
    .map(([unit, value]) => t(`units.${unit}`, { value }))
    .join(' ');
}

export const formatRelativeTime = (time, now) =>
  now - Date.parse(time) < JUST_NOW_MS ? t('time.justNow') : moment(time).from(now);

/** "today 10:42" or "3 Jan 10:42", in the zone of `time` if it is a moment, else the phone's. */
export const formatCalendarTime = (time, now) =>
  moment(time).calendar(now, t('time.calendar', { returnObjects: true }));

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
