import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { Pill } from '../../components/Pill';
import { ALARM_LEVEL_TONES } from './appearance';

export function AlarmLevelPill({ level }: { level: Alarm['level'] }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={ALARM_LEVEL_TONES[level]} label={t(`alarms.levels.${level}`)} />;
}
