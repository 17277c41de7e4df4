import { format, isSameDay, isSameYear } from 'date-fns';
import type { TFunction } from 'i18next';

/** An RFC 3339 string or epoch milliseconds. */
export type Time = string | number;

const UNITS = [
  { key: 'time.days', seconds: 86_400 },
  { key: 'time.hours', seconds: 3_600 },
  { key: 'time.minutes', seconds: 60 },
  { key: 'time.seconds', seconds: 1 },
] as const;

export function formatClockTime(time: Time): string {
  return format(time, 'HH:mm');
}

/** "Jan 9", with the year if it is not the current one. */
export function formatDay(t: TFunction, time: Time, now: number): string {
  return format(time, t(isSameYear(time, now) ? 'time.patterns.day' : 'time.patterns.date'));
}

export function formatDateTime(t: TFunction, time: Time, now: number): string {
  return `${formatDay(t, time, now)} ${formatClockTime(time)}`;
}

/** "02:14" for today, and "Jan 9 02:14" otherwise. */
export function formatTime(t: TFunction, time: Time, now: number): string {
  return isSameDay(time, now) ? formatClockTime(time) : formatDateTime(t, time, now);
}

/** "1 h 24 min": the largest unit, and with `unitCount` 2 the next one. Seconds only appear alone. */
export function formatDuration(t: TFunction, durationMs: number, unitCount: 1 | 2 = 2): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const index = UNITS.findIndex(unit => totalSeconds >= unit.seconds || unit.seconds === 1);
  const [unit, nextUnit] = UNITS.slice(index);
  const text = t(unit.key, { count: Math.floor(totalSeconds / unit.seconds) });
  if (unitCount === 1 || unit.seconds <= 60) {
    return text;
  }
  const remainder = Math.floor((totalSeconds % unit.seconds) / nextUnit.seconds);
  return remainder === 0 ? text : `${text} ${t(nextUnit.key, { count: remainder })}`;
}

/** "just now" within a minute, and "2 h ago" after that. */
export function formatAge(t: TFunction, time: Time, now: number): string {
  const ageMs = now - new Date(time).getTime();
  return ageMs < 60_000 ? t('time.justNow') : t('time.ago', { duration: formatDuration(t, ageMs, 1) });
}
