import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '../../../data/api/types';
import {
  messageKeys,
  useMarkAllMessagesRead,
  useMarkMessageRead,
  useMessages,
} from '../../../data/queries/messages';
import { useIsOnline } from '../../../data/ServicesContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatDateTime } from '../../i18n/timeFormat';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { createLinkAction } from './links';
import { getMessageAppearance, MessageRow } from './MessageRow';

export function MessagesScreen({ navigation }: ScreenProps<'Messages'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const messagesQuery = useMessages();
  useRefetchOnFocus(messageKeys.all);
  const markRead = useMarkMessageRead();
  const markAllRead = useMarkAllMessagesRead();
  const [openedMessage, setOpenedMessage] = useState<Message | null>(null);
  const firstPage = messagesQuery.data?.pages[0];
  const unreadCount = firstPage?.unreadCount ?? 0;

  function openMessage(message: Message): void {
    if (!message.read && isOnline) {
      markRead.mutate(message.id);
    }
    const linkAction = createLinkAction(message);
    if (linkAction) {
      navigation.dispatch(linkAction);
    } else {
      setOpenedMessage(message);
    }
  }

  return (
    <Screen
      title={t('common.tabs.messages')}
      subtitle={unreadCount > 0 ? t('messages.unreadCount', { count: unreadCount }) : undefined}
      dataUpdatedAt={messagesQuery.dataUpdatedAt}
      actions={[
        {
          icon: 'done-all',
          label: t('messages.markAllRead'),
          color: 'primary',
          disabled: unreadCount === 0 || !isOnline || markAllRead.isPending,
          onPress: () => markAllRead.mutate(),
        },
      ]}
    >
      {unreadCount > 0 && (!isOnline || markAllRead.isError) && (
        <Column style={styles.notice}>
          {isOnline ? (
            <ErrorNotice error={markAllRead.error} onRetry={() => markAllRead.mutate()} />
          ) : (
            <Notice tone="neutral" message={t('messages.needsConnection')} />
          )}
        </Column>
      )}
      <PagedList
        query={messagesQuery}
        renderItem={message => (
          <MessageRow message={message} now={now} onPress={() => openMessage(message)} />
        )}
        skeletonHeights={[80, 80, 80, 80, 80, 80]}
        contentStyle={Boolean(firstPage?.items.length) && styles.rows}
        emptyState={
          <EmptyState
            icon="mail"
            title={t('messages.emptyTitle')}
            description={t('messages.emptyDescription')}
          />
        }
      />
      {openedMessage && (
        <Sheet
          {...getMessageAppearance(openedMessage)}
          title={openedMessage.title}
          description={formatDateTime(t, openedMessage.createdAt, now)}
          onClose={() => setOpenedMessage(null)}
        >
          <Text selectable>{openedMessage.body}</Text>
          <Button
            label={t('common.done')}
            variant="tinted"
            size="large"
            onPress={() => setOpenedMessage(null)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  rows: { gap: 0, paddingTop: 0 },
});
