import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildUser } from '../../../../dev/inMemoryServer/records';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { advanceTime, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

async function renderMe(options = {}) {
  const server = new InMemoryServer();
  const app = await renderApp(server, options);
  await openTab('Me');
  return { ...app, server };
}

async function selectChinese() {
  await pressButton('Language');
  fireEvent(screen.getAllByLabelText('Language').at(-1), 'valueChange', 'zh');
  await advanceTime(100);
}

async function switchNotificationsOff() {
  fireEvent(screen.getByRole('switch', { name: 'Notifications' }), 'valueChange', false);
  await advanceTime(100);
}

test('a language change is saved to the account', async () => {
  const { server } = await renderMe();

  await selectChinese();

  expect(server.user.language).toBe('zh');
});

test('a language chosen offline is saved after the reconnect', async () => {
  const { controls, server } = await renderMe();
  await act(async () => controls.network.setConnected(false));
  await selectChinese();

  await act(async () => controls.network.setConnected(true));
  await advanceTime(5_000);

  expect(server.user.language).toBe('zh');
});

test("the phone's language replaces the account's", async () => {
  const server = new InMemoryServer({ user: buildUser({ language: 'zh' }) });

  await renderApp(server, { languageTag: 'en' });
  await advanceTime(100);

  expect(server.user.language).toBe('en');
});

test('the notification switch is saved to the account', async () => {
  const { server } = await renderMe();

  await switchNotificationsOff();

  expect(server.user.notificationsEnabled).toBe(false);
  expect(screen.getByRole('switch', { name: 'Notifications' })).not.toBeChecked();
});

test('a failed save restores the switch and shows the reason', async () => {
  const { server } = await renderMe();
  server.failOnce('patch', '/me', new Refusal(500, 'internal_error', 'The server hit a problem.'));

  await switchNotificationsOff();

  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  expect(screen.getByText('The server hit a problem.')).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const { controls } = await renderMe({
    prepare: phone => (phone.controls.notifications.localNotifications.isPermissionGranted = false),
  });

  await pressButton(/Open settings/);

  expect(controls.notifications.localNotifications.hasOpenedSettings).toBe(true);
});

test.each([
  [/Call support/, 'tel:05725550100'],
  [/E-mail support/, 'mailto:support@example.com'],
])('%s opens %s', async (label, expectedUrl) => {
  Linking.openURL.mockResolvedValueOnce(true);
  await renderMe();

  await pressButton(label);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('an operator has no Admin row', async () => {
  await renderMe();

  expect(screen.queryByText('Admin')).toBeNull();
});

test('sign-out waits for the confirmation', async () => {
  const { adapters, server } = await renderMe();
  await pressButton(/Sign out/);
  expect(await adapters.tokenStorage.getToken()).toBe(server.token);

  await pressButton('Yes, sign out');

  expect(await screen.findByLabelText('E-mail or phone')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});
