import { PLAN_IDS } from '@postlark/contract';

export const plansAbove = (plan) => PLAN_IDS.slice(PLAN_IDS.indexOf(plan) + 1);

/** How this user gets a larger plan: by buying it in the app, or by asking someone. */
export function upgradeOffer({ role, plan, verifiedAddress, supportEmail }, hasStore) {
  const isOwner = role === 'owner';
  return {
    canBuy: isOwner && hasStore && plansAbove(plan).length > 0,
    whomToAsk: isOwner ? supportEmail : verifiedAddress,
  };
}
