import { buildMailDelivery } from '../../dev/inMemoryServer/routes/escalation';
import { getButton, getTab, pressRows } from '../support/app';
import { defineScene } from './defineScene';

const STATUS_REQUEST = /\/gateway$/;
const NEW_STATUS = {
  hasKey: false,
  isOnline: false,
  lastReportAt: null,
  clockOffsetS: null,
  hj212Port: null,
  logger: null,
  rejections: [],
};

function buildMisconfiguredStatus() {
  const getTimeBefore = minutes => new Date(Date.now() - minutes * 60_000).toISOString();
  return {
    ...NEW_STATUS,
    lastReportAt: getTimeBefore(135),
    clockOffsetS: 29_500,
    hj212Port: 9212,
    logger: { mn: '010000A8900016F000169DC0', lastFrameAt: getTimeBefore(2), sendsAggregatesOnly: true },
    rejections: [
      { code: '', reason: 'time_in_future', occurrenceCount: 134, lastAt: getTimeBefore(2) },
      { code: 'w21011', reason: 'unknown_point', occurrenceCount: 12, lastAt: getTimeBefore(5) },
      { code: 'w21001', reason: 'unknown_point', occurrenceCount: 12, lastAt: getTimeBefore(5) },
      { code: 'w01018', reason: 'flag_communication', occurrenceCount: 1, lastAt: getTimeBefore(300) },
    ],
  };
}

async function openAdminPage(page, t, link: string) {
  await getTab(page, t('common.tabs.me')).click();
  await pressRows(page, t('me.admin'), t(`admin.links.${link}.title`));
}

async function openGateway(page, t) {
  await openAdminPage(page, t, 'AdminSites');
  await pressRows(page, `.*${t('sites.types.pump_room')} · `, t('admin.site.gateway'));
}

/** The responses are scripted, because a real key rotation would disconnect the seeded site. */
function defineGatewayScene(name: string, buildStatus: () => object, continueScene?) {
  defineScene(name, {
    role: 'admin',
    async open(page, t) {
      await page.route(STATUS_REQUEST, route => route.fulfill({ json: buildStatus() }));
      await page.route(/\/gateway-key$/, route => route.fulfill({ json: { key: `wlk_${'3fa9c1'.repeat(8)}` } }));
      await openGateway(page, t);
      await continueScene?.(page, t);
    },
  });
}

defineScene('gateway', { role: 'admin', request: STATUS_REQUEST, emptyResponse: NEW_STATUS, open: openGateway });
defineGatewayScene('gateway-example', () => NEW_STATUS, (page, t) => getButton(page, t('gateway.http.share')).focus());
defineGatewayScene('gateway-key-replace', () => ({ ...NEW_STATUS, hasKey: true }), (page, t) => pressRows(page, t('gateway.key.rotate.open')));
defineGatewayScene('gateway-key', () => NEW_STATUS, async (page, t) => {
  await getButton(page, t('gateway.key.create.open')).click();
  await getButton(page, t('gateway.key.create.confirm')).click();
});
defineGatewayScene('gateway-rejections', buildMisconfiguredStatus);
defineGatewayScene('gateway-logger', buildMisconfiguredStatus, (page, t) =>
  getButton(page, t('gateway.logger.unbind.open')).scrollIntoViewIfNeeded(),
);
defineGatewayScene('gateway-logger-form', buildMisconfiguredStatus, (page, t) => pressRows(page, t('gateway.logger.change')));
defineGatewayScene('gateway-logger-unbind', buildMisconfiguredStatus, (page, t) => pressRows(page, t('gateway.logger.unbind.open')));

const DELIVERIES_REQUEST = /\/mail-deliveries\?/;

defineScene('mail-delivery', {
  role: 'admin',
  request: DELIVERIES_REQUEST,
  emptyResponse: { items: [], nextCursor: null, retryingCount: 0 },
  open: (page, t) => openAdminPage(page, t, 'MailDelivery'),
});

defineScene('mail-delivery-outage', {
  role: 'admin',
  async open(page, t) {
    const failure = { userName: '李志强', attemptCount: 4, error: 'Timed out connecting to smtp.example.com on port 587' };
    const items = ['retrying', 'failed', 'sent'].map(status => buildMailDelivery({ ...failure, id: status, status }));
    await page.route(DELIVERIES_REQUEST, route => route.fulfill({ json: { items, nextCursor: null, retryingCount: 1 } }));
    await openAdminPage(page, t, 'MailDelivery');
  },
});

defineScene('alarm-timeline-mails', {
  async open(page, t) {
    await getTab(page, t('common.tabs.alarms')).click();
    await pressRows(page, '集水井液位');
    await page.getByText(t('escalation.timeline.critical')).evaluate(element => element.scrollIntoView());
  },
});
