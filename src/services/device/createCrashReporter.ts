import Constants from 'expo-constants';

import type { CrashReporter } from './CrashReporter';
import { redactError } from './redactError';

type CrashlyticsPackage = typeof import('@react-native-firebase/crashlytics');

/** Returns null in a build without a Firebase configuration, which does not link Firebase. */
export function createCrashReporter(): CrashReporter | null {
  if (Constants.expoConfig?.extra?.isCrashlyticsConfigured !== true) return null;

  const { getCrashlytics, recordError }: CrashlyticsPackage =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import needs the native module
    require('@react-native-firebase/crashlytics');

  // getCrashlytics() installs the global handler that uploads errors; the wrapper redacts first.
  const crashlytics = getCrashlytics();
  const uploadError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
