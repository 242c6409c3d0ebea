import { utcSpan } from '@postlark/contract';

/** @typedef {{ unit: 'hour' | 'day' | 'month', start: string }} Period of the UTC calendar, from an ISO time */

export const UTC = { timeZone: 'UTC' };

export const endOf = ({ unit, start }) => utcSpan(unit, start).until;

/** Such as "14:00", "27 Jan" or "Jan 2027". */
export function nameOfPeriod({ unit, start }, format) {
  if (unit === 'hour') return format.time(start, UTC);
  return unit === 'day' ? format.day(start, UTC) : format.date(start, { ...UTC, day: undefined });
}

/** @returns {{ since?: string, until?: string }} a period's bounds, as the API takes them */
export function boundsOf(period) {
  if (!period) return {};
  const { since, until } = utcSpan(period.unit, period.start);
  return { since: since.toISOString(), until: until.toISOString() };
}

export const isSamePeriod = (period, other) =>
  period?.unit === other?.unit && boundsOf(period).since === boundsOf(other).since;

export const periodAround = (unit, now) => ({ unit, start: utcSpan(unit, now).since.toISOString() });

export const isUnderWay = (period, now) => isSamePeriod(period, periodAround(period.unit, now));

/** All time, today and this month, then the chosen period if it is none of those. */
export function periodChoices(chosen, now) {
  const usual = [null, periodAround('day', now), periodAround('month', now)];
  return usual.some((period) => isSamePeriod(period, chosen)) ? usual : [...usual, chosen];
}
