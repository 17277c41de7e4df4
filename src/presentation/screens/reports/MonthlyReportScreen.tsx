import { format, isSameMonth, parseISO } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildReportExport } from '../../../data/exports';
import { useMonthlyReport } from '../../../data/queries/reports';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { MonthStepper } from '../../components/MonthStepper';
import { Pill } from '../../components/Pill';
import { PagedList } from '../../components/QueryList';
import { getUsableData } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useExport } from '../../hooks/useExport';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { SiteFilterPill } from '../alarms/SiteFilterPill';
import { ActivitySummary } from './ActivitySummary';
import { SiteReportCard } from './SiteReportCard';
import { SiteReportDetails } from './SiteReportDetails';

export function MonthlyReportScreen({ navigation, route }: ScreenProps<'MonthlyReport'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [siteId, setSiteId] = useState(route.params?.siteId);
  const [monthDate, setMonthDate] = useState(() =>
    route.params?.month ? parseISO(route.params.month) : new Date(now),
  );
  const month = format(monthDate, 'yyyy-MM');
  const reportQuery = useMonthlyReport(month, siteId);
  const firstPage = getUsableData(reportQuery)?.pages[0];
  const report = firstPage?.items.length ? firstPage : undefined;
  const scopeName = siteId ? report?.items[0].siteName : t('alarms.allSites');
  const xlsxExport = useExport(
    t('reports.export.workbook'),
    report && buildReportExport(`${t('reports.title')} ${month} ${scopeName}`, month, siteId),
  );

  return (
    <Screen
      title={t('reports.title')}
      subtitle={scopeName}
      actions={[xlsxExport.action]}
      footer={xlsxExport.notice}
      dataUpdatedAt={reportQuery.dataUpdatedAt}
    >
      <PagedList
        query={reportQuery}
        skeletonHeights={[72, 96, 96, 132]}
        emptyState={
          <EmptyState
            icon="summarize"
            title={t('sites.emptyTitle')}
            description={t('sites.emptyDescription')}
          />
        }
        renderItem={site =>
          siteId ? (
            <SiteReportDetails site={site} />
          ) : (
            <SiteReportCard
              site={site}
              onPress={() => navigation.push('MonthlyReport', { siteId: site.id, month })}
            />
          )
        }
        header={
          <Column gap={spacing.sm}>
            <Column gap={spacing.xs}>
              <Card style={styles.monthCard}>
                <MonthStepper month={monthDate} maxMonth={now} onChange={setMonthDate} />
              </Card>
              <Row wrap justify="space-between">
                <SiteFilterPill siteId={siteId} onChange={setSiteId} />
                {isSameMonth(monthDate, now) && (
                  <Pill tone="neutral" icon="schedule" label={t('reports.monthToDate')} />
                )}
              </Row>
            </Column>
            {report && <ActivitySummary activity={report.totals} />}
            {report && !siteId && <Section title={t('common.tabs.sites')} />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthCard: { padding: spacing.xs },
});
