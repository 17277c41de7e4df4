import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { SIGN_IN_CODE } from '../../../../dev/inMemoryServer/routes/core';
import { pressButton, renderApp, user } from '../../../../dev/testing/renderApp';

async function requestCode() {
  await user.paste(screen.getByLabelText('E-mail or phone'), 'operator@example.com');
  await pressButton('Send code');
}

test('a correct code opens Sites and stores the token', async () => {
  const server = new InMemoryServer();
  const { adapters } = await renderApp(server, { isSignedIn: false });
  await requestCode();

  fireEvent.changeText(await screen.findByLabelText('Code'), SIGN_IN_CODE);

  expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBe(server.token);
});

test('a code pasted with spaces and full-width digits is accepted', async () => {
  await renderApp(new InMemoryServer(), { isSignedIn: false });
  await requestCode();

  fireEvent.changeText(await screen.findByLabelText('Code'), ' １２３ 456 ');

  expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
});

test("a wrong code shows the server's message with Retry", async () => {
  await renderApp(new InMemoryServer(), { isSignedIn: false });
  await requestCode();

  fireEvent.changeText(await screen.findByLabelText('Code'), '000000');

  expect(await screen.findByRole('button', { name: /That code is wrong/ })).toHaveTextContent(/Retry/);
});

test('Retry sends the code request again after a network failure', async () => {
  const server = new InMemoryServer();
  server.failOnce('post', '/auth/code', new TypeError('Network request failed'));
  await renderApp(server, { isSignedIn: false });
  await requestCode();

  await pressButton(/Retry/);

  expect(await screen.findByRole('heading', { name: 'Enter your code' })).toBeOnTheScreen();
});

test('a 401 returns to sign-in and removes the token', async () => {
  const server = new InMemoryServer();
  server.failOnce('get', '/sites', new Refusal(401, 'unauthenticated', 'Sign in to continue.'));

  const { adapters } = await renderApp(server);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

test('a release build refuses an HTTP server address', async () => {
  await renderApp(new InMemoryServer(), { isSignedIn: false });
  await pressButton('Server');

  await user.paste(await screen.findByLabelText('Server address'), 'http://water.example.com');
  await pressButton('Save');

  expect(await screen.findByText(/Enter an HTTPS address/)).toBeOnTheScreen();
});

test("Android's back button returns from the code to the identifier", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp(new InMemoryServer(), { isSignedIn: false });
  await requestCode();
  await screen.findByLabelText('Code');
  const [, pressBack] = addEventListener.mock.lastCall;

  await act(async () => pressBack());

  expect(screen.getByLabelText('E-mail or phone')).toHaveDisplayValue('operator@example.com');
});
