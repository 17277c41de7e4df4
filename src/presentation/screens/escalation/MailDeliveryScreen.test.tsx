import { screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildUser } from '../../../../dev/inMemoryServer/records';
import { addMailDeliveryRoutes, buildMailDelivery } from '../../../../dev/inMemoryServer/routes/escalation';
import { openTab, pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

async function openMailDelivery(deliveries = [], smtpError = null) {
  const server = new InMemoryServer({ user: buildUser({ role: 'admin' }) });
  addMailDeliveryRoutes(server, deliveries, smtpError);
  await renderApp(server);
  await openTab('Me');
  await pressButton(/^Admin/);
  await pressButton(/^E-mail delivery/);
}

test('a sent test e-mail appears in the list', async () => {
  await openMailDelivery();

  await pressButton('Send test e-mail');

  expect(await screen.findByText(/^Test e-mail · /)).toBeOnTheScreen();
});

test('a failed test e-mail shows its cause', async () => {
  await openMailDelivery([], '535 Authentication failed');

  await pressButton('Send test e-mail');

  expect(await screen.findByText(/^Not sent\. .*535 Authentication failed/)).toBeOnTheScreen();
});

test('Failures lists only the deliveries that failed', async () => {
  await openMailDelivery([
    buildMailDelivery({ id: 'sent', userName: 'Wang Fang' }),
    buildMailDelivery({ id: 'retrying', status: 'retrying', error: 'Connection refused' }),
  ]);
  await screen.findByText('Wang Fang');

  await user.press(screen.getByRole('tab', { name: 'Failures' }));

  expect(await screen.findByText('Cause: Connection refused')).toBeOnTheScreen();
  expect(screen.queryByText('Wang Fang')).not.toBeOnTheScreen();
});
