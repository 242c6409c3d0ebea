import { exceedsPlan } from '../../features/Account/plans';

/**
 * @typedef {object} Checkout How a purchase or a restore ended.
 * @property {'confirmed' | 'cancelled' | 'pending' | 'failed' | 'unavailable' | 'unconfirmed' | 'inUse' | 'rejected' | 'nothing' | 'storeAway'} outcome
 * @property {object} [account] when `confirmed`, the account with its new plan
 */

export const RECEIPT_REFUSALS = { receipt_in_use: 'inUse', validation_error: 'rejected' };

/** Only the plan that the server reports confirms a purchase, whatever the store has said. */
async function redeem(api, purchase) {
  try {
    await api.reportPurchase(purchase);
    const account = await api.getAccount();
    return exceedsPlan(purchase.productId, account.plan)
      ? { outcome: 'unconfirmed' }
      : { outcome: 'confirmed', account };
  } catch (error) {
    if (error.status === 401) throw error;
    return { outcome: RECEIPT_REFUSALS[error.name] ?? 'unconfirmed' };
  }
}

// Asked afresh each time, so that nobody pays while the server is away or cannot take the receipt.
const takesReceipts = async (api) => (await api.getEntitlement()).purchasesAvailable;

/** @returns {Promise<Checkout>} */
export async function buyProduct({ api, purchases }, productId) {
  if (!(await takesReceipts(api))) return { outcome: 'unavailable' };
  const { status, receipt } = await purchases.purchase(productId).catch(() => ({ status: 'failed' }));
  return status === 'purchased' ? redeem(api, { productId, receipt }) : { outcome: status };
}

/** @returns {Promise<Checkout>} */
export async function restorePurchase({ api, purchases }) {
  if (!purchases || !(await takesReceipts(api))) return { outcome: 'unavailable' };
  return purchases.restore().then(
    (purchase) => (purchase ? redeem(api, purchase) : { outcome: 'nothing' }),
    () => ({ outcome: 'storeAway' }),
  );
}
