import { StackActions, type StackActionType } from '@react-navigation/native';

import type { Message } from '../../../data/api/types';
import type { StackRoutes } from '../../navigation/types';

/** A push, unlike `navigate`, never reuses an open screen, which may hold a note about another alarm. */
function createPushAction<Name extends keyof StackRoutes>(
  name: Name,
  params: StackRoutes[Name],
): StackActionType {
  return StackActions.push(name, params);
}

/** Returns the navigation action that opens a message's link, or null if it has none. */
export function createLinkAction({
  linkType,
  linkId,
}: Pick<Message, 'linkType' | 'linkId'>): StackActionType | null {
  if (!linkType || !linkId) {
    return null;
  }
  switch (linkType) {
    case 'alarm':
      return createPushAction('AlarmDetail', { alarmId: linkId });
    case 'site':
      return createPushAction('SiteDetail', { siteId: linkId });
    case 'document':
      return createPushAction('DocumentViewer', { documentId: linkId });
  }
}
