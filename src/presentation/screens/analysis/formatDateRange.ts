import { format, isSameYear, parseISO } from 'date-fns';
import type { TFunction } from 'i18next';

import type { DateRange } from '../../../domain/dateRanges';

/** "Jan 5 – Jan 11". Both ends show their year unless both are in the current one. */
export function formatDateRange(t: TFunction, { from, to }: DateRange, now: number): string {
  // `new Date` would read YYYY-MM-DD as UTC, which is the previous day in the Americas.
  const start = parseISO(from);
  const end = parseISO(to);
  const pattern = t(
    isSameYear(start, now) && isSameYear(end, now) ? 'time.patterns.day' : 'time.patterns.date',
  );
  return from === to ? format(start, pattern) : `${format(start, pattern)} – ${format(end, pattern)}`;
}
