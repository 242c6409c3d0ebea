import { addMs, DAY_MS, HOUR_MS, startOfUtcHour, utcSpan } from '@postlark/contract';

/**
 * The completed hours of this day or month, and as many from the start of the one before. Once a
 * month has outrun a shorter one, both sides stop at the shorter one's length.
 */
export function comparedPeriods(unit, now) {
  const { since } = utcSpan(unit, now);
  const before = utcSpan(unit, addMs(since, -1));
  const lengthMs = Math.min(startOfUtcHour(now) - since, before.until - before.since);
  return [since, before.since].map((start) => ({ since: start, until: addMs(start, lengthMs) }));
}

/** The last seven days' completed hours. */
export function pacePeriod(now) {
  const until = startOfUtcHour(now);
  return { since: addMs(until, -7 * DAY_MS), until };
}

/** How many of the pace period's hours the account has been sending for, or null with under a day of history. */
export function paceHours(firstSentAt, now) {
  if (!firstSentAt || now - firstSentAt < DAY_MS) return null;
  const { since, until } = pacePeriod(now);
  return (until - Math.max(since, startOfUtcHour(firstSentAt))) / HOUR_MS;
}
