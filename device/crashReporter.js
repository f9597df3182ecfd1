import Constants from 'expo-constants';
import { redactError } from '../libs/redactError';

function startCrashlytics() {
  // A static import would also run in builds that leave out Firebase's native modules.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics installs the handler of uncaught errors. Debug builds collect nothing.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportCrash(redactError(error), isFatal));
  }
  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}

export const crashReporter = Constants.expoConfig?.extra?.isFirebaseEnabled
  ? startCrashlytics()
  : { recordError() {} };
