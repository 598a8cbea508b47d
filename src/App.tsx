import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { AppDependencies } from './AppDependencies';
import { StorageToast } from './components/StorageToast';
import { DependenciesContext } from './hooks/useDependencies';
import { DeviceLocationProvider } from './hooks/useDeviceLocation';
import { useStartupState } from './hooks/useStartupState';
import { createI18n } from './i18n/createI18n';
import { useLanguage } from './i18n/useLanguage';
import { RootNavigator } from './navigation/RootNavigator';

// The splash stays until Home can show its cached connections in the first frame.
void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const startupState = useStartupState(dependencies);
  if (startupState === null) return null;
  return (
    <DependenciesContext value={dependencies}>
      <StoreProvider store={startupState.store}>
        <QueryClientProvider client={startupState.queryClient}>
          <I18nextProvider i18n={i18n}>
            <DeviceLocationProvider initialState={startupState.locationState}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <StatusBar style="auto" />
                  <RootNavigator onReady={SplashScreen.hide} />
                  <StorageToast />
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </DeviceLocationProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </DependenciesContext>
  );
}
