import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alarm } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { formatQuantity } from '../../../domain/numbers';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatTime } from '../../i18n/timeFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, spacing, type Tone } from '../../theme/tokens';
import { ALARM_LEVEL_TONES, describeAcknowledgment, describeClosure } from './appearance';

interface TimelineEntry {
  at: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
}

function listTimelineEntries(t: TFunction, alarm: Alarm, currentUserId: string): TimelineEntry[] {
  const laterEntries: TimelineEntry[] = [];
  if (alarm.upgradedAt) {
    laterEntries.push({
      at: alarm.upgradedAt,
      icon: 'keyboard-double-arrow-up',
      tone: 'danger',
      title: t('alarms.detail.upgraded'),
    });
  }
  if (alarm.ackAt) {
    laterEntries.push({
      at: alarm.ackAt,
      icon: 'done',
      tone: 'primary',
      title: describeAcknowledgment(t, alarm, currentUserId),
    });
  }
  if (alarm.closedAt) {
    laterEntries.push({
      at: alarm.closedAt,
      icon: 'done-all',
      tone: 'success',
      title: describeClosure(t, alarm, currentUserId),
      detail: alarm.closedBy && alarm.closeNote,
    });
  }
  // The start stays first: it has the gateway's time, which can be ahead of the server's.
  return [
    {
      at: alarm.startAt,
      icon: 'notifications',
      tone: ALARM_LEVEL_TONES[alarm.upgradedAt ? 'warning' : alarm.level],
      title: t('alarms.detail.raised'),
      detail: alarm.startValue === null ? null : formatQuantity(alarm.startValue, alarm.unit),
    },
    ...laterEntries.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)),
  ];
}

export function AlarmTimeline({ alarm }: { alarm: Alarm }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const entries = listTimelineEntries(t, alarm, useCurrentUser().id);
  return (
    <Card>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} gap={COMPACT_SPACING} align="stretch">
            <Column align="center">
              <IconTile icon={entry.icon} tone={entry.tone} size={28} shape="circle" />
              {!isLast && <View style={styles.connector} />}
            </Column>
            <Column fill style={[styles.entry, !isLast && styles.spacedEntry]}>
              <Row align="baseline">
                <Text weight="500" style={styles.title}>
                  {entry.title}
                </Text>
                <Text size="small" color="text3">
                  {formatTime(t, entry.at, now)}
                </Text>
              </Row>
              {entry.detail ? (
                <Text selectable size="small" color="text2">
                  {entry.detail}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(theme => ({
  connector: { backgroundColor: theme.border, flex: 1, marginVertical: 2, width: 2 },
  entry: { paddingTop: 3 },
  spacedEntry: { paddingBottom: spacing.md },
  title: { flex: 1 },
}));
