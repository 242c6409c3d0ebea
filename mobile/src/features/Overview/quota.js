import { HOUR_MS, QUOTA_WARNING_PERCENT, startOfUtcDay, TEST_ALLOWANCE } from '@postlark/contract';

function levelAt(percent) {
  if (percent === 100) return 'full';
  return percent >= QUOTA_WARNING_PERCENT ? 'high' : 'normal';
}

/**
 * @typedef {object} Quota
 * @property {number} used
 * @property {number} limit
 * @property {number} left mail is refused only when this is 0: `percent` rounds to 100 a little sooner
 * @property {number} percent
 * @property {'normal' | 'high' | 'full'} level
 * @property {boolean} isAllowance the free tests, which never reset
 */

/** @returns {Quota | null} null where sending is unlimited */
export function quotaOf({ monthlyQuota: limit, quotaUsed: used, resetsAt }) {
  if (limit === null) return null;
  const left = Math.max(0, limit - used);
  const percent = left === 0 ? 100 : Math.round((used * 100) / limit);
  return { used, limit, left, percent, level: levelAt(percent), isAllowance: resetsAt === null };
}

/**
 * Where the recent pace leads: the UTC day on which the quota runs out, or else roughly how much of it
 * will have been used when it resets.
 * @returns {{ runsOutOn: Date } | { usedByReset: number } | null} null with nothing to foresee
 */
export function forecastOf({ monthlyQuota: limit, quotaUsed: used, resetsAt, fetchedAt, pace }) {
  if (!pace?.sent || resetsAt === null || used >= limit) return null;
  const now = Date.parse(fetchedAt);
  const msPerSend = (pace.hours * HOUR_MS) / pace.sent;
  const msToReset = Date.parse(resetsAt) - now;
  const msToLimit = (limit - used) * msPerSend;
  if (msToLimit < msToReset) return { runsOutOn: startOfUtcDay(now + Math.floor(msToLimit)) };

  const roughly = Math.round(Number((used + msToReset / msPerSend).toPrecision(2)));
  return { usedByReset: Math.min(limit, Math.max(used, roughly)) };
}

/** Whether a free account has tests left, but none until the next day. */
export const isAtDailyLimit = ({ testTodayUsed, testTotalUsed }) =>
  testTodayUsed >= TEST_ALLOWANCE.perDay && testTotalUsed < TEST_ALLOWANCE.total;
