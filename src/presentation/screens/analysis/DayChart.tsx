import { format, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../data/api/types';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { ALARM_LEVEL_TONES, ALARM_LEVELS } from '../alarms/appearance';

type Day = Schemas['DayCount'];

interface DayChartProps {
  days: readonly Day[];
  onOpenDay: (date: string) => void;
}

const BAR_HEIGHT = 88;
const MIN_SEGMENT_HEIGHT = 2;
// With more days, a bar is narrower than a thumb.
const MAX_WIDE_BAR_COUNT = 7;

function useDayLabels(): { getDateLabel(day: Day): string; getBarLabel(day: Day): string } {
  const { t } = useTranslation();
  const formatDate = (day: Day, pattern: string): string => format(parseISO(day.date), pattern);
  return {
    getDateLabel: day => formatDate(day, t('time.patterns.axisDay')),
    getBarLabel: day =>
      t('analysis.bar', { label: formatDate(day, t('time.patterns.day')), count: day.count }),
  };
}

function StackedBar({ day, maxCount }: { day: Day; maxCount: number }): ReactNode {
  const theme = useTheme();
  return (
    <Column gap={1} style={styles.bar}>
      {day.count === 0 && <View style={{ backgroundColor: theme.border, height: MIN_SEGMENT_HEIGHT }} />}
      {ALARM_LEVELS.filter(level => day.countsByLevel[level] > 0).map(level => {
        const height = Math.max(MIN_SEGMENT_HEIGHT, (BAR_HEIGHT * day.countsByLevel[level]) / maxCount);
        const backgroundColor = theme.tones[ALARM_LEVEL_TONES[level]].graphic;
        return <View key={level} style={[styles.segment, { backgroundColor, height }]} />;
      })}
    </Column>
  );
}

function WideBars({ days, maxCount, onOpenDay }: DayChartProps & { maxCount: number }): ReactNode {
  const { getDateLabel, getBarLabel } = useDayLabels();
  return (
    <Row gap={0} align="stretch" style={styles.wideBars}>
      {days.map(day => (
        <Touchable
          key={day.date}
          aria-label={getBarLabel(day)}
          disabled={day.count === 0}
          onPress={() => onOpenDay(day.date)}
          style={[styles.column, styles.wideColumn]}
        >
          <Text size="caption" color="text3">
            {day.count}
          </Text>
          <StackedBar day={day} maxCount={maxCount} />
          <Text size="caption" color="text3" numberOfLines={1} adjustsFontSizeToFit>
            {getDateLabel(day)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** A tap selects a bar, and the full-size controls below correct the selection and open it. */
function NarrowBars({ days, maxCount, onOpenDay }: DayChartProps & { maxCount: number }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { getDateLabel, getBarLabel } = useDayLabels();
  const [selectedIndex, setSelectedIndex] = useState(() => days.findIndex(day => day.count === maxCount));
  const selectedDay = days[selectedIndex];
  return (
    <Column gap={spacing.xs}>
      <Row aria-hidden gap={0} align="stretch">
        {days.map((day, index) => (
          <Touchable
            key={day.date}
            focusable={false}
            onPress={() => (index === selectedIndex ? onOpenDay(day.date) : setSelectedIndex(index))}
            style={[
              styles.column,
              styles.narrowColumn,
              index === selectedIndex && { backgroundColor: theme.border },
            ]}
          >
            <StackedBar day={day} maxCount={maxCount} />
          </Touchable>
        ))}
      </Row>
      <Row justify="space-between">
        {[0, Math.floor(days.length / 2), days.length - 1].map(index => (
          <Text key={index} size="caption" color="text3">
            {getDateLabel(days[index])}
          </Text>
        ))}
      </Row>
      <Stepper
        previousLabel={t('analysis.previousDay')}
        nextLabel={t('analysis.nextDay')}
        hasPrevious={selectedIndex > 0}
        hasNext={selectedIndex < days.length - 1}
        onStep={step => setSelectedIndex(selectedIndex + step)}
      >
        <Button
          variant="tinted"
          label={getBarLabel(selectedDay)}
          disabled={selectedDay.count === 0}
          onPress={() => onOpenDay(selectedDay.date)}
        />
      </Stepper>
    </Column>
  );
}

export function DayChart(props: DayChartProps): ReactNode {
  const Bars = props.days.length > MAX_WIDE_BAR_COUNT ? NarrowBars : WideBars;
  return <Bars {...props} maxCount={Math.max(...props.days.map(day => day.count))} />;
}

const styles = StyleSheet.create({
  // The bars take half of the card's padding, which makes each 44 wide on a narrow phone.
  wideBars: { marginHorizontal: -spacing.sm },
  column: { alignItems: 'center', flex: 1, justifyContent: 'flex-end' },
  wideColumn: { gap: 2, paddingTop: spacing.xs },
  narrowColumn: { borderRadius: 2, paddingTop: spacing.md },
  bar: { maxWidth: 28, width: '70%' },
  segment: { borderRadius: 3 },
});
