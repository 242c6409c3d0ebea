import { PLAN_IDS, planOfProduct } from '@postlark/contract';

export const plansAbove = (plan) => PLAN_IDS.slice(PLAN_IDS.indexOf(plan) + 1);

/** Whether a store product buys more than the account has. */
export const exceedsPlan = (productId, plan) => plansAbove(plan).includes(planOfProduct(productId));

/** @returns {'member' | 'largest' | 'unavailable' | null} why this user cannot buy a larger plan here */
export function purchaseObstacle({ role, plan }, hasStore) {
  if (role !== 'owner') return 'member';
  if (plansAbove(plan).length === 0) return 'largest';
  return hasStore ? null : 'unavailable';
}

/** How this user gets a larger plan: by buying it in the app, or by asking someone. */
export const upgradeOffer = (account, hasStore) => ({
  canBuy: purchaseObstacle(account, hasStore) === null,
  whomToAsk: account.role === 'owner' ? account.supportEmail : account.verifiedAddress,
});

export const describeWhomToAsk = (address, t) =>
  address ? t('common:sendMore.ask', { address }) : t('common:sendMore.askOperator');
