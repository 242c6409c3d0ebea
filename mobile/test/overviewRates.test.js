import { assert, constantFrom, integer, oneof, property, tuple } from 'fast-check';
import { breaksRule, changeOf, rateOf, warningsOf } from '../src/features/Overview/rates';

const counts = (status, count, total) => ({ bounced: 0, complained: 0, [status]: count, total });
const written = ({ sign, ratio, digits }) => `${sign}${(ratio * 100).toFixed(digits)}%`;

test.each([
  ['bounced', 12, 200, '6.0%', true],
  ['bounced', 8, 200, '4.0%', false],
  ['bounced', 101, 2500, '4.04%', true],
  ['bounced', 99, 2500, '3.96%', false],
  ['bounced', 40_001, 1_000_000, '>4.0%', true],
  ['bounced', 3, 50, '6.0%', true],
  ['bounced', 49, 49, '100.0%', false],
  ['bounced', 1, 1_000_000, '<0.01%', false],
  ['complained', 1, 1000, '0.10%', false],
  ['complained', 1, 990, '0.101%', true],
  ['complained', 1, 999, '>0.10%', true],
  ['complained', 1, 3, '33.33%', true],
  ['delivered', 9996, 10_000, '99.96%', false],
  ['delivered', 999_999, 1_000_000, '>99.99%', false],
])('%s: %d of %d reads %s, and warns: %s', (status, count, total, text, warns) => {
  expect(written(rateOf(counts(status, count, total), status))).toBe(text);
  expect(breaksRule(counts(status, count, total), status)).toBe(warns);
});

test('a total of 0 has no rate and no warning', () => {
  const nothing = counts('bounced', 0, 0);
  expect(rateOf(nothing, 'bounced')).toBeNull();
  expect(warningsOf({ today: nothing, month: nothing })).toEqual([]);
});

test('near its limit, the rule is exact and the shown rate is on the same side', () => {
  const cases = tuple(
    constantFrom(['bounced', 25], ['complained', 1000]),
    oneof(integer({ min: 3, max: 300 }), integer({ min: 3, max: 4_000_000 })),
    integer({ min: -20, max: 20 }),
  );
  const isOnSameSide = ([[status, oneIn], count, extraSends]) => {
    const stats = counts(status, count, count * oneIn + extraSends);
    const { ratio, sign } = rateOf(stats, status);
    expect(breaksRule(stats, status)).toBe(extraSends < 0);
    expect(ratio > 1 / oneIn || sign === '>').toBe(extraSends < 0);
  };
  assert(property(cases, isOnSameSide), { seed: 3, numRuns: 2000 });
});

test('a warning is about today where it can be, and mentions a month that adds to it', () => {
  const [calm, today, month] = [
    counts('bounced', 0, 60),
    counts('bounced', 6, 60),
    counts('bounced', 12, 200),
  ];
  const status = 'bounced';
  expect(warningsOf({ today, month })).toEqual([{ status, stats: today, wider: month }]);
  expect(warningsOf({ today, month: today })).toEqual([{ status, stats: today }]);
  expect(warningsOf({ today: calm, month })).toEqual([{ status, stats: month }]);
  expect(warningsOf({ today: { ...today, complained: 1 } })).toMatchObject([
    { status },
    { status: 'complained' },
  ]);
});

test.each([
  [112, 100, 12],
  [75, 100, -25],
  [999, 1000, 0],
  [1, 1000, -99],
  [0, 1000, -100],
  [5, 0, null],
  [0, 0, null],
])('%d after %d is a change of %p', (current, previous, change) => {
  expect(changeOf({ current, previous })).toBe(change);
});
