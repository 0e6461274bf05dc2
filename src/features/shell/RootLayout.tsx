import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/src/components/overlays/Toast';
import { FONT_SOURCES } from '@/src/core/theme/fontSources';
import { useServices } from '@/src/services/Services';
import { loadPreferences } from '@/src/stores/preferences';
import { startSession, useSession } from '@/src/stores/session';

import { AppThemeProvider } from './AppThemeProvider';
import { RootNavigator } from './RootNavigator';
import { StorageErrorScreen } from './StorageErrorScreen';

void SplashScreen.preventAutoHideAsync();

/** Returns a query client that is emptied whenever the account changes. */
function useAccountQueryClient(): QueryClient {
  // A failed request shows its retry button at once instead of being repeated unseen.
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry: false } } }),
  );
  useEffect(
    () =>
      useSession.subscribe(({ userId }, previous) => {
        if (userId !== previous.userId) queryClient.clear();
      }),
    [queryClient],
  );
  return queryClient;
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const queryClient = useAccountQueryClient();
  const status = useSession((session) => session.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isStarted, setIsStarted] = useState(false);
  const isReady = isStarted && status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([loadPreferences(services.keyValueStorage), startSession(services)]).then(() =>
      setIsStarted(true),
    );
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            {status === 'storageError' ? <StorageErrorScreen /> : <RootNavigator />}
            <ToastHost />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
