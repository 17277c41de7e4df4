import type { Track } from '../../../data/tracks/trackUploads';
import { formatClockTime } from '../../i18n/timeFormat';

/** "0:48:12" */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  return `${hours}:${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
}

/** "08:30 – 10:05", without the end while the track is recording. */
export function formatTimeRange({ startAt, endAt }: Track): string {
  return `${formatClockTime(startAt)} – ${endAt ? formatClockTime(endAt) : ''}`.trim();
}

export function getTrackDuration({ startAt, endAt }: Track, now: number): number {
  return (endAt ? Date.parse(endAt) : now) - Date.parse(startAt);
}
