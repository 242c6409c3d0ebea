import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { authenticateAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { setItemAsync } from 'expo-secure-store';
import { domain, secret, sends, session } from '../../dev/mobile/fakeRecords';
// Loaded ahead, so that compiling it does not count against a test's time.
import '../App';
import { fakeFetch } from './support/fakeFetch';
import { press } from './support/press';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');
jest.mock('expo-secure-store');
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();
// React Native loads each of its components on first use, and Jest may have to compile them all.
jest.setTimeout(300_000);

function loadEntry(apiUrl) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  require('../index');
  return registerRootComponent.mock.lastCall[0];
}

const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function visit(button, text) {
  await press('button', button);
  await see(text);
  await press('button', 'Back');
}

test.each(['http://api.example.com', 'api.example.com', ''])('the address “%s” is refused', (apiUrl) => {
  expect(() => loadEntry(apiUrl)).toThrow('https://');
  expect(registerRootComponent).not.toHaveBeenCalled();
});

test('the release entry signs in and shows every screen', async () => {
  globalThis.fetch = jest.fn(fakeFetch);
  authenticateAsync.mockResolvedValue({ success: true });
  const Root = loadEntry('https://api.example.com');
  render(<Root />);

  await type('Email', session.email);
  await type('Password', 'a password');
  await press('button', 'Sign in');
  await see(/^Sent (this month|in )/);
  expect(setItemAsync.mock.lastCall[1]).toContain(session.accessToken);
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/usage',
    expect.objectContaining({
      headers: expect.arrayContaining([['Authorization', `Bearer ${session.accessToken}`]]),
    }),
  );

  await press('tab', 'Sends');
  await visit(sends[1].to, sends[1].bounceReason);

  await press('tab', 'Domains');
  await visit(domain.name, domain.records[0].value);
  await visit('Add domain', 'What happens next');

  await press('tab', 'Keys');
  await visit('production', 'API key');
  await press('button', 'New key');
  await type('Name', 'ci-deploy');
  await press('button', 'Create key');
  await see(secret);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  await press('checkbox', 'I have stored this key');
  await press('button', 'Done');

  await press('tab', 'Account');
  await visit('Upgrade', 'Buying in the app is not available');
  await press('button', 'Sign out');
  await see('Create account on the web');
});
