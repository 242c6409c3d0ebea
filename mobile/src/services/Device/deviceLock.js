import * as LocalAuthentication from 'expo-local-authentication';

/**
 * @typedef {object} DeviceLock
 * @property {(reason: string) => Promise<boolean>} unlock asks for the phone's face, finger or code, and
 *   says whether to go on. A phone with no lock is let through.
 */

/** @type {DeviceLock} */
export const deviceLock = {
  async unlock(reason) {
    // Unlike isEnrolledAsync, this counts a phone that has only a code.
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level === LocalAuthentication.SecurityLevel.NONE) return true;
    const { success } = await LocalAuthentication.authenticateAsync({ promptMessage: reason });
    return success;
  },
};
