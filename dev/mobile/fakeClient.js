import { ApiError } from '@postlark/mobile/src/services/Api/apiError';
import * as records from './fakeRecords';

const ANSWERS = {
  signIn: () => records.session,
  signOut: () => ({ signedOut: true }),
  getAccount: () => records.account,
  getUsage: () => records.usage,
  getStats: (period) => records.stats[period],
  listSends: ({ status = 'all' }) => ({
    items: records.sends.filter((send) => status === 'all' || send.status === status),
    nextCursor: null,
  }),
  getSendCounts: () => records.sendCounts,
  getSend(sendId) {
    const { id, name, prefix, revokedAt } = records.key;
    return { ...records.sends.find((send) => send.id === sendId), key: { id, name, prefix, revokedAt } };
  },
  listDomains: () => ({ items: [records.domain] }),
  addDomain: ({ name }) => ({ ...records.domain, name, state: 'pending' }),
  checkDomain: () => records.domain,
  removeDomain: (id) => ({ id }),
  listKeys: () => ({ items: [records.key] }),
  createKey: (key) => ({ key: { ...records.key, ...key }, secret: records.secret }),
  revokeKey: () => records.revokedKey,
  getEntitlement: () => records.entitlement,
  reportPurchase: ({ productId }) => ({ ...records.entitlement, productId }),
};

const FAULTS = {
  401: () => new ApiError('invalid_token', { status: 401 }),
  403: () => new ApiError('forbidden', { status: 403 }),
  429: ({ retryAfter = 30 }) => new ApiError('rate_limit_exceeded', { status: 429, retryAfter }),
  500: () => new ApiError('internal_error', { status: 500 }),
  timeout: () => new ApiError('timeout'),
  offline: () => new ApiError('offline'),
};

/**
 * An API client that gives fixed records. `failWith` makes every call fail with one of `FAULTS`, until `recover`.
 * @returns {import('@postlark/mobile/src/services/Api/apiClient').ApiClient & { failWith: Function, recover: Function }}
 */
export function createFakeClient() {
  let error = null;

  const calls = Object.entries(ANSWERS).map(([name, answer]) => [
    name,
    async (...args) => {
      if (error) throw error;
      return answer(...args);
    },
  ]);

  return {
    ...Object.fromEntries(calls),
    baseUrl: 'https://api.postlark.test',
    setAccessToken() {},
    onServerTime(listener) {
      listener(Date.parse(records.usage.fetchedAt));
    },
    failWith(fault, options = {}) {
      error = FAULTS[fault](options);
    },
    recover() {
      error = null;
    },
  };
}
