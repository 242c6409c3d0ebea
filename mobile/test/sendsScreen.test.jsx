import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { sends } from '../../dev/mobile/fakeRecords';
import { renderApp } from './support/renderApp';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();

const ARRIVAL = { ...sends[0], id: 'ffffffff-0000-4000-8000-000000000000', to: 'sales@example.com' };

beforeEach(async () => {
  await AsyncStorage.clear();
  const { api } = renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Sends' }));
  await screen.findByText(sends[0].to);
  api.listSends = async () => ({ items: [ARRIVAL, ...sends], nextCursor: null });
});

test('pulling the list down brings what is new', async () => {
  fireEvent(screen.getByTestId('send-list').findByType(RefreshControl), 'refresh');
  expect(await screen.findByText(ARRIVAL.to)).toBeOnTheScreen();
});

test('rows stay put under a finger, even at the top', async () => {
  fireEvent(screen.getByTestId('send-list'), 'touchStart');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(await screen.findByText('1 new')).toBeOnTheScreen();
  expect(screen.queryByText(ARRIVAL.to)).toBeNull();

  fireEvent(screen.getByTestId('send-list'), 'touchEnd');
  expect(await screen.findByText(ARRIVAL.to)).toBeOnTheScreen();
});
