import Constants from 'expo-constants';

import { redactError } from '../../utils/crashReports/redactError';
import type { CrashReporter } from '../integrationServices';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker?(options: {
      allRejections: boolean;
      onUnhandled(id: number, rejection: unknown): void;
    }): void;
  };
}

/** A build without Firebase files has no native module, and importing the package would throw. */
function loadCrashlytics(): Crashlytics | undefined {
  if (!Constants.expoConfig?.extra?.hasFirebaseConfig) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics') as Crashlytics;
}

function recordError(error: unknown): void {
  const crashlytics = loadCrashlytics();
  crashlytics?.recordError(crashlytics.getCrashlytics(), redactError(error));
}

export const crashReporter: CrashReporter = {
  recordError,
  start() {
    const crashlytics = loadCrashlytics();
    if (!crashlytics) return () => {};

    // This installs Crashlytics' global handler, which would send each error's message.
    crashlytics.getCrashlytics();
    const reportToCrashlytics = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportToCrashlytics(redactError(error), isFatal),
    );
    // Crashlytics tracks the rejections of a Promise polyfill only, which Hermes does not use.
    (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, rejection) => recordError(rejection),
    });
    return () => ErrorUtils.setGlobalHandler(reportToCrashlytics);
  },
};
