import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { deviceLock } from '../src/services/Device/deviceLock';
import { screenGuard } from '../src/services/Device/screenGuard';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

afterEach(() => jest.clearAllMocks());

test('a phone with no lock is let through unasked', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await deviceLock.unlock('Why')).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([{ success: true }, { success: false, error: 'user_cancel' }])(
  'a phone with only a code is asked, and %j decides',
  async (answer) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
    authenticateAsync.mockResolvedValue(answer);
    expect(await deviceLock.unlock('Why')).toBe(answer.success);
    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Why' });
  },
);

test.each([
  ['ios', 1],
  ['android', 0],
])('on %s the screen guard makes %i calls each way for the app switcher', async (system, calls) => {
  jest.replaceProperty(Platform, 'OS', system);
  await screenGuard.raise();
  expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(calls);
  await screenGuard.lower();
  expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(calls);
});
