import { secret } from '../../dev/mobile/fakeRecords';
import { scrubError } from '../src/services/Crash/scrubError';

/** Starts the real reporter and the real Crashlytics library, on stand-ins for their native modules. */
function launch({ hasFirebaseApp }) {
  jest.resetModules();
  const toCrashlytics = jest.fn();
  const toReactNative = jest.fn();
  const firebaseApp = { appConfig: { name: '[DEFAULT]' }, options: {} };
  Object.assign(require('react-native').NativeModules, {
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: hasFirebaseApp ? [firebaseApp] : [],
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: hasFirebaseApp
      ? {
          isCrashlyticsCollectionEnabled: true,
          isErrorGenerationOnJSCrashEnabled: true,
          isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
          setAttribute() {},
          logPromise: toCrashlytics,
          recordErrorPromise: toCrashlytics,
        }
      : null,
  });
  const trackRejections = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  ErrorUtils.setGlobalHandler(toReactNative);

  const { crashReporter } = require('../src/services/Device/crashReporter');
  crashReporter.recordUncaught(scrubError);
  return { crashReporter, toCrashlytics, toReactNative, trackRejections };
}

const scrubbed = expect.objectContaining({ message: 'Bad key [removed]' });

test.each([
  ['an error', new Error(`Bad key ${secret}`)],
  ['a string', `Bad key ${secret}`],
])('%s that nothing catches is scrubbed for Crashlytics and for the native crash', async (_kind, thrown) => {
  const { toCrashlytics, toReactNative } = launch({ hasFirebaseApp: true });
  await ErrorUtils.getGlobalHandler()(thrown, true);
  expect(toCrashlytics.mock.calls).toEqual([[scrubbed]]);
  expect(toReactNative.mock.calls).toEqual([[scrubbed, true]]);
  expect(JSON.stringify(toCrashlytics.mock.calls) + toReactNative.mock.lastCall[0].stack).not.toContain(
    secret,
  );
});

test('an unhandled rejection is reported scrubbed', async () => {
  const { toCrashlytics, trackRejections } = launch({ hasFirebaseApp: true });
  const report = new Promise((resolve) => toCrashlytics.mockImplementation(resolve));
  trackRejections.mock.lastCall[0].onUnhandled(1, new Error(`Bad key ${secret}`));
  expect(await report).toEqual(scrubbed);
});

test('a build without the Google services files starts, and leaves errors to React Native', () => {
  const { crashReporter, toReactNative } = launch({ hasFirebaseApp: false });
  expect(() => crashReporter.record(new Error('Failed'))).not.toThrow();
  expect(ErrorUtils.getGlobalHandler()).toBe(toReactNative);
});
