import { PLAN_IDS, PLANS } from '@postlark/contract';

/**
 * @typedef {object} Term A paid plan that an account has, or had: the operator's grant, or a purchase.
 *   Terms stand side by side, so that none can cut another short.
 * @property {string} plan
 * @property {number | null} monthlyQuota null is unlimited
 * @property {Date | null} expiresAt null never comes
 * @property {boolean} active
 */

const NO_TERM = { plan: 'free', monthlyQuota: PLANS.free.monthlyQuota, expiresAt: null, active: false };

const orEndless = (value) => value ?? Number.MAX_SAFE_INTEGER;
const lastToEnd = (a, b) => orEndless(b.expiresAt) - orEndless(a.expiresAt);
const highestPlan = (a, b) => PLAN_IDS.indexOf(b.plan) - PLAN_IDS.indexOf(a.plan);
const largestQuota = (a, b) => orEndless(b.monthlyQuota) - orEndless(a.monthlyQuota);

/** @returns {Term[]} the last to end first */
function termsOf(account, now) {
  const grant = { plan: account.plan, monthlyQuota: account.monthlyQuota, expiresAt: account.planExpiresAt };
  const purchases = Object.entries(account.paidUntil).map(([plan, time]) => ({
    plan,
    monthlyQuota: PLANS[plan].monthlyQuota,
    expiresAt: new Date(time),
  }));
  return [grant, ...purchases]
    .filter(({ plan }) => plan !== 'free')
    .map((term) => ({ ...term, active: orEndless(term.expiresAt) > now }))
    .sort(lastToEnd);
}

const bestActive = (terms, order) => terms.filter(({ active }) => active).sort(order)[0];

/** @returns {Term} the highest plan that is active, or else the last to have lapsed */
export function leadingTermOf(account, now) {
  const terms = termsOf(account, now);
  return bestActive(terms, highestPlan) ?? terms[0] ?? NO_TERM;
}

/** The largest that any active term gives: a purchase never lowers a quota that the operator has set. */
export const monthlyQuotaOf = (account, now) =>
  (bestActive(termsOf(account, now), largestQuota) ?? NO_TERM).monthlyQuota;
