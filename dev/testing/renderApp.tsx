import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createMemoryStorage } from '../fakes/storage';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';

/** Moves the fake clock, and renders what its timers cause. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export const user = userEvent.setup({ advanceTimers: advanceTime });

/** Renders the whole app against `server`. Pass an earlier `storage` to simulate a restart. */
export async function renderApp(
  server: InMemoryServer,
  { isSignedIn = true, languageTag = 'en', storage = createMemoryStorage() } = {},
) {
  const { adapters, controls } = createFakeAdapters({ fetch: server.fetch, languageTag, storage });
  if (isSignedIn) {
    await adapters.tokenStorage.setToken(server.token);
    await storage.setItem('user', JSON.stringify(server.user));
  }
  const App = createApp(adapters, { defaultServerUrl: 'https://weirline.test', allowsHttp: false });
  render(<App />);
  await screen.findAllByRole('heading');
  return { adapters, controls, storage };
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(label: string) {
  await pressButton(new RegExp(`^${label}(, \\d+)?$`));
}
