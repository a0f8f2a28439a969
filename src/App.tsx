import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { AppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import type { Services } from '@/lib/device/services';
import { RootStack } from '@/navigation/RootStack';
import { StartupErrorScreen } from '@/screens/startupError/StartupErrorScreen';
import type { AppStores } from '@/stores/appStores';
import { paperTheme } from '@/theme/theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const { startup, retryStartup } = useStartup(services);

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  return (
    <SafeAreaProvider>
      <PaperProvider theme={paperTheme}>
        <StatusBar style="light" />
        {startup.status === 'ready' && <ReadyApp services={services} stores={startup.stores} />}
        {startup.status === 'failed' && (
          <LanguageProvider setting="system">
            <StartupErrorScreen problem={startup.problem} onRetry={retryStartup} />
          </LanguageProvider>
        )}
      </PaperProvider>
    </SafeAreaProvider>
  );
}

function ReadyApp({ services, stores }: { services: Services; stores: AppStores }): ReactElement {
  const context = useMemo(() => ({ services, stores }), [services, stores]);
  const language = useStore(stores.settings, ({ settings }) => settings.language);

  useEffect(
    () => services.networkMonitor.subscribe((isOnline) => stores.network.setState({ isOnline })),
    [services, stores],
  );

  return (
    <AppContext value={context}>
      <LanguageProvider setting={language}>
        <ErrorBoundary>
          <RootStack />
        </ErrorBoundary>
      </LanguageProvider>
    </AppContext>
  );
}
