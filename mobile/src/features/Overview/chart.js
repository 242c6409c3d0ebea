import { endOf, periodAround } from '../Calendar/periods';

/** @typedef {import('../Calendar/periods').Period} Period */

const UNITS = { today: { whole: 'day', bar: 'hour' }, month: { whole: 'month', bar: 'day' } };

/** The day or month that the stats were counted in. For saved ones, that may no longer be the present one. */
export const periodOfStats = ({ period, series }) => periodAround(UNITS[period].whole, series[0].start);

/**
 * A bar for each hour or day so far, and a slot for every one in the period, past or to come.
 * @typedef {{ period: Period, total: number, bounced: number }} Figures
 * @returns {{ whole: Figures, bars: Figures[], slots: Period[] }}
 */
export function chartOf(stats) {
  const figures = (period, { total = 0, bounced = 0 } = {}) => ({ period, total, bounced });
  const whole = periodOfStats(stats);
  const unit = UNITS[stats.period].bar;
  const slots = [periodAround(unit, whole.start)];
  while (endOf(slots.at(-1)) < endOf(whole)) slots.push(periodAround(unit, endOf(slots.at(-1))));

  const counted = new Map(stats.series.map((counts) => [Date.parse(counts.start), counts]));
  const latest = Math.max(...counted.keys());
  const bars = slots
    .filter(({ start }) => Date.parse(start) <= latest)
    .map((period) => figures(period, counted.get(Date.parse(period.start))));
  return { whole: figures(whole, stats), bars, slots };
}
