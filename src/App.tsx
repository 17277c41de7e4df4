import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createServices, type Services, startServices } from './data/services';
import { ServicesContext } from './data/ServicesContext';
import type { AppConfig, PlatformAdapters } from './domain/platform';
import { RootNavigator } from './presentation/navigation/RootNavigator';
import { getLanguage, startPreferences } from './presentation/stores/preferencesStore';
import { ThemeProvider } from './presentation/theme/ThemeContext';

/** Returns true once the stored session and preferences are loaded. */
function useStartedServices(services: Services): boolean {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const start = (async () => [await startPreferences(services.adapters), await startServices(services)])();
    start.then(() => setIsStarted(true));
    return () => {
      start.then(stopFunctions => stopFunctions.forEach(stop => stop()));
    };
  }, [services]);
  return isStarted;
}

/** Returns the root component. Each entry point calls this once, with its own adapters. */
export function createApp(adapters: PlatformAdapters, config: AppConfig): ComponentType {
  const services = createServices(adapters, config, getLanguage);
  return function App(): ReactNode {
    const isStarted = useStartedServices(services);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={services.queryClient}>
              <ThemeProvider>{isStarted && <RootNavigator />}</ThemeProvider>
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
