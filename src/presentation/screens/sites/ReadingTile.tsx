import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Point } from '../../../data/api/types';
import { formatNumber, formatQuantity } from '../../../domain/numbers';
import { getRangeState, isStale, type Thresholds } from '../../../domain/readings';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { COMPACT_SPACING, spacing, type Tone } from '../../theme/tokens';
import { RangeBar } from './RangeBar';
import { Sparkline } from './Sparkline';

export function formatThresholds(t: TFunction, { low, high }: Thresholds): string {
  if (low !== null && high !== null) {
    return `${formatNumber(low)} – ${formatNumber(high)}`;
  }
  if (high !== null) {
    return `≤ ${formatNumber(high)}`;
  }
  return low === null ? t('sites.detail.noLimits') : `≥ ${formatNumber(low)}`;
}

export const ReadingTile = memo(function ReadingTileContent({ point }: { point: Point }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow();
  const value = point.lastValue;
  const rangeState = value === null ? 'inRange' : getRangeState(value, point);
  const isOutOfRange = rangeState !== 'inRange';
  const isValueStale = isStale(point.staleAt, now);
  const isCurrent = value !== null && !isValueStale;
  const inRangeTone: Tone = isCurrent ? 'primary' : 'neutral';
  const tone = isOutOfRange ? 'danger' : inRangeTone;
  const time = point.lastAt ? formatTime(t, point.lastAt, now) : t('sites.detail.noReading');
  const accessibilityLabel = [
    point.name,
    value !== null && formatQuantity(value, point.unit),
    isOutOfRange && t(`sites.detail.rangeStates.${rangeState}`),
    isValueStale && t('sites.detail.stale'),
    time,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('Trend', { siteId: point.siteId, pointId: point.id })}
      style={styles.tile}
    >
      <Row gap={spacing.xs} align="flex-start" style={styles.heading}>
        <Text size="small" color="text2" numberOfLines={2} style={styles.name}>
          {point.name}
        </Text>
        {isValueStale && <Pill tone="neutral" label={t('sites.detail.stale')} />}
        {isOutOfRange && (
          <Icon name={rangeState === 'high' ? 'arrow-upward' : 'arrow-downward'} size={18} color="danger" />
        )}
      </Row>
      <Row gap={spacing.xs} justify="space-between">
        <Quantity
          value={value === null ? '–' : formatNumber(value)}
          unit={point.unit}
          size="large"
          color={tone === 'primary' ? 'text1' : tone}
        />
        <Sparkline values={point.recentValues} tone={tone} />
      </Row>
      <RangeBar value={value} thresholds={point} tone={tone} isMuted={!isCurrent} />
      <Row wrap gap={0} justify="space-between">
        <Text size="caption" color="text3">
          {formatThresholds(t, point)}
        </Text>
        <Text size="caption" color="text3">
          {time}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: COMPACT_SPACING },
  heading: { flexGrow: 1 },
  name: { flex: 1 },
});
