import type { TFunction } from 'i18next';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-svg-charts';

import type { Trend } from '../../../data/queries/trends';
import { formatNumber } from '../../../domain/numbers';
import type { Thresholds } from '../../../domain/readings';
import {
  buildValueAxis,
  findNearestIndex,
  formatAverage,
  type Sample,
  splitIntoSegments,
} from '../../../domain/trends';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { useTheme } from '../../theme/ThemeContext';
import { Axes, type ChartDomain, RangeBand, SampleMarker, ThresholdLines, TimeMarker } from './ChartLayers';
import { ChartTooltip } from './ChartTooltip';

interface TrendChartProps {
  /** Must have at least one bucket. */
  trend: Trend;
  thresholds: Thresholds;
  unit: string | null;
  height: number;
  /** The time to mark until the user touches the chart. */
  initialTime?: number;
}

const DENSE_SAMPLE_COUNT = 300;
const DIGIT_WIDTH = 6.5;
const VALUE_LABEL_MARGIN = 14;
const INSET = { top: 28, right: 6, bottom: 26 };
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function describeSample(t: TFunction, sample: Sample, unit: string | null, now: number): string {
  const text = `${formatTime(t, sample.time, now)} · ${formatAverage(sample)} ${unit ?? ''}`.trim();
  return sample.min === sample.max
    ? text
    : `${text} (${formatNumber(sample.min)} – ${formatNumber(sample.max)})`;
}

export function TrendChart({ trend, thresholds, unit, height, initialTime }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const now = useNow();
  const [width, setWidth] = useState(0);
  const [selectedTime, setSelectedTime] = useState(initialTime);
  const samples = useMemo(
    () => trend.buckets.map(bucket => ({ ...bucket, time: Date.parse(bucket.at) })),
    [trend],
  );
  const segments = splitIntoSegments(samples);
  const linePoints = segments.flatMap(segment => [...segment, { time: segment[0].time, avg: null }]);
  const extremes = [trend.min, trend.max, thresholds.low, thresholds.high].filter(value => value !== null);
  const valueAxis = buildValueAxis(extremes);
  const domain: ChartDomain = { start: Date.parse(trend.from), end: Date.parse(trend.to), valueAxis };
  const left =
    VALUE_LABEL_MARGIN + DIGIT_WIDTH * Math.max(...valueAxis.ticks.map(tick => formatNumber(tick).length));
  const pixelsPerMs = (width - left - INSET.right) / (domain.end - domain.start);

  const index = selectedTime === undefined ? samples.length - 1 : findNearestIndex(samples, selectedTime);
  const sample = samples[index];
  const description = describeSample(t, sample, unit, now);
  const hasSelection = selectedTime !== undefined;
  const selectTouchedSample = ({ nativeEvent }: GestureResponderEvent): void => {
    const touchedTime = domain.start + (nativeEvent.locationX - left) / pixelsPerMs;
    setSelectedTime(samples[findNearestIndex(samples, touchedTime)].time);
  };

  return (
    <View
      accessible
      role="slider"
      aria-label={t('trend.chart')}
      aria-valuetext={description}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        setSelectedTime((samples[index + (nativeEvent.actionName === 'increment' ? 1 : -1)] ?? sample).time)
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedSample}
      onResponderMove={selectTouchedSample}
      style={styles.touchArea}
    >
      <LineChart
        data={linePoints}
        xAccessor={({ item }) => item.time}
        yAccessor={({ item }) => item.avg}
        xMin={domain.start}
        xMax={domain.end}
        yMin={valueAxis.min}
        yMax={valueAxis.max}
        contentInset={{ ...INSET, left }}
        svg={{
          stroke: theme.tones.primary.graphic,
          strokeWidth: samples.length > DENSE_SAMPLE_COUNT ? 1.25 : 2,
          strokeLinejoin: 'round',
        }}
        style={{ height }}
      >
        <Axes belowChart domain={domain} />
        <RangeBand belowChart segments={segments} />
        <ThresholdLines domain={domain} thresholds={thresholds} unit={unit} />
        {hasSelection && <TimeMarker domain={domain} time={sample.time} />}
        {hasSelection && <SampleMarker sample={sample} />}
      </LineChart>
      {hasSelection && (
        <ChartTooltip
          text={description}
          centerX={left + (sample.time - domain.start) * pixelsPerMs}
          chartWidth={width}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch's locationX is relative to its target, so no child may be the target.
  touchArea: { pointerEvents: 'box-only', userSelect: 'none' },
});
