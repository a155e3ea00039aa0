import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { redactError } from './redactError';

// Creating the instance installs Crashlytics as the global error handler.
const crashlytics = getCrashlytics();

// That handler forwards `error.message` unchanged, so errors are redacted before they reach it.
const handleGlobalError = ErrorUtils.getGlobalHandler();
ErrorUtils.setGlobalHandler((error, isFatal) => handleGlobalError(redactError(error), isFatal));

export function recordNonFatalError(error: unknown): void {
  recordError(crashlytics, redactError(error));
}
