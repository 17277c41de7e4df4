import { Caller } from './support/api';
import { getButton, getTab, getVisibleText } from './support/app';
import { expect, test } from './support/fixtures';
import { connectLogger } from './support/hj212';

const CREDENTIALS = { mn: 'ZG000000000001', password: '246810' };

async function openGatewayPage(page) {
  await getTab(page, 'Me').click();
  for (const name of [/^Admin/, /^Manage sites/, /^Riverside Pump Room/, /^Gateway/]) {
    await getButton(page, name).click();
  }
}

test('an HJ 212 logger raises and clears an alarm that shows in the app', async ({
  page,
  admin,
  operator,
  station,
  hj212Port,
  startApp,
}) => {
  await admin.fetchJson('PUT', `/sites/${station.site.id}/hj212`, CREDENTIALS);
  const logger = await connectLogger(hj212Port, CREDENTIALS);
  await startApp(operator);
  await getTab(page, 'Alarms').click();
  const alarmCard = getButton(page, /^Wet well level high/);

  await logger.sendRealTimeData('level-Rtd=6.5,level-Flag=N');
  await expect(alarmCard).toContainText(/Critical.*6\.5 m/);

  for (const level of [4, 3, 2]) {
    await logger.sendRealTimeData(`level-Rtd=${level},level-Flag=N`);
  }
  await expect(alarmCard).toBeHidden();
  await getTab(page, 'History').click();
  await expect(alarmCard).toBeVisible();
  logger.close();
});

test('an installer binds a logger and sees why a value was rejected', async ({
  page,
  admin,
  station: _station,
  hj212Port,
  startApp,
}) => {
  await startApp(admin);
  await openGatewayPage(page);
  await getTab(page, 'HJ 212 logger').click();
  await getButton(page, 'Bind logger').click();
  await page.getByLabel('Logger ID (MN)').fill(CREDENTIALS.mn.toLowerCase());
  await page.getByLabel('Password (PW)').fill(CREDENTIALS.password);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Logger bound')).toBeVisible();

  const logger = await connectLogger(hj212Port, CREDENTIALS);
  await logger.sendRealTimeData('level-Rtd=0.00,level-Flag=C');
  logger.close();

  await expect(getVisibleText(page, 'Instrument is calibrating (C)')).toBeVisible();
});

test('a replaced key and the example request bring the site online', async ({
  page,
  admin,
  station: _station,
  serverUrl,
  startApp,
}) => {
  await startApp(admin);
  await openGatewayPage(page);
  await getButton(page, 'Replace key').click();
  await getButton(page, 'Replace').click();
  const key = await getVisibleText(page, /^wlk_/).textContent();
  await getButton(page, 'I have saved it').click();
  const [, exampleBody] = (await getVisibleText(page, /^curl /).textContent()).match(/-d '([^]*)'$/);

  await new Caller(serverUrl, key).fetchJson('POST', '/gateway/reports', JSON.parse(exampleBody));

  await expect(getVisibleText(page, 'Reporting')).toBeVisible();
});
