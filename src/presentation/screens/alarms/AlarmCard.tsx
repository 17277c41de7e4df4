import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { formatQuantity } from '../../../domain/numbers';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { formatDuration, formatTime } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { COMPACT_SPACING, spacing } from '../../theme/tokens';
import { AlarmLevelPill } from './AlarmLevelPill';
import {
  ALARM_LEVEL_TONES,
  describeAcknowledgment,
  describeClosure,
  getAlarmDurationMs,
  getAlarmTitle,
} from './appearance';
import { useAlarmAction } from './useAlarmAction';

interface AlarmCardProps {
  alarm: Alarm;
  onRequestClose: (alarm: Alarm) => void;
}

export const AlarmCard = memo(function AlarmCardContent({
  alarm,
  onRequestClose,
}: AlarmCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const action = useAlarmAction(alarm, onRequestClose);
  const isClosed = alarm.status === 'closed';
  const tone = ALARM_LEVEL_TONES[alarm.level];
  const startTime = formatTime(t, alarm.startAt, now);
  const since = t('alarms.since', { time: startTime });
  const duration = formatDuration(t, getAlarmDurationMs(alarm, now));
  const condition = t(alarm.kind === 'device_fault' ? 'alarms.fault' : 'alarms.noData');

  return (
    <Card style={[styles.card, { borderLeftColor: isClosed ? theme.border : theme.tones[tone].graphic }]}>
      <Touchable onPress={() => navigation.push('AlarmDetail', { alarmId: alarm.id })} style={styles.summary}>
        <Row align="flex-start">
          <Text weight="500" style={styles.fill}>
            {getAlarmTitle(t, alarm)}
          </Text>
          <AlarmLevelPill level={alarm.level} />
        </Row>
        <Text size="small" color="text2">
          {alarm.siteName}
        </Text>
        <Quantity
          value={alarm.value === null ? condition : formatQuantity(alarm.value, alarm.unit)}
          unit={
            alarm.threshold === null
              ? null
              : ` ${t('alarms.limit', { value: formatQuantity(alarm.threshold, alarm.unit) })}`
          }
          color={isClosed ? 'text1' : tone}
        />
      </Touchable>
      <Column gap={spacing.sm} style={styles.footer}>
        {isClosed ? (
          <Row wrap justify="space-between">
            <Text size="caption" color="text3">{`${startTime} · ${duration}`}</Text>
            <Text size="caption" color="text3">
              {describeClosure(t, alarm, user.id)}
            </Text>
          </Row>
        ) : (
          <Row>
            <Column fill>
              <Text size="caption" color="text3">{`${since} · ${duration}`}</Text>
              {alarm.ackBy && (
                <Text size="caption" color="text3">
                  {describeAcknowledgment(t, alarm, user.id)}
                </Text>
              )}
            </Column>
            <Button variant="tinted" {...action.buttonProps} style={styles.action} />
          </Row>
        )}
        <ErrorNotice error={action.error} />
      </Column>
    </Card>
  );
});

const useStyles = createThemedStyles(theme => ({
  card: { borderLeftWidth: 4, paddingLeft: COMPACT_SPACING, paddingVertical: 0 },
  summary: { gap: 2, paddingBottom: spacing.sm, paddingTop: 14 },
  fill: { flex: 1 },
  footer: {
    borderTopColor: theme.border,
    borderTopWidth: 1,
    paddingBottom: COMPACT_SPACING,
    paddingTop: spacing.sm,
  },
  action: { maxWidth: '60%', minWidth: 88 },
}));
