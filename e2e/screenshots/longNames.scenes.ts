import { getButton, getTab } from '../support/app';
import { defineScene } from './defineScene';

const LONG_NAMES = {
  河东泵房: '河东泵房暨递铺街道雨污分流改造二期工程一体化提升泵站（东区）',
  集水井液位: '集水井液位 Ultrasonic level transmitter, north chamber',
  '2 号泵': '2 号泵 Submersible sewage pump with variable-frequency drive',
  王建国: '阿卜杜热合曼·买买提艾力 Abdurehman Memetali',
};
const NAME_PATTERN = new RegExp(`(?:${Object.keys(LONG_NAMES).join('|')})(?!电流)`, 'g');

/** Lengthens names and one value in the server's responses, which leaves the shared database unchanged. */
async function lengthenResponse(route) {
  const response = await route.fetch();
  const body = (await response.text())
    .replace(NAME_PATTERN, name => LONG_NAMES[name])
    .replace(/"lastValue":0\.2\d*/g, '"lastValue":12345678.9');
  await route.fulfill({ response, body });
}

function defineLongNameScene(name: string, open) {
  defineScene(`long-names-${name}`, { interceptResponse: lengthenResponse, open });
}

const openSite = page => getButton(page, /^河东泵房/).click();

defineLongNameScene('sites', undefined);
defineLongNameScene('site', openSite);
defineLongNameScene('alarms', (page, t) => getTab(page, t('common.tabs.alarms')).click());
defineLongNameScene('me', (page, t) => getTab(page, t('common.tabs.me')).click());

defineLongNameScene('trend', async (page, t) => {
  await openSite(page);
  await getButton(page, t('sites.detail.trend')).click();
});

defineLongNameScene('command', async (page, t) => {
  await openSite(page);
  await getButton(page, /^2 号泵(?!电流)/).click();
  await getButton(page, t('control.actions.stop')).click();
});
