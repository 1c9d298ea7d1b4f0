import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createCrashReporter } from '../../app/services/crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = { isCrashlyticsCollectionEnabled: true };
const enablePromiseRejectionTracker = jest.fn();
const error = new Error('GET /devices failed with status 500');

function throwNativeError() {
  throw new Error('Native module not found');
}

beforeEach(() => {
  Constants.expoConfig.extra.hasFirebase = { android: true, ios: true };
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  enablePromiseRejectionTracker.mockReset();
  getCrashlytics.mockReset().mockReturnValue(crashlytics);
  recordError.mockReset();
});

test('starts Crashlytics before the first report, which installs its global error handler', () => {
  createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
});

test('records an error as non-fatal', () => {
  createCrashReporter().recordError(error);
  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

test('records an unhandled promise rejection', () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, error);
  expect(recordError).toHaveBeenCalledWith(crashlytics, error);
});

test("keeps React Native's rejection tracker while collection is disabled", () => {
  getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });
  createCrashReporter();
  expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
});

test('drops reports when only the other platform has a Firebase file', () => {
  Constants.expoConfig.extra.hasFirebase[Platform.OS] = false;
  createCrashReporter().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

test('drops reports when Crashlytics fails to start', () => {
  getCrashlytics.mockImplementation(throwNativeError);
  createCrashReporter().recordError(error);
  expect(recordError).not.toHaveBeenCalled();
});

test('does not throw when Crashlytics fails to record', () => {
  recordError.mockImplementation(throwNativeError);
  expect(() => createCrashReporter().recordError(error)).not.toThrow();
  expect(recordError).toHaveBeenCalledTimes(1);
});
