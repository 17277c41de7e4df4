import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAlarmsExport } from '../../../data/exports';
import { analysisKeys, type AnalysisRange, useAlarmAnalysis } from '../../../data/queries/analysis';
import { MAX_ANALYSIS_DAY_COUNT } from '../../../domain/dateRanges';
import { getUsableData, QueryContent } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useExport } from '../../hooks/useExport';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { AlarmTotals } from './AlarmTotals';
import { AnalysisCharts } from './AnalysisCharts';
import { DateRangeSheet } from './DateRangeSheet';
import { LongOpenAlarms, RepeatingPoints } from './Findings';
import { formatDateRange } from './formatDateRange';

const PRESET_DAY_COUNTS = [7, 30, MAX_ANALYSIS_DAY_COUNT];

export function AnalysisScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [range, setRange] = useState<AnalysisRange>({ dayCount: PRESET_DAY_COUNTS[0] });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const analysisQuery = useAlarmAnalysis(range);
  useRefetchOnFocus(analysisKeys.all);
  const loadedAnalysis = getUsableData(analysisQuery);
  const dates =
    'from' in range ? range : loadedAnalysis && { from: loadedAnalysis.from, to: loadedAnalysis.to };
  const csvExport = useExport(
    t('alarms.export'),
    dates && loadedAnalysis?.totalCount
      ? buildAlarmsExport(`${t('common.tabs.alarms')} ${dates.from} ${dates.to}`, { view: 'all', ...dates })
      : undefined,
  );

  return (
    <Screen
      title={t('analysis.title')}
      subtitle={dates && formatDateRange(t, dates, now)}
      actions={[csvExport.action]}
      footer={csvExport.notice}
      dataUpdatedAt={analysisQuery.dataUpdatedAt}
    >
      <ScrollBody onRefresh={analysisQuery.refetch}>
        <SegmentedControl
          options={[
            ...PRESET_DAY_COUNTS.map(count => ({ value: String(count), label: t('time.days', { count }) })),
            { value: 'custom', label: t('analysis.custom') },
          ]}
          value={'dayCount' in range ? String(range.dayCount) : 'custom'}
          onChange={value =>
            value === 'custom' ? setIsPickerOpen(true) : setRange({ dayCount: Number(value) })
          }
        />
        <QueryContent query={analysisQuery} skeletonHeights={[72, 180, 240]}>
          {analysis => (
            <>
              <AlarmTotals counts={analysis.countsByLevel} meanTimeToCloseS={analysis.meanTimeToCloseS} />
              <AnalysisCharts key={`${analysis.from} ${analysis.to}`} analysis={analysis} />
              <LongOpenAlarms analysis={analysis} />
              <RepeatingPoints analysis={analysis} />
            </>
          )}
        </QueryContent>
      </ScrollBody>
      {isPickerOpen && (
        <DateRangeSheet
          initialRange={dates}
          onApply={customRange => {
            setRange(customRange);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
