import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Analysis } from '../../../data/queries/analysis';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { ALARM_KIND_ICONS, ALARM_LEVEL_TONES, getAlarmDurationMs, getAlarmTitle } from '../alarms/appearance';
import { useShowAlarms } from './useShowAlarms';

export function LongOpenAlarms({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const navigation = useStackNavigation();
  const { longOpenAlarms, longOpenCount } = analysis;
  const isTruncated = longOpenCount > longOpenAlarms.length;
  return (
    <Section
      title={t('analysis.longOpen')}
      trailing={
        isTruncated && (
          <Pill
            tone="warning"
            label={t('analysis.oldest', { count: longOpenAlarms.length, total: longOpenCount })}
          />
        )
      }
    >
      {longOpenCount === 0 ? (
        <Notice tone="success" message={t('analysis.noLongOpen')} />
      ) : (
        <RowGroup>
          {longOpenAlarms.map(alarm => (
            <ListRow
              key={alarm.id}
              icon={ALARM_KIND_ICONS[alarm.kind]}
              tone={ALARM_LEVEL_TONES[alarm.level]}
              title={getAlarmTitle(t, alarm)}
              subtitle={`${alarm.siteName} · ${formatDuration(t, getAlarmDurationMs(alarm, now))}`}
              onPress={() => navigation.push('AlarmDetail', { alarmId: alarm.id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function RepeatingPoints({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const showAlarms = useShowAlarms(analysis);
  return (
    <Section title={t('analysis.repeating')}>
      {analysis.repeatingPoints.length === 0 ? (
        <Notice tone="success" message={t('analysis.noRepeating')} />
      ) : (
        <RowGroup>
          {analysis.repeatingPoints.map(({ pointId, pointName, siteName, peakCount }) => (
            <ListRow
              key={pointId}
              icon="repeat"
              tone="warning"
              title={pointName}
              subtitle={`${siteName} · ${t('analysis.peak', { count: peakCount })}`}
              onPress={() => showAlarms(pointName, { pointId })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
