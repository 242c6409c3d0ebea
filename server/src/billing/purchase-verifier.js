/**
 * @typedef {object} VerifiedPurchase What the store, and not the app, says of a receipt.
 * @property {string} subscriptionId the same for every renewal, and unique across stores
 * @property {string} productId
 * @property {Date} expiresAt the end of the time that is paid for, which may have passed
 */

/**
 * @typedef {object} PurchaseVerifier Asks an app store about a receipt. An entry point hands one in.
 * @property {(report: { productId: string, receipt: string }) => Promise<VerifiedPurchase | null>} verify
 *   gives null for a receipt that is forged, unpaid or refunded, and throws if the store cannot be
 *   asked. Its error is logged, so it must not quote the receipt.
 */

/** Injects the {@link PurchaseVerifier}, or null where the server has none. */
export const PURCHASE_VERIFIER = Symbol('purchase verifier');
