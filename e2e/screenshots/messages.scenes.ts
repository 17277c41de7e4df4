import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

const openMessages = (page, t) => getTab(page, t('common.tabs.messages')).click();

defineScene('messages', { request: /^\/messages/, emptyResponse: { items: [], nextCursor: null, unreadCount: 0 }, open: openMessages });

defineScene('announcement', {
  async open(page, t) {
    await openMessages(page, t);
    await getButton(page, /^寒潮/).click();
  },
});

defineScene('notification-banner', {
  open: page => page.evaluate(() => window.fakeControls.notifications.emitScriptedPush('burst')),
});
