import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { createCrashReporter } from './createCrashReporter';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const originalHandler = ErrorUtils.getGlobalHandler();
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig = { extra: { isCrashlyticsConfigured: true } };
  getCrashlytics.mockImplementation(() => ErrorUtils.setGlobalHandler(crashlyticsHandler));
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('a build without a Firebase configuration does not start Crashlytics', () => {
  Constants.expoConfig = { extra: { isCrashlyticsConfigured: false } };

  expect(createCrashReporter()).toBeNull();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('an unhandled error reaches Crashlytics without its message', () => {
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Score 250 EC'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('a recorded error reaches Crashlytics without its message', () => {
  createCrashReporter().recordError(new TypeError('Score 250 EC'));

  expect(recordError.mock.calls[0][1]).toEqual(new Error('TypeError'));
});
