import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { useDeviceLanguage } from './i18n';
import { ToastHost } from './src/components/ToastHost';
import { FONTS } from './src/constants/fonts';
import { ServicesContext } from './src/context/ServicesContext';
import { openUpgrade } from './src/navigation/navigationRef';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/Crash/ErrorBoundary';
import { createRuntime } from './src/services/runtime';

SplashScreen.preventAutoHideAsync();

/** @param {{ services: import('./src/context/ServicesContext').Services }} props */
export function App({ services }) {
  const [runtime] = useState(() => createRuntime(services, { onPlanRequired: openUpgrade }));
  useEffect(() => runtime.start(), [runtime]);
  useDeviceLanguage();
  const [fontsLoaded, fontError] = useFonts(FONTS);

  return (
    <ErrorBoundary crashReporter={services.crashReporter} onRestart={runtime.resetAfterCrash}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={runtime.services}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                {(fontsLoaded || fontError) && <RootNavigator onReady={SplashScreen.hide} />}
                <ToastHost />
              </QueryClientProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
}
