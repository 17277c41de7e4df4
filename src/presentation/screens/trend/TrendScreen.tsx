import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Point, SiteDetail } from '../../../data/api/types';
import { buildReadingsExport } from '../../../data/exports';
import { useSite } from '../../../data/queries/sites';
import { type TrendRange, usePointTrend } from '../../../data/queries/trends';
import { EmptyState } from '../../components/EmptyState';
import { getUsableData, QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useExport } from '../../hooks/useExport';
import type { ScreenProps } from '../../navigation/types';
import { PointPicker } from './PointPicker';
import { PointTrend } from './PointTrend';

const RANGES: readonly TrendRange[] = ['24h', '7d', '30d'];

interface PointTrendScreenProps {
  site: SiteDetail;
  point: Point;
  onChangePoint: (pointId: string) => void;
  refetchSite: () => Promise<unknown>;
}

function PointTrendScreen({ site, point, onChangePoint, refetchSite }: PointTrendScreenProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<TrendRange>('24h');
  const trendQuery = usePointTrend(point.id, range);
  const csvExport = useExport(
    t('trend.export'),
    trendQuery.data?.readingCount
      ? buildReadingsExport(`${site.name} ${point.name} ${range}`, point.id, range)
      : undefined,
  );
  return (
    <Screen
      title={t('trend.title')}
      subtitle={site.name}
      actions={[csvExport.action]}
      footer={csvExport.notice}
      dataUpdatedAt={trendQuery.dataUpdatedAt}
    >
      <ScrollBody onRefresh={() => Promise.all([trendQuery.refetch(), refetchSite()])}>
        <PointPicker points={site.points} point={point} onChange={onChangePoint} />
        <SegmentedControl
          options={RANGES.map(value => ({ value, label: t(`trend.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        <QueryContent query={trendQuery} skeletonHeights={[342, 72]}>
          {trend => <PointTrend key={`${point.id} ${range}`} point={point} trend={trend} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

export function TrendScreen({ navigation, route }: ScreenProps<'Trend'>): ReactNode {
  const { t } = useTranslation();
  const siteQuery = useSite(route.params.siteId);
  const site = getUsableData(siteQuery);
  if (site && site.points.length > 0) {
    return (
      <PointTrendScreen
        site={site}
        point={site.points.find(point => point.id === route.params.pointId) ?? site.points[0]}
        onChangePoint={pointId => navigation.setParams({ pointId })}
        refetchSite={siteQuery.refetch}
      />
    );
  }
  return (
    <Screen title={t('trend.title')} subtitle={site?.name} dataUpdatedAt={siteQuery.dataUpdatedAt}>
      <ScrollBody onRefresh={siteQuery.refetch}>
        <QueryContent query={siteQuery} skeletonHeights={[72, 342, 72]}>
          {() => (
            <EmptyState
              icon="sensors-off"
              title={t('trend.noPoints')}
              description={t('trend.noPointsDescription')}
            />
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
