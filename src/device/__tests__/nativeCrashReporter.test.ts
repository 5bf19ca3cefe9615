import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { nativeCrashReporter } from '../nativeCrashReporter';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new Error('Test error');
const defaultHandler = jest.fn();
const reportingHandler = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra = { isCrashReportingEnabled: true };
  ErrorUtils.setGlobalHandler(defaultHandler);
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(reportingHandler));
});

it('does not use Crashlytics in a build without Firebase', () => {
  Constants.expoConfig.extra = { isCrashReportingEnabled: false };

  nativeCrashReporter.startReporting();
  nativeCrashReporter.reportCrash(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('reports a fatal error', () => {
  nativeCrashReporter.startReporting();

  ErrorUtils.getGlobalHandler()(ERROR, true);

  expect(reportingHandler).toHaveBeenCalledWith(ERROR, true);
});

it('passes a non-fatal error to the default handler only', () => {
  nativeCrashReporter.startReporting();

  ErrorUtils.getGlobalHandler()(ERROR, false);

  expect(defaultHandler).toHaveBeenCalledWith(ERROR, false);
  expect(reportingHandler).not.toHaveBeenCalled();
});

it('records a render crash', () => {
  nativeCrashReporter.reportCrash(ERROR);

  expect(recordError.mock.lastCall[1]).toBe(ERROR);
});
