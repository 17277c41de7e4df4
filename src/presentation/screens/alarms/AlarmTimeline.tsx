import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alarm } from '../../../data/api/types';
import { type AlarmMailSummary, useAlarmMails } from '../../../data/queries/escalation';
import { useCurrentUser, useIsOnline } from '../../../data/ServicesContext';
import { formatQuantity } from '../../../domain/numbers';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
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

function buildMailEntry(t: TFunction, summary: AlarmMailSummary): TimelineEntry {
  const { reason, at, sentCount, recipientNames, pendingNames } = summary;
  const joinNames = (names: string[]): string => names.join(t('escalation.timeline.nameSeparator'));
  const lines = [
    sentCount > 0 &&
      t(sentCount === 1 ? 'escalation.timeline.sentTo' : 'escalation.timeline.sentRepeatedlyTo', {
        count: sentCount,
        names: joinNames(recipientNames),
      }),
    pendingNames.length > 0 && t('escalation.timeline.pendingFor', { names: joinNames(pendingNames) }),
  ];
  return {
    at,
    icon: sentCount > 0 ? 'mail' : 'schedule-send',
    tone: 'neutral',
    title: t(`escalation.timeline.${reason}`),
    detail: lines.filter(Boolean).join('\n'),
  };
}

function listTimelineEntries(
  t: TFunction,
  alarm: Alarm,
  mails: AlarmMailSummary[],
  currentUserId: string,
): TimelineEntry[] {
  const laterEntries = mails.map(summary => buildMailEntry(t, summary));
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
  const isOnline = useIsOnline();
  const mailsQuery = useAlarmMails(alarm.id);
  const entries = listTimelineEntries(t, alarm, mailsQuery.data ?? [], useCurrentUser().id);
  return (
    <>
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
      {isOnline && mailsQuery.isError && (
        <Notice
          tone="danger"
          message={t('escalation.timeline.loadFailed')}
          actionLabel={t('common.retry')}
          onPress={() => mailsQuery.refetch()}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  connector: { backgroundColor: theme.border, flex: 1, marginVertical: 2, width: 2 },
  entry: { paddingTop: 3 },
  spacedEntry: { paddingBottom: spacing.md },
  title: { flex: 1 },
}));
