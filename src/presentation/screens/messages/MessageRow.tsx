import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Message } from '../../../data/api/types';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../i18n/timeFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing, type Tone } from '../../theme/tokens';
import { ALARM_LEVEL_TONES } from '../alarms/appearance';

const KIND_APPEARANCES: Record<Message['kind'], { icon: IconName; tone: Tone }> = {
  alarm: { icon: 'notifications-active', tone: 'warning' },
  assignment: { icon: 'assignment', tone: 'success' },
  announcement: { icon: 'campaign', tone: 'neutral' },
};

export function getMessageAppearance({ kind, level }: Message): { icon: IconName; tone: Tone } {
  return level ? { ...KIND_APPEARANCES[kind], tone: ALARM_LEVEL_TONES[level] } : KIND_APPEARANCES[kind];
}

interface MessageRowProps {
  message: Message;
  now: number;
  onPress: () => void;
}

export function MessageRow({ message, now, onPress }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const caption = `${t(`messages.kinds.${message.kind}`)} · ${formatTime(t, message.createdAt, now)}`;
  const labelParts = [message.title, !message.read && t('messages.unread'), message.body, caption];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, !message.read && styles.unreadRow]}
    >
      <IconTile {...getMessageAppearance(message)} size={44} />
      <Column fill gap={2}>
        <Row align="flex-start">
          <Text weight={message.read ? '500' : '700'} style={styles.title}>
            {message.title}
          </Text>
          {!message.read && <View style={styles.dot} />}
        </Row>
        {/* A tap on a message with a link opens the link, so its whole text must show here. */}
        <Text size="small" color="text2" numberOfLines={message.linkType ? undefined : 3}>
          {message.body}
        </Text>
        <Text size="caption" color="text3">
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    backgroundColor: theme.card,
    borderBottomColor: theme.border,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: COMPACT_SPACING,
    // Cancels the list's padding, which the skeleton and the notices keep.
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: COMPACT_SPACING,
  },
  unreadRow: { backgroundColor: theme.highlight },
  title: { flex: 1 },
  dot: {
    backgroundColor: theme.tones.primary.graphic,
    borderRadius: radius.pill,
    height: 8,
    marginTop: 7,
    width: 8,
  },
}));
