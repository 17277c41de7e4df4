import { focusManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { createApp } from '../../src/App';
import type { RealtimeEvent } from '../../src/data/realtime/events';
import type { KeyValueStorage, PlatformAdapters } from '../../src/domain/platform';
import { createFakeAdapters, type FakeControls } from '../fakes/fakeAdapters';
import { createMemoryStorage } from '../fakes/storage';
import { InMemoryRealtime } from '../inMemoryServer/InMemoryRealtime';
import type { InMemoryServer } from '../inMemoryServer/InMemoryServer';

/** Moves the fake clock, and renders what its timers cause. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export const user = userEvent.setup({ advanceTimers: advanceTime });

let stopController = new AbortController();

/** Stops the services of the rendered app, as the end of its process would. */
function stopServices() {
  stopController.abort();
  stopController = new AbortController();
}

afterEach(stopServices);

interface RenderOptions {
  isSignedIn?: boolean;
  languageTag?: string;
  storage?: KeyValueStorage;
  /** Arranges the phone before the app starts. */
  prepare?: (phone: {
    adapters: PlatformAdapters;
    controls: FakeControls;
    realtime: InMemoryRealtime;
  }) => void;
}

/**
 * Renders the whole app against `server`. Pass an earlier `storage` to simulate a restart, which ends the
 * earlier app's services. `screen.unmount()` alone leaves them running, as on Android.
 */
export async function renderApp(
  server: InMemoryServer,
  { isSignedIn = true, languageTag = 'en', storage = createMemoryStorage(), prepare }: RenderOptions = {},
) {
  stopServices();
  focusManager.setFocused(true);
  const realtime = new InMemoryRealtime();
  const environment = {
    fetch: server.fetch,
    createWebSocket: realtime.createWebSocket,
    languageTag,
    storage,
  };
  const { adapters, controls } = createFakeAdapters(environment);
  if (isSignedIn) {
    await adapters.tokenStorage.setToken(server.token);
    await storage.setItem('user', JSON.stringify(server.user));
  }
  prepare?.({ adapters, controls, realtime });
  const config = { defaultServerUrl: 'https://weirline.test', allowsHttp: false };
  const App = createApp(adapters, config, stopController.signal);
  render(<App />);
  await screen.findAllByRole('heading');
  return { App, adapters, controls, realtime, storage };
}

/** Sends `event` over the WebSocket, and renders its effects. */
export async function sendEvent(realtime: InMemoryRealtime, event: RealtimeEvent) {
  await act(async () => realtime.sendEvent(event));
  await advanceTime(10);
}

export async function pressButton(name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function openTab(label: string) {
  await pressButton(new RegExp(`^${label}(, \\d+)?$`));
}
