import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/**
 * Keeps the screen out of screenshots, recordings and the app switcher.
 * @typedef {object} ScreenGuard
 * @property {() => Promise<void>} raise resolves once that holds, and rejects if it cannot
 * @property {() => Promise<void>} lower
 */

const FULL_BLUR = 1;

// On Android the one flag also blanks the app switcher, and the switcher's own calls throw.
/** @type {ScreenGuard} */
export const screenGuard = {
  async raise() {
    if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    await ScreenCapture.preventScreenCaptureAsync();
  },
  async lower() {
    if (Platform.OS === 'ios') await ScreenCapture.disableAppSwitcherProtectionAsync();
    await ScreenCapture.allowScreenCaptureAsync();
  },
};
