/**
 * The app store, as the app sees it. An entry point may hand one in; without it the app sells nothing.
 * The plans are monthly subscriptions in one group, so a store account holds at most one at a time.
 *
 * @typedef {{ productId: string, price: string }} Product `price` is for a month, as the store writes it
 * @typedef {{ productId: string, receipt: string }} Purchase the receipt is for the server's verifier
 * @typedef {{ status: 'purchased', receipt: string } | { status: 'pending' | 'failed' | 'cancelled' }} PurchaseResult
 * @typedef {Purchase & { active: boolean, expiresAt: string | null }} Entitlement with the latest renewal's receipt
 *
 * @typedef {object} Purchases Each call rejects if the store cannot be reached.
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<Purchase | null>} restore the running subscription; the store may ask the user to sign in
 * @property {() => Promise<Entitlement | null>} getEntitlement what the store holds, without asking the user anything
 */

export {};
