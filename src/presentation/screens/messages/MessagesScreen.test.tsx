import { act, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/inMemoryServer/InMemoryServer';
import { buildSite } from '../../../../dev/inMemoryServer/records';
import { buildMessage } from '../../../../dev/inMemoryServer/records/message';
import { Refusal } from '../../../../dev/inMemoryServer/refusals';
import { openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';

const site = buildSite();

async function renderMessages(...messages) {
  const server = new InMemoryServer({ messages, sites: [site] });
  const app = await renderApp(server);
  await openTab('Messages');
  return { ...app, server };
}

test('a tap opens the linked site and lowers the badge', async () => {
  await renderMessages(
    buildMessage({ title: 'New site', linkType: 'site', linkId: site.id }),
    buildMessage(),
  );

  await pressButton(/^New site, Unread/);

  expect(await screen.findByRole('heading', { name: site.name })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Messages, 1' })).toBeOnTheScreen();
});

test('a link to a deleted record says so', async () => {
  await renderMessages(buildMessage({ linkType: 'alarm', linkId: 'deleted' }));

  await pressButton(/^Storm warning/);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('an announcement without a link opens in a sheet', async () => {
  await renderMessages(buildMessage());

  await pressButton(/^Storm warning/);

  expect(await screen.findByRole('heading', { name: 'Storm warning' })).toBeOnTheScreen();
});

test('Mark all read clears the badge', async () => {
  await renderMessages(buildMessage(), buildMessage());
  await screen.findByText('2 unread');

  await pressButton('Mark all read');

  expect(await screen.findByRole('button', { name: 'Messages' })).toBeOnTheScreen();
});

test('a failed Mark all read shows the reason', async () => {
  const { server } = await renderMessages(buildMessage());
  server.failOnce(
    'post',
    '/messages/read-all',
    new Refusal(500, 'internal_error', 'The server hit a problem.'),
  );

  await pressButton('Mark all read');

  expect(await screen.findByText('The server hit a problem.')).toBeOnTheScreen();
});

test('Mark all read is disabled with the reason while offline', async () => {
  const { controls } = await renderMessages(buildMessage());

  await act(async () => controls.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
  expect(screen.getByText('Marking messages read needs a connection.')).toBeOnTheScreen();
});
