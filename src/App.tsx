import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import {
  PlatformComponentsContext,
  type PlatformComponents,
} from './components/platform/platformComponents';
import { ErrorBoundary } from './components/primitives/ErrorBoundary';
import { PressGuardContext } from './components/primitives/pressGuardContext';
import { ThemeProvider } from './components/theme/theme';
import { bundledFonts } from './components/theme/typography';
import { TranslationProvider } from './components/translation';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { FailureScreen } from './screens/startup/FailureScreen';
import { LaunchScreen } from './screens/startup/LaunchScreen';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import { createI18n } from './state/i18n';
import type { Services } from './state/services/services';
import { StoresContext } from './state/storesContext';
import { useStartup } from './state/useStartup';
import { getSupportedLanguage } from './utils/language';
import { createPressGuard } from './utils/pressGuard';

export type AppProps = { services: Services; components: PlatformComponents };

export function App({ services, components }: AppProps): ReactElement {
  const [i18n] = useState(() => createI18n(getSupportedLanguage(services.getDeviceLanguageCode())));
  const { startup, retryStartup, recoverDatabase } = useStartup(services, i18n);
  const [pressGuard] = useState(() => createPressGuard(() => services.clock.getMonotonicMs()));
  const [areFontsLoaded, fontError] = useFonts(bundledFonts);
  // If a font fails to load, the app starts with the system font.
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  function renderContent(): ReactElement {
    if (isLoading) return <LaunchScreen />;
    if (startup.status === 'failed')
      return <FailureScreen cause={startup.cause} onRetry={retryStartup} />;
    if (startup.status === 'corrupt') {
      return (
        <RecoveryScreen
          backupFiles={services.backupFiles}
          onRecover={recoverDatabase}
          onRetry={retryStartup}
        />
      );
    }
    return (
      <ErrorBoundary
        renderFallback={(resetBoundary) => (
          <FailureScreen cause="renderFailed" onRetry={resetBoundary} />
        )}
      >
        <StoresContext value={startup.stores}>
          <PlatformComponentsContext value={components}>
            <RootNavigator />
          </PlatformComponentsContext>
        </StoresContext>
      </ErrorBoundary>
    );
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <TranslationProvider>
            <ThemeProvider>
              <PressGuardContext value={pressGuard}>{renderContent()}</PressGuardContext>
            </ThemeProvider>
          </TranslationProvider>
        </I18nextProvider>
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
