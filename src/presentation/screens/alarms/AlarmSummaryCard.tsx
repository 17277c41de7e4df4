import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { formatNumber } from '../../../domain/numbers';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../i18n/timeFormat';
import { COMPACT_SPACING, spacing, type Tone } from '../../theme/tokens';
import { AlarmLevelPill } from './AlarmLevelPill';
import { ALARM_KIND_ICONS, ALARM_LEVEL_TONES, getAlarmDurationMs, getAlarmTitle } from './appearance';

const STATUS_TONES: Record<Alarm['status'], Tone> = {
  active: 'neutral',
  acknowledged: 'primary',
  closed: 'success',
};

export function AlarmSummaryCard({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const tone = ALARM_LEVEL_TONES[alarm.level];
  const { value, threshold, currentValue, unit } = alarm;
  return (
    <>
      <Card>
        <Row gap={COMPACT_SPACING}>
          <IconTile icon={ALARM_KIND_ICONS[alarm.kind]} tone={tone} size={52} />
          <Column fill gap={spacing.xs}>
            <Text size="title" weight="700">
              {getAlarmTitle(t, alarm)}
            </Text>
            <Row wrap gap={6}>
              <AlarmLevelPill level={alarm.level} />
              <Pill tone={STATUS_TONES[alarm.status]} label={t(`alarms.statuses.${alarm.status}`)} />
              <Pill
                tone="neutral"
                icon="schedule"
                label={formatDuration(t, getAlarmDurationMs(alarm, now))}
              />
            </Row>
          </Column>
        </Row>
      </Card>
      {value !== null && threshold !== null && (
        <Row>
          <StatTile
            label={t('alarms.detail.worstValue')}
            value={formatNumber(value)}
            unit={unit}
            color={tone}
          />
          <StatTile label={t('alarms.detail.threshold')} value={formatNumber(threshold)} unit={unit} />
          {alarm.status !== 'closed' && currentValue !== null && (
            <StatTile
              label={t('alarms.detail.currentValue')}
              value={formatNumber(currentValue)}
              unit={unit}
              color={alarm.conditionPersists ? tone : 'text1'}
            />
          )}
        </Row>
      )}
    </>
  );
}
