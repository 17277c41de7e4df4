import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../data/api/types';
import type { SiteReport } from '../../../data/queries/reports';
import { formatNumber } from '../../../domain/numbers';
import { formatAverage } from '../../../domain/trends';
import { ChartCard } from '../../components/ChartCard';
import { Column } from '../../components/Layout';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { formatHours } from '../control/appearance';
import { getPointLabel } from '../trend/PointPicker';
import { Completeness } from './Completeness';
import { StatRow } from './StatRow';

function PointReportCard({ point }: { point: Schemas['PointReport'] }): ReactNode {
  const { t } = useTranslation();
  const { min, max, avg, outOfRangeCount, readingCount } = point;
  return (
    <ChartCard
      title={getPointLabel(point)}
      legend={
        outOfRangeCount > 0 && (
          <Pill
            tone="danger"
            label={t('reports.outOfRange', { count: outOfRangeCount, total: readingCount })}
          />
        )
      }
    >
      {min === null || max === null || avg === null ? (
        <Text size="small" color="text3">
          {t('reports.noReadings')}
        </Text>
      ) : (
        <Column gap={spacing.sm}>
          <StatRow
            stats={[
              { label: t('trend.min'), value: formatNumber(min) },
              { label: t('trend.average'), value: formatAverage({ min, max, avg }) },
              { label: t('trend.max'), value: formatNumber(max) },
            ]}
          />
          <Completeness fraction={point.completeness} />
        </Column>
      )}
    </ChartCard>
  );
}

export function SiteReportDetails({ site }: { site: SiteReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.sm}>
      <Section title={t('reports.points')}>
        {site.points.map(point => (
          <PointReportCard key={point.pointId} point={point} />
        ))}
        <Notice
          tone="neutral"
          message={t(site.points.length > 0 ? 'reports.definitions' : 'sites.detail.noPoints')}
        />
      </Section>
      {site.devices.length > 0 && (
        <Section title={t('reports.runtime')}>
          <RowGroup>
            {site.devices.map(device => (
              <ListRow
                key={device.deviceId}
                icon="timer"
                title={device.name}
                subtitle={t('reports.startCount', { count: device.startCount })}
                trailing={
                  <Quantity size="title" value={formatHours(device.runtimeS)} unit={t('time.hourUnit')} />
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Column>
  );
}
