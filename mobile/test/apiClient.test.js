import { createFakeClient } from '../../dev/mobile/fakeClient';
import { domain, key, sends } from '../../dev/mobile/fakeRecords';
import { ANSWER_SCHEMAS } from '../src/services/Api/apiClient';
import { createHttpClient } from '../src/services/Api/httpClient';

const BASE = 'https://api.postlark.test';
const CALLS = [
  ['signIn', 'POST /session', { email: 'ops@example.com', password: 'a password' }],
  ['signOut', 'DELETE /session', undefined],
  ['getAccount', 'GET /account', undefined],
  ['getUsage', 'GET /usage', undefined],
  ['getStats', 'GET /stats?period=month', 'month'],
  ['listSends', 'GET /sends?status=bounced&q=a%2Bb%26c', { status: 'bounced', q: 'a+b&c', cursor: null }],
  ['getSendCounts', 'GET /sends/counts', {}],
  ['getSend', `GET /sends/${sends[0].id}`, sends[0].id],
  ['listDomains', 'GET /domains', undefined],
  ['addDomain', 'POST /domains', { name: 'example.org' }],
  ['checkDomain', `POST /domains/${domain.id}/check`, domain.id],
  ['removeDomain', `DELETE /domains/${domain.id}`, domain.id],
  ['listKeys', 'GET /keys', undefined],
  ['createKey', 'POST /keys', { name: 'ci-deploy', permission: 'sending' }],
  ['revokeKey', `DELETE /keys/${key.id}`, key.id],
  ['getEntitlement', 'GET /entitlement', undefined],
  ['reportPurchase', 'POST /purchases', { productId: 'postlark.growth.monthly', receipt: 'receipt' }],
];

const response = (status, body, headers = {}) => ({
  status,
  headers: new Map(Object.entries(headers)),
  text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
});
const refusal = (statusCode, name, rest) => ({ statusCode, name, message: name, ...rest });
const failureOf = (call) => call.catch((error) => ({ ...error }));

let http;
beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
  http = createHttpClient(`${BASE}/`);
});

describe('the fake and the HTTP client', () => {
  test('have the same functions', () => {
    const { failWith, recover, ...fake } = createFakeClient();
    expect(Object.keys(fake).sort()).toEqual(Object.keys(http).sort());
    expect(CALLS.map(([name]) => name)).toEqual(Object.keys(ANSWER_SCHEMAS));
  });

  test.each(CALLS)('give the same shape for %s', async (name, route, argument) => {
    const answer = await createFakeClient()[name](argument);
    fetch.mockResolvedValue(response(200, answer));
    expect(await http[name](argument)).toEqual(answer);
    const [url, { method }] = fetch.mock.lastCall;
    expect(`${method} ${url.replace(BASE, '')}`).toBe(route);
  });

  test.each([
    [401, 'invalid_token', {}],
    [403, 'forbidden', {}],
    [429, 'rate_limit_exceeded', { 'Retry-After': '30' }],
    [500, 'internal_error', {}],
  ])('fail alike on a %d', async (status, name, headers) => {
    const fake = createFakeClient();
    fake.failWith(status);
    fetch.mockResolvedValue(response(status, refusal(status, name), headers));
    expect(await failureOf(http.getAccount())).toEqual(await failureOf(fake.getAccount()));
  });
});

describe('the HTTP client', () => {
  test('sends the token and idempotency key, and keeps a refusal’s details', async () => {
    fetch.mockResolvedValue(response(409, refusal(409, 'key_already_created', { key })));
    http.setAccessToken('token');
    expect(await failureOf(http.createKey({ name: 'ci' }, { idempotencyKey: 'once' }))).toMatchObject({
      details: { key },
    });
    expect(Object.fromEntries(fetch.mock.lastCall[1].headers)).toMatchObject({
      Authorization: 'Bearer token',
      'Idempotency-Key': 'once',
    });
  });

  test.each([
    [200, '<html>Wi-Fi</html>', null],
    [200, { welcome: true }, null],
    [401, '<html>Wi-Fi</html>', null],
    [401, { error: 'Log in first' }, null],
    [502, 'Bad gateway', 502],
  ])('does not take %d %j for the API’s answer', async (status, body, believed) => {
    fetch.mockResolvedValue(response(status, body));
    expect(await failureOf(http.getAccount())).toMatchObject({ name: 'bad_response', status: believed });
  });

  test('times out after 15 s when the body stalls', async () => {
    fetch.mockImplementation(async (_url, { signal }) => ({
      text: () => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    }));
    const failure = failureOf(http.getAccount());
    await jest.advanceTimersByTimeAsync(14_999);
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(await failure).toMatchObject({ name: 'timeout' });
  });

  test('drops a late 401 for an earlier token', async () => {
    fetch.mockResolvedValue(response(401, refusal(401, 'invalid_token')));
    http.setAccessToken('first');
    const failure = failureOf(http.getAccount());
    http.setAccessToken('second');
    expect(await failure).toMatchObject({ name: 'cancelled', status: null });
  });
});
