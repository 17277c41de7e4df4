/** The layers of TrendChart. LineChart adds its `x` and `y` scales to the props of each. */
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Path, Rect, Text as SvgText, type TextProps } from 'react-native-svg';
import type { DecoratorProps } from 'react-native-svg-charts';

import { formatNumber, formatQuantity } from '../../../domain/numbers';
import type { Thresholds } from '../../../domain/readings';
import { buildTimeAxis, type Sample, type ValueAxis } from '../../../domain/trends';
import { formatClockTime } from '../../i18n/timeFormat';
import { useTheme } from '../../theme/ThemeContext';
import { FONT_FAMILY, spacing, typeScale } from '../../theme/tokens';

export interface ChartDomain {
  start: number;
  end: number;
  valueAxis: ValueAxis;
}

type LayerProps<Props> = Partial<DecoratorProps> & Props;

// A time label that is nearer to the right edge than this would be clipped.
const TIME_LABEL_HALF_WIDTH = 18;

function ChartLabel(props: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <SvgText fill={theme.text3} fontFamily={FONT_FAMILY} fontSize={typeScale.caption.fontSize} {...props} />
  );
}

export function Axes({ x, y, domain }: LayerProps<{ domain: ChartDomain }>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  if (!x || !y) {
    return null;
  }
  const { start, end, valueAxis } = domain;
  const timeAxis = buildTimeAxis(start, end);
  return (
    <G>
      {valueAxis.ticks.map(tick => (
        <G key={tick}>
          <Line x1={x(start)} x2={x(end)} y1={y(tick)} y2={y(tick)} stroke={theme.border} />
          <ChartLabel x={x(start) - spacing.sm} y={y(tick) + spacing.xs} textAnchor="end">
            {formatNumber(tick)}
          </ChartLabel>
        </G>
      ))}
      {timeAxis.ticks
        .filter(tick => x(end) - x(tick) >= TIME_LABEL_HALF_WIDTH)
        .map(tick => (
          <ChartLabel key={tick} x={x(tick)} y={y(valueAxis.min) + 20} textAnchor="middle">
            {timeAxis.unit === 'hour' ? formatClockTime(tick) : format(tick, t('time.patterns.axisDay'))}
          </ChartLabel>
        ))}
    </G>
  );
}

export function ThresholdLines({
  x,
  y,
  domain,
  thresholds,
  unit,
}: LayerProps<{ domain: ChartDomain; thresholds: Thresholds; unit: string | null }>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { danger } = theme.tones;
  if (!x || !y) {
    return null;
  }
  const left = x(domain.start);
  const right = x(domain.end);
  return (['high', 'low'] as const).map(side => {
    const threshold = thresholds[side];
    if (threshold === null) {
      return null;
    }
    const lineY = y(threshold);
    const label = t(`trend.thresholds.${side}`, { value: formatQuantity(threshold, unit) });
    const labelProps = { x: left + spacing.xs, y: lineY - 5, children: label };
    const edgeY = y(side === 'high' ? domain.valueAxis.max : domain.valueAxis.min);
    return (
      <G key={side}>
        <Rect
          x={left}
          y={Math.min(lineY, edgeY)}
          width={right - left}
          height={Math.abs(edgeY - lineY)}
          fill={danger.graphic}
          fillOpacity={0.07}
        />
        <Line x1={left} x2={right} y1={lineY} y2={lineY} stroke={danger.graphic} strokeDasharray="4 4" />
        {/* The outline keeps the label legible where the line crosses it. */}
        <ChartLabel {...labelProps} stroke={theme.card} strokeWidth={3} strokeLinejoin="round" />
        <ChartLabel {...labelProps} fill={danger.text} />
      </G>
    );
  });
}

/** The band from each sample's min to its max, and a dot for a sample that has no neighbour. */
export function RangeBand({ x, y, segments }: LayerProps<{ segments: Sample[][] }>): ReactNode {
  const color = useTheme().tones.primary.graphic;
  if (!x || !y) {
    return null;
  }
  const outlines = segments.map(segment => {
    const upperEdge = segment.map(sample => `${x(sample.time)},${y(sample.max)}`);
    const lowerEdge = segment.map(sample => `${x(sample.time)},${y(sample.min)}`).reverse();
    return `M${[...upperEdge, ...lowerEdge].join('L')}Z`;
  });
  return (
    <G>
      {/* The stroke keeps a spike visible where a sample is narrower than a pixel. */}
      <Path d={outlines.join('')} fill={color} stroke={color} strokeLinejoin="round" opacity={0.22} />
      {segments
        .filter(segment => segment.length === 1)
        .map(([sample]) => (
          <Circle key={sample.time} cx={x(sample.time)} cy={y(sample.avg)} r={3} fill={color} />
        ))}
    </G>
  );
}

export function TimeMarker({
  x,
  y,
  domain,
  time,
}: LayerProps<{ domain: ChartDomain; time: number }>): ReactNode {
  const theme = useTheme();
  return (
    x &&
    y && (
      <Line
        x1={x(time)}
        x2={x(time)}
        y1={y(domain.valueAxis.max)}
        y2={y(domain.valueAxis.min)}
        stroke={theme.text3}
      />
    )
  );
}

export function SampleMarker({ x, y, sample }: LayerProps<{ sample: Sample }>): ReactNode {
  const theme = useTheme();
  return (
    x &&
    y && (
      <Circle
        cx={x(sample.time)}
        cy={y(sample.avg)}
        r={5}
        fill={theme.tones.primary.graphic}
        stroke={theme.card}
        strokeWidth={2}
      />
    )
  );
}
