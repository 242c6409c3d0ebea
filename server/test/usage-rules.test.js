import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, utcSpan } from '@postlark/contract';
import fc from 'fast-check';
import { quotaNotices } from '../src/usage/quota-notices.js';
import { rollupRanges } from '../src/usage/rollup-ranges.js';
import { comparedPeriods, paceHours } from '../src/usage/usage-periods.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const moment = fc.date({ min: new Date('2027-01-01Z'), max: new Date('2029-03-02Z'), noInvalidDate: true });
const wholeHour = moment.map((date) => utcSpan('hour', date).since);

test('rollup ranges tile a period exactly, each on its unit’s edges', () => {
  fc.assert(
    fc.property(wholeHour, fc.nat(20_000), (since, hours) => {
      const until = new Date(since.getTime() + hours * HOUR_MS);
      const ranges = rollupRanges({ since, until });
      assert.deepEqual(
        [since, ...ranges.map((range) => range.until)],
        [...ranges.map((range) => range.since), until],
      );
      for (const { unit, ...bounds } of ranges) {
        for (const bound of Object.values(bounds)) assert.deepEqual(utcSpan(unit, bound).since, bound);
      }
      assert.ok(ranges.length <= 5);
    }),
  );
});

test('both sides of a comparison have the same completed hours, and never overlap', () => {
  fc.assert(
    fc.property(moment, fc.constantFrom('day', 'month'), (now, unit) => {
      const [current, previous] = comparedPeriods(unit, now);
      assert.equal(current.until - current.since, previous.until - previous.since);
      assert.ok(current.until <= now && current.until % HOUR_MS === 0 && previous.until <= current.since);
    }),
  );
});

test('late March is compared with February over February’s length', () => {
  const ends = comparedPeriods('month', new Date('2028-03-31T10:30Z')).map(({ until }) =>
    until.toISOString(),
  );
  assert.deepEqual(ends, ['2028-03-30T00:00:00.000Z', '2028-03-01T00:00:00.000Z']);
});

test('the pace needs a day of history, and looks back at most a week', () => {
  const now = new Date('2027-01-20T10:30Z');
  const firstSends = ['2027-01-19T10:31Z', '2027-01-19T10:30Z', '2026-06-01T00:00Z'];
  assert.deepEqual(
    firstSends.map((first) => paceHours(new Date(first), now)),
    [null, 24, 168],
  );
});

test('however a quota is used up, its owner is warned once at 80% and once at 100%', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1 }), (steps) => {
      const quota = { limit: steps.reduce((sum, step) => sum + step), used: 0, resetsAt: new Date(0) };
      const marks = steps.flatMap((step) => {
        const notices = quotaNotices(quota, step);
        quota.used += step;
        return notices.map(({ subject }) => subject.match(/\d+%/)[0]);
      });
      assert.deepEqual(marks, ['80%', '100%']);
    }),
  );
});
