import type { AppServices } from '@data/appServices';
import { NativeViewsContext, type NativeViews } from '@ui/shared/context/NativeViewsContext';
import { ServicesContext } from '@ui/shared/context/ServicesContext';
import { ToastProvider } from '@ui/shared/components/ToastProvider';
import { i18n } from '@ui/shared/i18n';
import { createThemedStyles, useTheme } from '@ui/shared/theme';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountProvider } from './AccountProvider';
import { CrashScreen } from './CrashScreen';
import { AppNavigation } from './navigation/AppNavigation';
import { PendingUrlProvider } from './navigation/PendingUrlProvider';
import { useQueryManagers } from './useQueryManagers';

interface AppProps {
  services: AppServices;
  views: NativeViews;
}

export function App({ services, views }: AppProps): ReactNode {
  const { isDark } = useTheme();
  const styles = useStyles();
  useQueryManagers(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <NativeViewsContext value={views}>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={services.errorReporter.reportError}
                >
                  <ToastProvider>
                    <PendingUrlProvider>
                      <AccountProvider>
                        <AppNavigation />
                      </AccountProvider>
                    </PendingUrlProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </NativeViewsContext>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
