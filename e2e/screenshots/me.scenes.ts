import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

const openMe = (page, t) => getTab(page, t('common.tabs.me')).click();

defineScene('me', { role: 'admin', open: openMe });

defineScene('me-permission-denied', {
  async open(page, t) {
    await page.evaluate(() => (window.fakeControls.notifications.localNotifications.isPermissionGranted = false));
    await openMe(page, t);
    await getButton(page, new RegExp(t('me.signOut'))).scrollIntoViewIfNeeded();
  },
});

defineScene('sign-out', {
  async open(page, t) {
    await openMe(page, t);
    await getButton(page, new RegExp(t('me.signOut'))).click();
  },
});
