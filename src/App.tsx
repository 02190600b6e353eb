import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { createApiClient } from './api/client';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { createStore } from './createStore';
import { AccountProvider } from './features/account/AccountProvider';
import { AuthNavigator } from './features/auth/AuthNavigator';
import { SessionErrorScreen } from './features/auth/screens/SessionErrorScreen';
import { restoreSession } from './features/auth/session';
import { useSessionStatus } from './features/auth/useSessionStatus';
import { RootNavigator } from './RootNavigator';
import { ServicesContext, type DeviceServices } from './services/DeviceServices';
import { useAppDispatch } from './store/hooks';
import { watchDevice } from './store/watchDevice';
import { fontAssets, useTheme } from './theme';
import { createPaperTheme } from './theme/libraryThemes';

function SessionGate() {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchDevice()), [dispatch]);

  const sessionStatus = useSessionStatus();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = sessionStatus !== 'restoring' && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (sessionStatus === 'signedOut') return <AuthNavigator />;
  if (sessionStatus === 'unreadable') {
    return (
      <SessionErrorScreen
        message="Unlock your phone and try again."
        onRetry={() => dispatch(restoreSession())}
      />
    );
  }
  return (
    <AccountProvider>
      <RootNavigator />
    </AccountProvider>
  );
}

interface AppProps {
  services: DeviceServices;
  apiUrl: string;
}

export function App({ services, apiUrl }: AppProps) {
  const [{ store, persistor }] = useState(() =>
    createStore({ services, apiClient: createApiClient(apiUrl) }),
  );
  const theme = useTheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperThemeProvider theme={createPaperTheme(theme)}>
          <StatusBar style="auto" />
          <ErrorBoundary onError={hideSplashScreen}>
            <ServicesContext value={services}>
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>
                  <SessionGate />
                </PersistGate>
              </StoreProvider>
            </ServicesContext>
          </ErrorBoundary>
        </PaperThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
