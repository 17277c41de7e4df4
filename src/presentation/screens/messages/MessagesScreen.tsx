import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageKeys, useMessages } from '../../../data/queries/messages';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowGroup } from '../../components/ListRow';
import { PagedList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const messagesQuery = useMessages();
  useRefetchOnFocus(messageKeys.all);
  return (
    <Screen title={t('common.tabs.messages')} dataUpdatedAt={messagesQuery.dataUpdatedAt}>
      <PagedList
        query={messagesQuery}
        renderItem={message => (
          <RowGroup>
            <ListRow icon="mail" title={message.title} subtitle={message.body} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="mail"
            title={t('messages.emptyTitle')}
            description={t('messages.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
