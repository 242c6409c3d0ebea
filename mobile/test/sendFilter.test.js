import { signedOut } from '../src/features/Auth/sessionSlice';
import { leadingDomain } from '../src/features/Sends/leadingDomain';
import { boundsOf, periodChoices } from '../src/features/Calendar/periods';
import {
  causeChosen,
  filterReplaced,
  NO_FILTER,
  periodChosen,
  searched,
  selectSendFilter,
  statusChosen,
} from '../src/features/Sends/sendFilterSlice';
import { createStore } from '../src/store/store';

const HOUR = { unit: 'hour', start: '2027-12-31T23:00:00Z' };

test.each([
  [
    'another status drops only the cause',
    statusChosen('failed'),
    { status: 'failed', period: HOUR, search: 'jo' },
  ],
  ['a replacement keeps nothing', filterReplaced({ status: 'queued' }), { status: 'queued' }],
  ['signing out clears the filter', signedOut(), {}],
])('%s', (_title, action, expected) => {
  const store = createStore();
  const actions = [
    statusChosen('bounced'),
    causeChosen('policy'),
    periodChosen(HOUR),
    searched(' jo\n'),
    action,
  ];
  actions.forEach((step) => store.dispatch(step));
  expect(selectSendFilter(store.getState())).toEqual({ ...NO_FILTER, ...expected });
});

test('a period that was handed over is a fourth choice, unless it is one of the three', () => {
  const now = Date.parse('2027-12-31T23:59:59Z');
  expect(periodChoices({ unit: 'day', start: '2027-12-31T00:00:00Z' }, now)).toHaveLength(3);
  const until = '2028-01-01T00:00:00.000Z';
  expect(periodChoices(HOUR, now).map(boundsOf)).toEqual([
    {},
    { since: '2027-12-31T00:00:00.000Z', until },
    { since: '2027-12-01T00:00:00.000Z', until },
    { since: '2027-12-31T23:00:00.000Z', until },
  ]);
});

test('a domain leads with more than half of at least five sends, in any case', () => {
  const leaderOf = (endings) =>
    leadingDomain(endings.split(' ').map((end) => ({ to: `team@example.${end}` })));
  expect(leaderOf('org net NET com net')).toEqual({ domain: 'example.net', count: 3, total: 5 });
  expect(leaderOf('org net net com net org')).toBeNull();
  expect(leaderOf('net net net net')).toBeNull();
});
