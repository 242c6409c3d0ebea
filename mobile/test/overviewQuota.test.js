import { DAY_MS, HOUR_MS, utcSpan } from '@postlark/contract';
import { assert, integer, property, record } from 'fast-check';
import { forecastOf, quotaOf } from '../src/features/Overview/quota';

const usage = (fields) => ({
  monthlyQuota: 10_000,
  quotaUsed: 8500,
  fetchedAt: '2027-01-20T12:00:00.000Z',
  resetsAt: '2027-02-01T00:00:00.000Z',
  pace: { sent: 1680, hours: 168 },
  ...fields,
});

test.each([
  [0, 0, 'normal', 10_000],
  [7949, 79, 'normal', 2051],
  [7950, 80, 'high', 2050],
  [8500, 85, 'high', 1500],
  [9949, 99, 'high', 51],
  [9960, 100, 'full', 40],
  [10_000, 100, 'full', 0],
  [25_000, 100, 'full', 0],
])('%d of 10,000 is %d%%, %s, with %d left', (quotaUsed, percent, level, left) => {
  expect(quotaOf(usage({ quotaUsed }))).toMatchObject({ percent, level, left });
});

test('a quota of 0 is used up, and no quota is unlimited', () => {
  expect(quotaOf(usage({ monthlyQuota: 0, quotaUsed: 0 }))).toMatchObject({ percent: 100, left: 0 });
  expect(quotaOf(usage({ monthlyQuota: null, resetsAt: null }))).toBeNull();
});

test.each([
  [8500, { runsOutOn: new Date('2027-01-26') }],
  [9960, { runsOutOn: new Date('2027-01-20') }],
  [7241, { runsOutOn: new Date('2027-01-31') }],
  [7240, { usedByReset: 10_000 }],
  [3000, { usedByReset: 5800 }],
])('at ten an hour, %d used leads to %j', (quotaUsed, forecast) => {
  expect(forecastOf(usage({ quotaUsed }))).toEqual(forecast);
});

test.each([
  ['under a day of history', { pace: null }],
  ['a week with no sends', { pace: { sent: 0, hours: 168 } }],
  ['a quota that is used up', { quotaUsed: 10_000 }],
  ['no quota', { monthlyQuota: null, resetsAt: null }],
  ['the free allowance', { monthlyQuota: 10, quotaUsed: 3, resetsAt: null }],
])('there is no forecast with %s', (_, fields) => {
  expect(forecastOf(usage(fields))).toBeNull();
});

test('a forecast agrees with sending on at the same pace', () => {
  const cases = record({
    now: integer({ min: Date.parse('2027-12-01'), max: Date.parse('2028-03-02') }),
    used: integer({ min: 0, max: 20_000 }),
    left: integer({ min: 1, max: 20_000 }),
    pace: record({ sent: integer({ min: 1, max: 10_000 }), hours: integer({ min: 24, max: 168 }) }),
  });
  const agrees = ({ now, used, left, pace }) => {
    const reset = utcSpan('month', now).until;
    const sentBy = (moment) => ((moment - now) * pace.sent) / (pace.hours * HOUR_MS);
    const times = { fetchedAt: new Date(now).toISOString(), resetsAt: reset.toISOString() };
    const { runsOutOn, usedByReset } = forecastOf({
      ...times,
      pace,
      quotaUsed: used,
      monthlyQuota: used + left,
    });

    if (sentBy(reset) > left) {
      expect(sentBy(runsOutOn)).toBeLessThanOrEqual(left);
      expect(sentBy(runsOutOn.getTime() + DAY_MS)).toBeGreaterThan(left);
    } else {
      const exact = used + sentBy(reset);
      expect(Math.abs(usedByReset - exact)).toBeLessThanOrEqual(exact * 0.05 + 0.5);
      expect(usedByReset).toBeGreaterThanOrEqual(used);
      expect(usedByReset).toBeLessThanOrEqual(used + left);
    }
  };
  assert(property(cases, agrees), { seed: 3, numRuns: 1000 });
});
