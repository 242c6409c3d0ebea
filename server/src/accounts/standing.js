import { PLANS, startOfUtcDay } from '@postlark/contract';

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
  const paid = account.plan !== 'free' && (account.planExpiresAt === null || account.planExpiresAt > now);
  return {
    id: account.id,
    verifiedAddress: account.verifiedAddress,
    plan: paid ? account.plan : 'free',
    monthlyQuota: paid ? account.monthlyQuota : PLANS.free.monthlyQuota,
    testTotalUsed: account.testsUsed,
    testTodayUsed: account.lastTestDay >= startOfUtcDay(now) ? account.lastTestDayUsed : 0,
    renewsAt: paid ? account.planExpiresAt : null,
  };
}
