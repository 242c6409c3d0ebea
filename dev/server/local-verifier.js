import { readLocalReceipt } from '../local-receipts.js';

/**
 * Believes every receipt in the local store's format.
 * @returns {import('../../server/src/billing/purchase-verifier.js').PurchaseVerifier}
 */
export const createLocalVerifier = () => ({ verify: async ({ receipt }) => readLocalReceipt(receipt) });
