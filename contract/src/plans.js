/** What a free account may send: in its lifetime, and in one UTC day. */
export const TEST_ALLOWANCE = { total: 10, perDay: 5 };

/** Smallest first. `productId` is the subscription's id in the app stores. */
export const PLANS = {
  free: { name: 'Free', monthlyQuota: TEST_ALLOWANCE.total, productId: null },
  paid_tier_1: { name: 'Starter', monthlyQuota: 10_000, productId: 'postlark.starter.monthly' },
  paid_tier_2: { name: 'Growth', monthlyQuota: 100_000, productId: 'postlark.growth.monthly' },
};

export const PLAN_IDS = Object.keys(PLANS);
export const PAID_PLAN_IDS = PLAN_IDS.filter((plan) => plan !== 'free');

/** @returns {string | undefined} the plan that a store product buys */
export const planOfProduct = (productId) => PAID_PLAN_IDS.find((plan) => PLANS[plan].productId === productId);

/** The share of the quota from which the bar is amber and the owner is warned. */
export const QUOTA_WARNING_PERCENT = 80;
