import { TEST_ALLOWANCE, utcSpan } from '@postlark/contract';
import { ApiError } from '../common/api-error.js';

/**
 * @typedef {object} Quota
 * @property {number | null} limit null is unlimited
 * @property {number} used
 * @property {Date | null} resetsAt
 */

/** @returns {Quota} a paid plan's monthly quota, or a free account's lifetime allowance */
export function quotaOf({ plan, monthlyQuota, testTotalUsed }, sentMonth, now) {
  if (plan === 'free') return { limit: monthlyQuota, used: testTotalUsed, resetsAt: null };
  return {
    limit: monthlyQuota,
    used: sentMonth,
    resetsAt: monthlyQuota === null ? null : utcSpan('month', now).until,
  };
}

/** The limits on an account's sending, each with what is left of it and the refusal past it. */
function limitsOn(account, { limit, used, resetsAt }, now) {
  if (limit === null) return [];
  if (account.plan !== 'free') {
    return [
      {
        left: limit - used,
        resetsAt,
        error: 'monthly_quota_exceeded',
        rule: `Your plan sends ${limit} emails a month`,
      },
    ];
  }
  return [
    { left: limit - used, error: 'plan_required', rule: `The Free plan sends ${limit} test emails in all` },
    {
      left: TEST_ALLOWANCE.perDay - account.testTodayUsed,
      resetsAt: utcSpan('day', now).until,
      error: 'daily_quota_exceeded',
      rule: `The Free plan sends ${TEST_ALLOWANCE.perDay} test emails a day`,
    },
  ];
}

/** Throws unless there is room for `wanted` more sends, after the `taken` that are not yet counted. */
export function requireRoom({ account, now }, quota, { taken, wanted }) {
  const broken = limitsOn(account, quota, now).find(({ left }) => taken + wanted > left);
  if (!broken) return;
  const { left, resetsAt, error, rule } = broken;
  const wait = resetsAt ? `, or wait until ${resetsAt.toISOString()}` : '';
  const message = `${rule}: ${Math.max(0, left - taken)} left, and this request needs ${wanted}. Upgrade to send more${wait}.`;
  throw new ApiError(error, message, resetsAt && { retryAfterMs: resetsAt - now });
}
