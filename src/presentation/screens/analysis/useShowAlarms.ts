import { useTranslation } from 'react-i18next';

import type { AlarmFilter } from '../../../data/queries/alarms';
import type { DateRange } from '../../../domain/dateRanges';
import { useNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../navigation/types';
import { formatDateRange } from './formatDateRange';

type ShowAlarms = (title: string, filter: AlarmFilter & Partial<DateRange>) => void;

/** Returns a function that lists the alarms behind a figure. They are within `range` unless `filter` has dates. */
export function useShowAlarms(range: DateRange): ShowAlarms {
  const { t } = useTranslation();
  const now = useNow();
  const navigation = useStackNavigation();
  return (title, { from = range.from, to = range.to, ...filter }) =>
    navigation.push('FilteredAlarms', {
      title,
      subtitle: formatDateRange(t, { from, to }, now),
      filter: { view: 'all', from, to, ...filter },
    });
}
