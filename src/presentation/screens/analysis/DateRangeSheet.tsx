import { parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildDateRange,
  countDays,
  type DateRange,
  formatIsoDate,
  MAX_ANALYSIS_DAY_COUNT,
} from '../../../domain/dateRanges';
import { Column } from '../../components/Layout';
import { MonthStepper } from '../../components/MonthStepper';
import { ConfirmSheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import { Calendar } from './Calendar';
import { formatDateRange } from './formatDateRange';

interface DateRangeSheetProps {
  initialRange?: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

/** The first tap selects one day, and the second extends it to a range in either direction. */
export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const today = formatIsoDate(now);
  // The server's time zone can be a day ahead of the phone's.
  const maxDate = initialRange && initialRange.to > today ? initialRange.to : today;
  const [range, setRange] = useState(initialRange ?? { from: today, to: today });
  const [anchorDate, setAnchorDate] = useState<string | null>(null);
  const [month, setMonth] = useState(() => parseISO(range.to));

  const isSelectable = (date: string): boolean =>
    date <= maxDate && countDays(buildDateRange(anchorDate ?? date, date)) <= MAX_ANALYSIS_DAY_COUNT;
  const selectDate = (date: string): void => {
    setRange(buildDateRange(anchorDate ?? date, date));
    setAnchorDate(anchorDate === null ? date : null);
  };

  return (
    <ConfirmSheet
      icon="date-range"
      title={formatDateRange(t, range, now)}
      description={t(anchorDate === null ? 'analysis.pickFirstDay' : 'analysis.pickLastDay', {
        count: MAX_ANALYSIS_DAY_COUNT,
      })}
      confirmLabel={t('analysis.showDays', { count: countDays(range) })}
      onConfirm={() => onApply({ from: range.from, to: range.to })}
      onClose={onClose}
    >
      <Column>
        <MonthStepper month={month} maxMonth={parseISO(maxDate)} onChange={setMonth} />
        <Calendar month={month} range={range} isSelectable={isSelectable} onSelect={selectDate} />
      </Column>
    </ConfirmSheet>
  );
}
