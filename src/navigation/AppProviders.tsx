import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { LinkProvider } from '../contexts/LinkContext';
import { SessionProvider } from '../contexts/SessionContext';
import { ToastProvider } from '../contexts/ToastContext';
import type { DeviceServices } from '../device/DeviceServices';
import { DeviceServicesProvider } from '../device/DeviceServicesContext';
import { i18n } from '../i18n';
import { LargeTextProvider, ThemeProvider } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SystemAppearance } from './SystemAppearance';

/** What an entry point passes to the app. */
export interface AppEnvironment {
  deviceServices: DeviceServices;
  serverUrl: string;
}

export function AppProviders({
  deviceServices,
  serverUrl,
  children,
}: PropsWithChildren<AppEnvironment>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <SystemAppearance />
              <LargeTextProvider>
                <ErrorBoundary crashReporter={deviceServices.crashReporter}>
                  <DeviceServicesProvider services={deviceServices}>
                    <ToastProvider>
                      <LinkProvider>
                        <SessionProvider serverUrl={serverUrl}>{children}</SessionProvider>
                      </LinkProvider>
                    </ToastProvider>
                  </DeviceServicesProvider>
                </ErrorBoundary>
              </LargeTextProvider>
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
