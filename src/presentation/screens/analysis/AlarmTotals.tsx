import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../data/api/types';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { StatTile } from '../../components/StatTile';
import { formatDuration } from '../../i18n/timeFormat';
import { ALARM_LEVEL_TONES, ALARM_LEVELS } from '../alarms/appearance';

type LevelCounts = Schemas['LevelCounts'];

export function AlarmTotals({
  counts,
  meanTimeToCloseS,
}: {
  counts: LevelCounts;
  meanTimeToCloseS: number | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <StatTile label={t('analysis.raised')} value={String(counts.critical + counts.warning + counts.info)} />
      <StatTile
        label={t('analysis.meanTimeToClose')}
        value={meanTimeToCloseS === null ? '–' : formatDuration(t, meanTimeToCloseS * 1000)}
      />
    </Row>
  );
}

/** A pill for each level that has alarms. */
export function LevelCountPills({ counts }: { counts: LevelCounts }): ReactNode {
  const { t } = useTranslation();
  return ALARM_LEVELS.filter(level => counts[level] > 0).map(level => (
    <Pill
      key={level}
      tone={ALARM_LEVEL_TONES[level]}
      label={t('analysis.labelledCount', { count: counts[level], label: t(`alarms.levels.${level}`) })}
    />
  ));
}
