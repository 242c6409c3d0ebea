import { ANSWER_SCHEMAS } from './apiClient';
import { ApiError } from './apiError';
import { exchange, readAnswer } from './httpExchange';

const filledEntries = (object) => Object.entries(object).filter(([, value]) => value);

function withQuery(path, query) {
  const search = new URLSearchParams(filledEntries(query)).toString();
  return search ? `${path}?${search}` : path;
}

const get = (path, { signal } = {}) => ({ method: 'GET', path, signal });
const post = (path, body, { idempotencyKey } = {}) => ({ method: 'POST', path, body, idempotencyKey });
const remove = (path) => ({ method: 'DELETE', path });

const REQUESTS = {
  signIn: (credentials) => post('/session', credentials),
  signOut: (ownToken) => ({ ...remove('/session'), ownToken }),
  getAccount: (options) => get('/account', options),
  getUsage: (options) => get('/usage', options),
  getStats: (period, options) => get(withQuery('/stats', { period }), options),
  listSends: (query, options) => get(withQuery('/sends', query), options),
  getSendCounts: (span, options) => get(withQuery('/sends/counts', span), options),
  getSend: (id, options) => get(`/sends/${id}`, options),
  listDomains: (options) => get('/domains', options),
  addDomain: (domain) => post('/domains', domain),
  checkDomain: (id) => post(`/domains/${id}/check`),
  removeDomain: (id) => remove(`/domains/${id}`),
  listKeys: (options) => get('/keys', options),
  createKey: (key, options) => post('/keys', key, options),
  revokeKey: (id) => remove(`/keys/${id}`),
  getEntitlement: (options) => get('/entitlement', options),
  reportPurchase: (purchase) => post('/purchases', purchase),
};

/** @returns {import('./apiClient').ApiClient} */
export function createHttpClient(address) {
  const baseUrl = address.trim().replace(/\/+$/, '');
  let accessToken = null;
  let serverTimeListener;

  async function call({ method, path, body, signal, idempotencyKey, ownToken }, schema) {
    const token = ownToken ?? accessToken;
    const headers = filledEntries({
      Accept: 'application/json',
      Authorization: token && `Bearer ${token}`,
      'Content-Type': body && 'application/json',
      'Idempotency-Key': idempotencyKey,
    });
    const answer = await exchange(baseUrl + path, {
      method,
      headers,
      body: JSON.stringify(body),
      signal,
    }).finally(() => {
      // Whatever became of an earlier session's call, the present one must not act on it.
      if (!ownToken && token !== accessToken) throw new ApiError('cancelled');
    });

    const data = readAnswer(answer, schema);
    const serverMs = Date.parse(answer.headers.get('Date'));
    if (serverMs) serverTimeListener?.(serverMs);
    return data;
  }

  const calls = Object.entries(REQUESTS).map(([name, request]) => [
    name,
    (...args) => call(request(...args), ANSWER_SCHEMAS[name]),
  ]);

  return {
    ...Object.fromEntries(calls),
    baseUrl,
    setAccessToken(token) {
      accessToken = token;
    },
    onServerTime(listener) {
      serverTimeListener = listener;
    },
  };
}
