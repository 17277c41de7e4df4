import { differenceInCalendarDays, format, parseISO } from 'date-fns';

/** Inclusive calendar dates as YYYY-MM-DD, which sort as strings. */
export interface DateRange {
  from: string;
  to: string;
}

export const MAX_ANALYSIS_DAY_COUNT = 90;

export function formatIsoDate(time: Date | number): string {
  return format(time, 'yyyy-MM-dd');
}

export function countDays({ from, to }: DateRange): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
}

/** Returns the range between two dates that are given in either order. */
export function buildDateRange(firstDate: string, secondDate: string): DateRange {
  return firstDate <= secondDate ? { from: firstDate, to: secondDate } : { from: secondDate, to: firstDate };
}
