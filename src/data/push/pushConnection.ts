import type { PushConnection, PushHandler } from '../../domain/adapters/notifications';
import type { Unsubscribe } from '../../domain/platform';
import type { Message } from '../api/types';
import { messageKeys, type MessagePages } from '../queries/messages';
import { saveAccountPreferences } from '../queries/profile';
import type { Services } from '../services';

/**
 * Reports each new unread message once. It comes from the WebSocket, or from the refetched list if
 * it was created while the WebSocket was down.
 */
function subscribeToNewMessages({ queryClient, realtime }: Services, handler: PushHandler): Unsubscribe {
  const getListedMessages = (): Message[] | undefined =>
    queryClient.getQueryData<MessagePages>(messageKeys.all)?.pages[0].items;
  let listedMessages = getListedMessages();
  const knownIds = new Set(listedMessages?.map(message => message.id));

  function reportUnknownMessages(messages: Message[]): void {
    const newMessages = messages.filter(message => !message.read && !knownIds.has(message.id));
    messages.forEach(message => knownIds.add(message.id));
    if (newMessages.length > 0) {
      handler(newMessages);
    }
  }

  function handleListUpdate(): void {
    const previousMessages = listedMessages;
    listedMessages = getListedMessages() ?? previousMessages;
    if (!listedMessages || listedMessages === previousMessages) {
      return;
    }
    // The first list is history, and so are old messages that reappear with an assignment.
    if (previousMessages) {
      const previousNewestAt = previousMessages[0] ? Date.parse(previousMessages[0].createdAt) : 0;
      reportUnknownMessages(
        listedMessages.filter(message => Date.parse(message.createdAt) >= previousNewestAt),
      );
    }
    listedMessages.forEach(message => knownIds.add(message.id));
  }

  const unsubscribeFunctions = [
    realtime.subscribe(event => event.type === 'messages' && reportUnknownMessages(event.items)),
    queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.query.queryKey[0] === messageKeys.all[0]) {
        handleListUpdate();
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}

export function createPushConnection(services: Services): PushConnection {
  return {
    savePushToken: pushToken => saveAccountPreferences(services, { pushToken }),
    subscribeToNewMessages: handler => subscribeToNewMessages(services, handler),
  };
}
