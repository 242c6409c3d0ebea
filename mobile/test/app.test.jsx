import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

test.each([
  [401, 'Your session has ended. Sign in again.'],
  [403, 'Your role cannot do this'],
  [429, 'Too many requests, try again in 30 s'],
  ['timeout', 'The server took too long to answer.'],
])('a %s is explained', async (fault, message) => {
  renderApp().api.failWith(fault);
  expect(await screen.findAllByText(message)).not.toHaveLength(0);
});

test('a 5xx shows a toast whose Retry loads the screen', async () => {
  const { api } = renderApp();
  api.failWith(500);
  const retry = await screen.findByRole('button', { name: 'Retry' });
  api.recover();
  fireEvent.press(retry);
  expect(await screen.findByText(/^Sent this month/)).toBeOnTheScreen();
});
