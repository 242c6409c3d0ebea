import { DAY_MS, HOUR_MS, MINUTE_MS } from '@postlark/contract';
import { createFormat } from '../src/utils/format';

const english = createFormat('en-GB');
const french = createFormat('fr-FR');
const NOW = new Date(2027, 0, 20, 12).getTime();

test('numbers, percentages and dates follow the locale', () => {
  expect([english.number(8500), english.percent(0.06, 1)]).toEqual(['8,500', '6.0%']);
  expect(`${french.number(8500)} ${french.percent(0.06, 1)}`).toMatch(/^8\s500 6,0\s%$/);
  expect(french.day('2027-01-26T00:00:00Z', { timeZone: 'UTC' })).toBe('26 janv.');
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, '1 day ago'],
  [6 * DAY_MS, '6 days ago'],
  [7 * DAY_MS, '13 Jan 2027'],
])('an age of %d ms reads "%s"', (age, text) => {
  expect(english.relative(new Date(NOW - age).toISOString(), NOW)).toBe(text);
});
