import { buildAlarm } from '../../dev/inMemoryServer/records';
import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

const handledAlarm = buildAlarm({ pointName: '出水流量', siteName: '南门泵房', status: 'acknowledged', ackBy: 'other-user', ackByName: '王芳' });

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

defineScene('alarm-detail-closed', {
  async open(page, t) {
    await openAlarms(page, t);
    await getTab(page, t('alarms.history')).click();
    await getButton(page, /^提升泵/).first().click();
  },
});

defineScene('alarm-close', {
  async open(page, t) {
    await openAlarms(page, t);
    await getButton(page, t('alarms.closeWithNote')).first().click();
    await getButton(page, t('alarms.close.submit')).click();
  },
});

defineScene('alarm-selection', {
  async open(page, t) {
    await openAlarms(page, t);
    await getButton(page, t('alarms.bulk.select')).click();
    await page.getByRole('checkbox').first().click();
  },
  role: 'admin',
});

defineScene('alarm-selection-result', {
  role: 'admin',
  async open(page, t) {
    // A scripted result leaves the shared database unchanged.
    await page.route('**/alarms/acknowledge', route =>
      route.fulfill({ json: { acknowledgedCount: 2, alreadyHandled: [handledAlarm], unavailableCount: 1 } }),
    );
    await openAlarms(page, t);
    await getButton(page, t('alarms.bulk.select')).click();
    await getButton(page, t('alarms.bulk.selectAll')).click();
    await getButton(page, /^(Acknowledge|确认) \d/).click();
  },
});
