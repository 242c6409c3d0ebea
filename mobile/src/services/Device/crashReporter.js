/* global HermesInternal */
import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} record reports an error that is already scrubbed
 * @property {(scrub: (thrown: unknown) => Error) => void} recordUncaught from now on, reports uncaught errors
 *   and unhandled rejections as `scrub` returns them
 */

// A build made without the Google services files has no Firebase app.
const findCrashlytics = () => (getApps().length > 0 ? getCrashlytics() : null);

/** @type {CrashReporter} */
export const crashReporter = {
  record(error) {
    const crashlytics = findCrashlytics();
    if (crashlytics) recordError(crashlytics, error);
  },

  recordUncaught(scrub) {
    // Collection is off in debug builds, whose errors stay whole for the developer.
    if (!findCrashlytics()?.isCrashlyticsCollectionEnabled) return;

    // Crashlytics has just set its own handler. That passes the error on to React Native's, which throws a
    // fatal one again in native code, where it is reported once more. Wrapping it scrubs for both.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((thrown, isFatal) => report(scrub(thrown), isFatal));

    // Crashlytics tracks rejections only in a promise polyfill that Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => crashReporter.record(scrub(reason)),
    });
  },
};
