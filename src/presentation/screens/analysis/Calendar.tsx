import { addDays, format, isSameMonth, startOfMonth, startOfWeek } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DateRange, formatIsoDate } from '../../../domain/dateRanges';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';

interface CalendarProps {
  month: Date;
  range: DateRange;
  isSelectable: (date: string) => boolean;
  onSelect: (date: string) => void;
}

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
// Every month gets six rows, so that the buttons around the calendar do not move.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

function DayCell({
  day,
  range,
  isSelectable,
  onSelect,
}: Omit<CalendarProps, 'month'> & { day: Date }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = formatIsoDate(day);
  const isInRange = range.from <= date && date <= range.to;
  const isEndpoint = date === range.from || date === range.to;
  const disabled = !isSelectable(date);
  return (
    <Touchable
      aria-label={format(day, t('time.patterns.date'))}
      aria-selected={isInRange}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isInRange && styles.inRange,
        isEndpoint && styles.endpoint,
        disabled && styles.disabled,
      ]}
    >
      <Text weight={isEndpoint ? '700' : '400'} color={isEndpoint ? 'onPrimary' : 'text1'}>
        {day.getDate()}
      </Text>
    </Touchable>
  );
}

export function Calendar({ month, ...cellProps }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstMonday = startOfWeek(startOfMonth(month), { weekStartsOn: 1 });
  return (
    <Column>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map(weekday => (
          <Text key={weekday} size="small" color="text3" align="center" style={styles.weekday}>
            {t(`analysis.weekdays.${weekday}`)}
          </Text>
        ))}
      </Row>
      {WEEK_INDEXES.map(weekIndex => (
        <Row key={weekIndex} gap={0}>
          {WEEKDAYS.map((weekday, dayIndex) => {
            const day = addDays(firstMonday, weekIndex * WEEKDAYS.length + dayIndex);
            return isSameMonth(day, month) ? (
              <DayCell key={weekday} day={day} {...cellProps} />
            ) : (
              <View key={weekday} style={styles.cell} />
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(theme => ({
  weekday: { flex: 1, marginBottom: 4 },
  cell: { alignItems: 'center', flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  inRange: { backgroundColor: theme.tones.primary.tint },
  endpoint: { backgroundColor: theme.tones.primary.graphic, borderRadius: radius.md },
  disabled: { opacity: 0.3 },
}));
