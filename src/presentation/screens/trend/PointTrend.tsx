import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Point } from '../../../data/api/types';
import type { Trend } from '../../../data/queries/trends';
import { formatNumber } from '../../../domain/numbers';
import { getRangeState, isStale } from '../../../domain/readings';
import { formatAverage } from '../../../domain/trends';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { StatTile } from '../../components/StatTile';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { COMPACT_SPACING } from '../../theme/tokens';
import { TrendChart } from './TrendChart';

const CHART_HEIGHT = 280;

function LatestReading({ point }: { point: Point }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (point.lastValue === null || point.lastAt === null) {
    return null;
  }
  const rangeState = getRangeState(point.lastValue, point);
  const isInRange = rangeState === 'inRange';
  const hasThreshold = point.low !== null || point.high !== null;
  return (
    <Row>
      <Column fill>
        <Quantity
          size="display"
          value={formatNumber(point.lastValue)}
          unit={[point.unit, formatTime(t, point.lastAt, now)].filter(Boolean).join(' · ')}
          color={isInRange ? 'text1' : 'danger'}
        />
      </Column>
      {isStale(point.staleAt, now) ? (
        <Pill tone="neutral" label={t('sites.detail.stale')} />
      ) : (
        hasThreshold && (
          <Pill tone={isInRange ? 'success' : 'danger'} label={t(`sites.detail.rangeStates.${rangeState}`)} />
        )
      )}
    </Row>
  );
}

export function PointTrend({ point, trend }: { point: Point; trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const { min, max, avg } = trend;
  if (min === null || max === null || avg === null) {
    return (
      <Card>
        <LatestReading point={point} />
        <EmptyState
          icon="show-chart"
          title={t('trend.noReadings')}
          description={t('trend.noReadingsDescription')}
        />
      </Card>
    );
  }
  return (
    <>
      <Card style={styles.chartCard}>
        <LatestReading point={point} />
        <TrendChart trend={trend} thresholds={point} unit={point.unit} height={CHART_HEIGHT} />
      </Card>
      <Row>
        <StatTile label={t('trend.min')} value={formatNumber(min)} unit={point.unit} />
        <StatTile label={t('trend.average')} value={formatAverage({ min, max, avg })} unit={point.unit} />
        <StatTile label={t('trend.max')} value={formatNumber(max)} unit={point.unit} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingVertical: COMPACT_SPACING },
});
