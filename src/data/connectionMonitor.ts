import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../domain/platform';
import type { Services } from './services';
import { selectIsOnline } from './stores/connectionStore';

const PROBE_INTERVAL_MS = 3_000;

/** Tracks the network, probes an unreachable server, and refetches when it answers again. */
export function startConnectionMonitor({
  adapters,
  api,
  connectionStore,
  queryClient,
  sessionStore,
}: Services): Unsubscribe {
  let isProbing = false;
  let isRefetchDue = false;
  let lastRefetchAt = 0;

  // Throttled, because one route that keeps failing makes the server alternate between both states.
  function refetchIfDue(): void {
    if (isRefetchDue && Date.now() - lastRefetchAt >= PROBE_INTERVAL_MS) {
      isRefetchDue = false;
      lastRefetchAt = Date.now();
      queryClient.invalidateQueries({}, { cancelRefetch: false });
    }
  }

  async function probeServer(): Promise<void> {
    const { isConnected, isServerReachable } = connectionStore.getState();
    if (isConnected && !isServerReachable && !isProbing && sessionStore.getState().user) {
      isProbing = true;
      // The API client records the outcome in connectionStore.
      await api.GET('/support').catch(() => undefined);
      isProbing = false;
    }
  }

  const probeTimer = setInterval(() => {
    probeServer();
    refetchIfDue();
  }, PROBE_INTERVAL_MS);
  const unsubscribeNetwork = adapters.connectivity.subscribe(isConnected => {
    connectionStore.setState({ isConnected });
    probeServer();
  });
  const unsubscribeStore = connectionStore.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) {
      isRefetchDue = true;
      refetchIfDue();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState =>
    focusManager.setFocused(appState === 'active'),
  );

  return () => {
    clearInterval(probeTimer);
    unsubscribeNetwork();
    unsubscribeStore();
    appStateSubscription.remove();
  };
}
