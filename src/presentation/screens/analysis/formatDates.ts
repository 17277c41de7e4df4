import { parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { DateRange } from '../../../domain/dateRanges';
import { formatDay } from '../../i18n/timeFormat';

/** `date` is YYYY-MM-DD. `new Date` would read it as UTC, which is the previous day in the Americas. */
export function formatDate(t: TFunction, date: string, now: number): string {
  return formatDay(t, parseISO(date).getTime(), now);
}

export function formatDateRange(t: TFunction, { from, to }: DateRange, now: number): string {
  return from === to ? formatDate(t, from, now) : `${formatDate(t, from, now)} – ${formatDate(t, to, now)}`;
}
