import { screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../dev/fakes/storage';
import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { buildSite } from '../dev/inMemoryServer/records';
import { renderApp } from '../dev/testing/renderApp';

const createServer = () => new InMemoryServer({ sites: [buildSite({ name: 'Site A' })] });

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

test.each(['preferences', 'trackRecording/header', 'uploadQueue/item'])(
  'the app starts with a corrupt value under the key %s',
  async key => {
    const storage = createMemoryStorage();
    await storage.setItem(key, '{"truncated":');

    await renderApp(createServer(), { storage });

    expect(await screen.findByText('Site A')).toBeOnTheScreen();
  },
);

test.each([
  ['a full disk', ['setItem', 'removeItem'], 'Sites'],
  ['an unreadable storage', ['getItem', 'getAllKeys', 'setItem', 'removeItem'], /Weirline|Sign in/],
])('the app starts with %s', async (_condition, failingMethods, expectedHeading) => {
  await renderApp(createServer(), {
    prepare: ({ adapters }) =>
      failingMethods.forEach(name =>
        jest.spyOn(adapters.keyValueStorage, name).mockRejectedValue(new Error('I/O error')),
      ),
  });

  expect(screen.getAllByRole('heading', { name: expectedHeading })[0]).toBeOnTheScreen();
});
