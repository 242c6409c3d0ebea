import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { secret } from '../../dev/mobile/fakeRecords';
import { press } from './support/press';
import { renderApp } from './support/renderApp';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

const backListeners = new Set();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

async function createKey(overrides) {
  const services = renderApp(overrides);
  await press('tab', 'Keys');
  await press('button', 'New key');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'ci-deploy');
  await press('button', 'Create key');
  await screen.findByText('Your new key');
  return services;
}

/** Android asks the newest listener first, and closes the app if none takes the press. */
async function expectBackButtonToAsk() {
  act(() => expect([...backListeners].reverse().some((listener) => listener())).toBe(true));
  await press('button', 'Not yet');
  expect(screen.getByText(secret)).toBeOnTheScreen();
}

test('Android’s Back asks before it drops the secret', async () => {
  await createKey();
  await expectBackButtonToAsk();
});

test('Android’s Back still asks once a 401 has left no screen to go back to', async () => {
  const { api } = await createKey();
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  api.failWith(401);
  await act(() => client.query({ queryKey: ['late'], queryFn: api.getAccount }).catch(() => {}));
  await screen.findByText(/^Your session has ended, but/);
  await expectBackButtonToAsk();
});

test('a screen guard that fails hides the secret until the user asks for it', async () => {
  await createKey({
    screenGuard: { raise: () => Promise.reject(new Error('No window')), lower: async () => {} },
  });
  await screen.findByText(/^Screenshots could not be blocked/);
  expect(screen.queryByText(secret)).toBeNull();
  await press('button', 'Show it anyway');
  expect(screen.getByText(secret)).toBeOnTheScreen();
});
