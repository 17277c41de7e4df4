import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

const openAlarms = (page, t) => getTab(page, t('common.tabs.alarms')).click();

defineScene('alarms', { request: /^\/alarms\?/, emptyResponse: { items: [], nextCursor: null, activeCount: 0 }, open: openAlarms });

defineScene('alarm-history', {
  async open(page, t) {
    await openAlarms(page, t);
    await getTab(page, t('alarms.history')).click();
  },
});

defineScene('alarm-detail', {
  request: /^\/alarms\/[\w-]+$/,
  async open(page, t) {
    await openAlarms(page, t);
    await getButton(page, /^集水井液位/).first().click();
  },
});

defineScene('alarm-close', {
  async open(page, t) {
    await openAlarms(page, t);
    await getButton(page, t('alarms.closeWithNote')).first().click();
    await getButton(page, t('alarms.close.submit')).click();
  },
});
