import Constants from 'expo-constants';

import type { CrashReporter } from './DeviceServices';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Importing the package throws in a build without Firebase, so it is loaded on demand. */
function loadCrashlytics(): CrashlyticsModule | null {
  if (!Constants.expoConfig?.extra?.isCrashReportingEnabled) {
    return null;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics') as CrashlyticsModule;
}

/**
 * Only crashes are reported. The package's tracking of unhandled rejections hooks the `promise`
 * polyfill, which React Native does not install under Hermes.
 */
export const nativeCrashReporter: CrashReporter = {
  startReporting() {
    const crashlytics = loadCrashlytics();
    if (!crashlytics) {
      return;
    }
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // Creating the instance installs a global handler that reports non-fatal errors too.
    crashlytics.getCrashlytics();
    const reportingHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      const handleError = isFatal ? reportingHandler : defaultHandler;
      handleError(error, isFatal);
    });
  },
  reportCrash(error) {
    const crashlytics = loadCrashlytics();
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
};
