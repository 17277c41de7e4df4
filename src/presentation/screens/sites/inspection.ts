import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';

import type { Site } from '../../../data/api/types';
import type { Tone } from '../../theme/tokens';

const DAY_MS = 86_400_000;

/** Positive before the due day, 0 during it, negative after it, and null for a site without an interval. */
export function getDaysUntilInspection({ inspectionDueAt }: Site, now: number): number | null {
  return inspectionDueAt === null ? null : Math.ceil((Date.parse(inspectionDueAt) - now) / DAY_MS);
}

export function describeInspectionDue(t: TFunction, dayCount: number): string {
  if (dayCount === 0) {
    return t('sites.inspection.dueToday');
  }
  return dayCount > 0
    ? t('sites.inspection.dueIn', { count: dayCount })
    : t('sites.inspection.overdue', { count: -dayCount });
}

export function describeLastInspection(t: TFunction, inspectedAt: string, now: number): string {
  const count = differenceInCalendarDays(now, inspectedAt);
  return count > 0 ? t('sites.inspection.inspected', { count }) : t('sites.inspection.inspectedToday');
}

export function getInspectionTone(dayCount: number): Tone {
  return dayCount > 0 ? 'neutral' : 'warning';
}
