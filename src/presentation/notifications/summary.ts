import type { TFunction } from 'i18next';

import type { NotificationTarget, PushMessage } from '../../domain/adapters/notifications';

// The server sends only the newest messages of a large burst, so a higher count could be too low.
const MAX_EXACT_COUNT = 10;

export interface NotificationSummary extends Pick<PushMessage, 'title' | 'body' | 'level'> {
  target: NotificationTarget;
}

/** Describes one message, or a group by its newest message of the highest level. */
export function summarizeMessages(t: TFunction, messages: readonly PushMessage[]): NotificationSummary {
  const { id, title, body, level, linkType, linkId } =
    messages.find(message => message.level === 'critical') ??
    messages.find(message => message.level === 'warning') ??
    messages[0];
  if (messages.length === 1) {
    return { title, body, level, target: { messageId: id, linkType, linkId } };
  }
  const total = messages.length > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(messages.length);
  return {
    title: t('messages.notification.groupTitle', { total }),
    body: `${title} · ${body}`,
    level,
    target: { messageId: null, linkType: null, linkId: null },
  };
}
