import { addMonths, format, startOfMonth } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from './Stepper';
import { Text } from './Text';

interface MonthStepperProps {
  /** Any time in the month. */
  month: Date;
  /** Any time in the last month that can be reached. */
  maxMonth: Date | number;
  onChange: (month: Date) => void;
}

export function MonthStepper({ month, maxMonth, onChange }: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stepper
      previousLabel={t('reports.previousMonth')}
      nextLabel={t('reports.nextMonth')}
      hasNext={month < startOfMonth(maxMonth)}
      onStep={step => onChange(addMonths(month, step))}
    >
      <Text aria-live="polite" weight="600" align="center">
        {format(month, t('time.patterns.month'))}
      </Text>
    </Stepper>
  );
}
