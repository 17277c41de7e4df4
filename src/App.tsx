import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { applyLanguageChange } from './data/accountSync';
import { createServices, type Services, startServices } from './data/services';
import { ServicesContext } from './data/ServicesContext';
import type { AppConfig, PlatformAdapters } from './domain/platform';
import { ErrorBoundary } from './presentation/components/ErrorBoundary';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { startNotificationPresenter } from './presentation/notifications/presenter';
import { getLanguage, startPreferences, usePreferences } from './presentation/stores/preferencesStore';
import { ThemeProvider } from './presentation/theme/ThemeContext';

/** Loads the stored session, cache and preferences, and runs the services until `stopSignal` aborts. */
async function startApp(services: Services, stopSignal?: AbortSignal): Promise<void> {
  const stopFunctions = [
    await startPreferences(services.adapters),
    await startServices(services),
    startNotificationPresenter(services),
    usePreferences.subscribe(({ language }, previous) => {
      if (language !== previous.language) {
        applyLanguageChange(services);
      }
    }),
  ];
  const stopApp = (): void => stopFunctions.forEach(stop => stop());
  if (stopSignal?.aborted) {
    stopApp();
  } else {
    stopSignal?.addEventListener('abort', stopApp);
  }
}

/**
 * Returns the root component. Each entry point calls this once, with its own adapters.
 *
 * The services start at the first mount and outlive it: Android unmounts the root when it destroys the
 * activity, while a track may still be recording.
 */
export function createApp(
  adapters: PlatformAdapters,
  config: AppConfig,
  stopSignal?: AbortSignal,
): ComponentType {
  const services = createServices(adapters, config, getLanguage);
  let startPromise: Promise<void> | undefined;
  return function App(): ReactNode {
    const [isStarted, setIsStarted] = useState(false);
    useEffect(() => {
      startPromise ??= startApp(services, stopSignal);
      startPromise.then(() => setIsStarted(true));
    }, []);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ThemeProvider>
                <ErrorBoundary>{isStarted && <RootNavigator />}</ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
