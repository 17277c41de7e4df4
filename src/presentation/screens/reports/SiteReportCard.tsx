import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteReport } from '../../../data/queries/reports';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { LevelCountPills } from '../analysis/AlarmTotals';
import { Completeness } from './Completeness';

export function SiteReportCard({ site, onPress }: { site: SiteReport; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const eventCount = Object.values(site.eventCounts).reduce((total, count) => total + count);
  const hasAlarms = Object.values(site.alarmCounts).some(count => count > 0);
  return (
    <Card onPress={onPress}>
      <Column gap={spacing.sm}>
        <Row>
          <Column fill>
            <Text weight="500">{site.siteName}</Text>
          </Column>
          <Icon name="chevron-right" color="text3" />
        </Row>
        <Row wrap gap={6}>
          {hasAlarms ? (
            <LevelCountPills counts={site.alarmCounts} />
          ) : (
            <Pill tone="success" label={t('reports.noAlarms')} />
          )}
          <Pill tone="neutral" label={t('reports.eventCount', { count: eventCount })} />
        </Row>
        {site.completeness !== null && <Completeness fraction={site.completeness} />}
      </Column>
    </Card>
  );
}
