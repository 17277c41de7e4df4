import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildAlarm } from '../../../../dev/inMemoryServer/records';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

test.each([
  [{ sentCount: 1, recipientNames: ['Li Wei', 'Wang Fang'] }, 'Sent to Li Wei, Wang Fang'],
  [{ sentCount: 3, recipientNames: ['Li Wei'] }, 'Sent 3 times to Li Wei'],
  [{ pendingNames: ['Li Wei'] }, 'Not yet sent to Li Wei'],
])('the timeline describes mail %j as "%s"', async (fields, expected) => {
  const alarm = buildAlarm({ pointName: 'Level' });
  const server = new InMemoryServer({ alarms: [alarm] });
  const summary = {
    reason: 'reminder',
    at: alarm.startAt,
    sentCount: 0,
    recipientNames: [],
    pendingNames: [],
  };
  server.handle('get', '/alarms/{alarm_id}/mails', () => ({
    items: [{ ...summary, ...fields }],
    nextCursor: null,
  }));
  await renderApp(server);
  await openTab('Alarms');

  await pressButton(/^Level high/);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
