// Every count uses the UTC calendar. Each function takes a Date, an ISO string or milliseconds.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const floorTo = (unitMs) => (moment) => new Date(Math.floor(new Date(moment) / unitMs) * unitMs);

export const startOfUtcMinute = floorTo(MINUTE_MS);
export const startOfUtcHour = floorTo(HOUR_MS);
export const startOfUtcDay = floorTo(DAY_MS);

/** The start of the month that holds `moment`, or of the one `monthsLater` from it. */
export function startOfUtcMonth(moment, monthsLater = 0) {
  const date = new Date(moment);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater));
}

export const addMs = (moment, ms) => new Date(new Date(moment).getTime() + ms);

/**
 * The hour, day or month that holds `moment`.
 * @param {'hour' | 'day' | 'month'} unit
 * @returns {{ since: Date, until: Date }} `since` is included and `until` is not
 */
export function utcSpan(unit, moment) {
  if (unit === 'month') return { since: startOfUtcMonth(moment), until: startOfUtcMonth(moment, 1) };
  const unitMs = unit === 'hour' ? HOUR_MS : DAY_MS;
  const since = floorTo(unitMs)(moment);
  return { since, until: addMs(since, unitMs) };
}
