import { DAY_MS, HOUR_MS } from '@postlark/contract';
import { assert, constantFrom, integer, property } from 'fast-check';
import { chartOf } from '../src/features/Overview/chart';

/** Stats as the server gives them at `now`. Their start is cut from the ISO text, which knows no time zone. */
function statsAt(period, now) {
  const date = new Date(now).toISOString().slice(0, 10);
  const since = Date.parse(period === 'today' ? date : `${date.slice(0, 8)}01`);
  const stepMs = period === 'today' ? HOUR_MS : DAY_MS;
  const series = Array.from({ length: Math.floor((now - since) / stepMs) + 1 }, (_, index) => ({
    start: new Date(since + index * stepMs).toISOString(),
    total: index * 3,
    bounced: index,
  }));
  return { period, series };
}

test.each([
  ['today', '2027-03-28T23:59:59Z', 24, 24],
  ['today', '2027-01-01T00:00:00Z', 1, 24],
  ['month', '2027-02-28T12:00:00Z', 28, 28],
  ['month', '2028-02-28T12:00:00Z', 28, 29],
  ['month', '2027-12-31T23:59:59Z', 31, 31],
])('the chart of %s at %s has %d bars in %d slots', (period, now, barCount, slotCount) => {
  const { bars, slots } = chartOf(statsAt(period, Date.parse(now)));
  expect([bars.length, slots.length]).toEqual([barCount, slotCount]);
});

test('each bar has the figures of the very hour or day that it opens', () => {
  const moments = integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });
  const matchesSeries = (period, now) => {
    const stats = statsAt(period, now);
    const { whole, bars } = chartOf(stats);
    const [wholeUnit, unit] = period === 'today' ? ['day', 'hour'] : ['month', 'day'];
    expect(whole.period).toEqual({ unit: wholeUnit, start: stats.series[0].start });
    expect(bars).toEqual(
      stats.series.map(({ start, ...counts }) => ({ period: { unit, start }, ...counts })),
    );
  };
  assert(property(constantFrom('today', 'month'), moments, matchesSeries), { seed: 3, numRuns: 300 });
});
