import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { LayoutProvider } from '@/contexts/LayoutContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/lib/services';
import { startApp } from '@/lib/session/startApp';
import { createAppStore } from '@/lib/store';

import { AppContent } from './AppContent';
import { LanguageProvider } from './LanguageProvider';
import { ThemeProvider } from './ThemeProvider';

void preventAutoHideAsync();

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  // One store per mount: a new Android activity in a running process starts wiped and locked.
  const [store] = useState(() => createAppStore(services));
  useEffect(() => startApp(store, services), [store, services]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <LanguageProvider>
                <LayoutProvider>
                  <AppContent />
                </LayoutProvider>
              </LanguageProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
