import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, screen } from '@testing-library/react-native';
import { createFakeClient } from '../../dev/mobile/fakeClient';
import * as records from '../../dev/mobile/fakeRecords';
import { renderApp } from './support/renderApp';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());

async function openOverview({ usage, account, now = records.usage.fetchedAt } = {}) {
  const api = {
    ...createFakeClient(),
    getUsage: async () => ({ ...records.usage, ...usage }),
    getAccount: async () => ({ ...records.account, ...account }),
    onServerTime: (listener) => listener(Date.parse(now)),
  };
  renderApp({ api });
  await screen.findByText(/^UTC day/);
  await screen.findByText('Delivered');
}

test('9,960 of 10,000 reads 100% with 40 left, and no mail is said to be refused', async () => {
  await openOverview({ usage: { quotaUsed: 9960, pace: { sent: 1680, hours: 168 } } });
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.getByText('40 left')).toBeOnTheScreen();
  expect(screen.getByText('At this pace the quota runs out today')).toBeOnTheScreen();
  expect(screen.queryByText(/refused/)).toBeNull();
});

test('with the quota used up, a member is told whom to ask', async () => {
  await openOverview({ usage: { quotaUsed: 10_000 }, account: { role: 'member', email: 'dev@example.com' } });
  expect(screen.getByText(/^All mail is being refused until/)).toBeOnTheScreen();
  expect(screen.getByText('To send more, ask ops@example.com.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});

test('last month’s counts are dated, and its used-up quota no longer refuses mail', async () => {
  await openOverview({ usage: { quotaUsed: 10_000 }, now: '2027-02-01T08:00:00Z' });
  expect(screen.getByText('Sent on Jan 20')).toBeOnTheScreen();
  expect(screen.getByText('Sent in Jan 2027')).toBeOnTheScreen();
  expect(screen.getByText(/^Was reset/)).toBeOnTheScreen();
  expect(screen.queryByText(/refused/)).toBeNull();
});

test('no quota is "Unlimited" with no bar, and nothing to compare with is no percentage', async () => {
  await openOverview({ usage: { monthlyQuota: null, resetsAt: null } });
  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Monthly quota')).toBeNull();
  expect(screen.queryByText(/yesterday|last month/)).toBeNull();
});

test('a screen reader steps through the bars', async () => {
  await openOverview();
  const plot = screen.getByRole('adjustable', { name: 'Sends by day' });
  expect(plot).toHaveAccessibilityValue({ text: 'Jan 2027, 2 sent, 1 bounced' });
  for (const [actionName, text] of [
    ['decrement', 'Jan 20 UTC, 2 sent, 1 bounced'],
    ['decrement', 'Jan 19 UTC, 0 sent, 0 bounced'],
    ['increment', 'Jan 20 UTC, 2 sent, 1 bounced'],
    ['increment', 'Jan 20 UTC, 2 sent, 1 bounced'],
  ]) {
    fireEvent(plot, 'accessibilityAction', { nativeEvent: { actionName } });
    expect(plot).toHaveAccessibilityValue({ text });
  }
});
