import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Site } from '../../../data/api/types';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { DetailLine } from './DetailLine';
import { describeInspectionDue, describeLastInspection, getDaysUntilInspection } from './inspection';
import { SiteStatusPill } from './SiteStatusPill';

function describeOpenAlarms(
  t: TFunction,
  { openAlarmCount: count, criticalAlarmCount: criticalCount }: Site,
): string {
  if (criticalCount === 0) {
    return t('sites.detail.openAlarms', { count });
  }
  return criticalCount === count
    ? t('sites.detail.criticalAlarms', { count })
    : t('sites.detail.mixedAlarms', { count, criticalCount });
}

export function SiteStatusCard({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow();
  const inspectionDayCount = getDaysUntilInspection(site, now);
  const lastReport = site.lastReportAt
    ? t('sites.detail.reported', { time: formatTime(t, site.lastReportAt, now) })
    : t('sites.neverReported');
  const lastInspection = site.lastInspectionAt && describeLastInspection(t, site.lastInspectionAt, now);
  return (
    <Card>
      <Column gap={spacing.sm}>
        <Column gap={2}>
          <Row align="flex-start">
            <Column fill>
              <Text weight="500">{site.addressText || t(`sites.types.${site.type}`)}</Text>
            </Column>
            <SiteStatusPill status={site.status} />
          </Row>
          <Text size="small" color="text2">
            {[lastReport, lastInspection].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {site.status === 'offline' && site.lastReportAt && (
          <DetailLine icon="sensors-off" tone="neutral" text={t('sites.detail.readOnly')} />
        )}
        {inspectionDayCount !== null && inspectionDayCount > 0 && (
          <DetailLine icon="event" tone="neutral" text={describeInspectionDue(t, inspectionDayCount)} />
        )}
        {site.openAlarmCount > 0 && (
          <Notice
            tone={site.criticalAlarmCount > 0 ? 'danger' : 'warning'}
            message={describeOpenAlarms(t, site)}
            onPress={() => navigation.push('Alarms', { siteId: site.id })}
          />
        )}
        {inspectionDayCount !== null && inspectionDayCount <= 0 && (
          <Notice
            tone="warning"
            icon="event"
            message={describeInspectionDue(t, inspectionDayCount)}
            onPress={() => navigation.navigate('SiteEvents', { siteId: site.id })}
          />
        )}
      </Column>
    </Card>
  );
}
