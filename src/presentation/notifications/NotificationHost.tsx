import { type NavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useMarkMessageRead } from '../../data/queries/messages';
import type { RootRoutes } from '../navigation/RootNavigator';
import { createLinkAction } from '../screens/messages/links';
import { useNotificationStore } from '../stores/notificationStore';
import { NotificationBanner } from './NotificationBanner';

/** Shows the banner, and opens the target of a tapped banner or local notification. */
export function NotificationHost({
  navigation,
}: {
  navigation: NavigationContainerRef<RootRoutes>;
}): ReactNode {
  const pendingTarget = useNotificationStore(state => state.pendingTarget);
  const { mutate: markMessageRead } = useMarkMessageRead();
  useEffect(() => {
    if (!pendingTarget) {
      return;
    }
    useNotificationStore.setState({ pendingTarget: null });
    const linkAction = createLinkAction(pendingTarget);
    if (linkAction && pendingTarget.messageId) {
      markMessageRead(pendingTarget.messageId);
      navigation.dispatch(linkAction);
    } else {
      navigation.navigate('Main', { screen: 'MessagesTab', params: { screen: 'Messages', pop: true } });
    }
  }, [markMessageRead, navigation, pendingTarget]);
  return <NotificationBanner />;
}
