import { act, renderHook } from '@testing-library/react-native';
import { syncClock, useNow } from '../src/services/Clock/serverClock';

test('the clock takes the server’s time, and steps exactly at midnight', () => {
  jest.useFakeTimers({ now: Date.parse('2031-06-01T08:00:03Z') });
  const { result } = renderHook(() => new Date(useNow()).toISOString());

  act(() => syncClock(Date.parse('2027-01-31T23:59:58Z')));
  expect(result.current).toBe('2027-01-31T23:59:50.000Z');

  act(() => jest.advanceTimersByTime(2000));
  expect(result.current).toBe('2027-02-01T00:00:00.000Z');
});
