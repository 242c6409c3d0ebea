import * as contract from '@postlark/contract';

/**
 * The backend, as the app sees it. Each call resolves to the shape that `ANSWER_SCHEMAS` gives for it,
 * or rejects with an `ApiError`.
 *
 * @typedef {{ signal?: AbortSignal }} ReadOptions
 * @typedef {{ since?: string, until?: string }} Span ISO times; `since` is included and `until` is not
 * @typedef {Span & { status?: string, cause?: string, q?: string, cursor?: string, limit?: number }} SendQuery
 *
 * @typedef {object} ApiClient
 * @property {string} baseUrl the server's address, with no final slash
 * @property {(token: string | null) => void} setAccessToken calls under way with another token end as `cancelled`
 * @property {(listener: (serverMs: number) => void) => void} onServerTime sets who hears the server's clock
 * @property {(credentials: { email: string, password: string }) => Promise<object>} signIn
 * @property {(token: string) => Promise<object>} signOut ends that token, whoever is signed in
 * @property {(options?: ReadOptions) => Promise<object>} getAccount
 * @property {(options?: ReadOptions) => Promise<object>} getUsage
 * @property {(period: 'today' | 'month', options?: ReadOptions) => Promise<object>} getStats
 * @property {(query: SendQuery, options?: ReadOptions) => Promise<object>} listSends
 * @property {(span: Span, options?: ReadOptions) => Promise<object>} getSendCounts
 * @property {(id: string, options?: ReadOptions) => Promise<object>} getSend
 * @property {(options?: ReadOptions) => Promise<object>} listDomains
 * @property {(domain: { name: string }) => Promise<object>} addDomain
 * @property {(id: string) => Promise<object>} checkDomain
 * @property {(id: string) => Promise<object>} removeDomain
 * @property {(options?: ReadOptions) => Promise<object>} listKeys
 * @property {(key: { name: string, permission: string }, options?: { idempotencyKey?: string }) => Promise<object>} createKey
 * @property {(id: string) => Promise<object>} revokeKey
 * @property {(options?: ReadOptions) => Promise<object>} getEntitlement
 * @property {(purchase: { productId: string, receipt: string }) => Promise<object>} reportPurchase
 */

export const ANSWER_SCHEMAS = {
  signIn: contract.sessionSchema,
  signOut: contract.signedOutSchema,
  getAccount: contract.accountSchema,
  getUsage: contract.usageSchema,
  getStats: contract.statsSchema,
  listSends: contract.sendPageSchema,
  getSendCounts: contract.sendCountsSchema,
  getSend: contract.sendDetailSchema,
  listDomains: contract.domainListSchema,
  addDomain: contract.domainSchema,
  checkDomain: contract.domainSchema,
  removeDomain: contract.removedDomainSchema,
  listKeys: contract.keyListSchema,
  createKey: contract.newKeyResultSchema,
  revokeKey: contract.apiKeySchema,
  getEntitlement: contract.entitlementSchema,
  reportPurchase: contract.entitlementSchema,
};
