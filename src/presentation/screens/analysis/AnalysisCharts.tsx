import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Analysis } from '../../../data/queries/analysis';
import { Card } from '../../components/Card';
import { ChartCard } from '../../components/ChartCard';
import { EmptyState } from '../../components/EmptyState';
import { ALARM_LEVEL_TONES, ALARM_LEVELS } from '../alarms/appearance';
import { LevelCountPills } from './AlarmTotals';
import { DayChart } from './DayChart';
import { RankingCard } from './RankingCard';
import { useShowAlarms } from './useShowAlarms';

export function AnalysisCharts({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const showAlarms = useShowAlarms(analysis);
  if (analysis.totalCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="check-circle"
          tone="success"
          title={t('analysis.noAlarms')}
          description={t('analysis.noAlarmsDescription')}
        />
      </Card>
    );
  }
  return (
    <>
      <ChartCard title={t('analysis.byDay')} legend={<LevelCountPills counts={analysis.countsByLevel} />}>
        <DayChart
          days={analysis.countsByDay}
          onOpenDay={date => showAlarms(t('analysis.raised'), { from: date, to: date })}
        />
      </ChartCard>
      <RankingCard
        title={t('analysis.topPoints')}
        entries={analysis.topPoints.map(({ pointId, pointName, siteName, count }) => ({
          id: pointId,
          label: `${pointName} · ${siteName}`,
          count,
          onPress: () => showAlarms(pointName, { pointId }),
        }))}
      />
      <RankingCard
        title={t('analysis.bySite')}
        entries={analysis.countsBySite.map(({ siteId, siteName, count }) => ({
          id: siteId,
          label: siteName,
          count,
          onPress: () => showAlarms(siteName, { siteId }),
        }))}
      />
      <RankingCard
        title={t('analysis.byLevel')}
        entries={ALARM_LEVELS.filter(level => analysis.countsByLevel[level] > 0).map(level => ({
          id: level,
          label: t(`alarms.levels.${level}`),
          count: analysis.countsByLevel[level],
          tone: ALARM_LEVEL_TONES[level],
          onPress: () => showAlarms(t(`alarms.levels.${level}`), { level }),
        }))}
      />
    </>
  );
}
