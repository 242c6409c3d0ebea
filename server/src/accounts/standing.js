import { startOfUtcDay } from '@postlark/contract';
import { leadingTermOf, monthlyQuotaOf } from './plan-terms.js';

/**
 * @typedef {object} Standing An account as it stands at one moment.
 * @property {string} id
 * @property {string} verifiedAddress
 * @property {string} plan `free` again once a paid plan has lapsed
 * @property {number | null} monthlyQuota
 * @property {number} testTotalUsed
 * @property {number} testTodayUsed
 * @property {Date | null} renewsAt
 */

/** @returns {Standing} */
export function standingOf(account, now) {
  const { plan, active, expiresAt } = leadingTermOf(account, now);
  return {
    id: account.id,
    verifiedAddress: account.verifiedAddress,
    plan: active ? plan : 'free',
    monthlyQuota: monthlyQuotaOf(account, now),
    testTotalUsed: account.testsUsed,
    testTodayUsed: account.lastTestDay >= startOfUtcDay(now) ? account.lastTestDayUsed : 0,
    renewsAt: active ? expiresAt : null,
  };
}
