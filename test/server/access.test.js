import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CALLERS } from '../../server/src/common/endpoint.js';
import { HealthController } from '../../server/src/database/health.controller.js';
import { apiCaller, ok, outcome } from '../support/api-caller.js';
import { startReleaseProcess } from '../support/release-process.js';
import { isPage, sampleRequest, startWorldWithRoutes } from '../support/routes.js';

const world = await startWorldWithRoutes();
after(() => world.close());

const USERS = ['owner', 'member'];
const READERS = [...USERS, 'full key'];
const OPEN = ['GET /health', 'GET /openapi.json', 'POST /session'];
const ADMITTED = {
  'DELETE /session': USERS,
  'GET /account': USERS,
  'GET /usage': READERS,
  'GET /stats': READERS,
  'GET /sends': READERS,
  'GET /sends/counts': READERS,
  'GET /sends/:id': READERS,
  'GET /domains': READERS,
  'POST /domains': READERS,
  'POST /domains/:id/check': READERS,
  'DELETE /domains/:id': ['owner'],
  'GET /keys': USERS,
  'POST /keys': USERS,
  'DELETE /keys/:id': USERS,
  'GET /entitlement': USERS,
  'POST /purchases': ['owner'],
  'POST /emails': ['full key', 'sending key'],
};

const account = await world.createAccount({ plan: 'paid_tier_1' });
const stranger = await world.createAccount({ plan: 'paid_tier_1' });
const member = await account.addMember();
const fullKey = await account.createKey({ permission: 'full' });
const strangersKey = await stranger.createKey({ permission: 'full' });

const revokedKey = await account.createKey({ permission: 'full' });
await ok(account.api.delete(`/keys/${revokedKey.id}`));
const expired = await account.addMember();
await world.query(`UPDATE sessions SET expires_at = $1 WHERE user_id = $2`, [
  world.clock.now(),
  expired.userId,
]);

const newToken = async ({ email, password }) =>
  (await ok(world.as().post('/session', { email, password }))).accessToken;

test('the table above has every route that the server has', () => {
  const served = world.routes.filter((route) => !isPage(route));
  assert.deepEqual(served.toSorted(), [...OPEN, ...Object.keys(ADMITTED)].sort());
});

test('the open routes and the web pages ask for no token', async () => {
  for (const route of OPEN) await ok(world.as().call(...(await sampleRequest(route, account))));
  for (const [method, path] of world.routes.filter(isPage).map((route) => route.split(' '))) {
    const { status } = await fetch(world.url + path, { method });
    assert.ok([200, 400, 404].includes(status), `${method} ${path} gave ${status}`);
  }
});

for (const [route, admitted] of Object.entries(ADMITTED)) {
  test(`${route} admits only: ${admitted.join(', ')}`, async () => {
    const request = await sampleRequest(route, account);
    const tryWith = (bearer) => outcome(world.as(bearer).call(...request));
    const unknown = route === 'POST /emails' ? '401 invalid_api_key' : '401 invalid_token';
    assert.equal(await tryWith(undefined), unknown);
    assert.equal(await tryWith('made-up'), unknown);
    assert.equal(await tryWith(expired.token), '401 invalid_token');
    assert.equal(await tryWith(revokedKey.secret), '401 invalid_api_key');

    if (route.includes(':id')) {
      assert.equal(await tryWith(stranger.token), '404 not_found');
      if (admitted.includes('full key')) assert.equal(await tryWith(strangersKey.secret), '404 not_found');
      assert.equal(await outcome(account.api.call(...route.split(' '))), '404 not_found', 'a malformed id');
    }

    const signsOut = route === 'DELETE /session';
    const bearers = {
      owner: signsOut ? await newToken(account) : account.token,
      member: signsOut ? await newToken(member) : member.token,
      'full key': fullKey.secret,
      'sending key': account.key.secret,
    };
    for (const [kind, bearer] of Object.entries(bearers)) {
      if (admitted.includes(kind)) await ok(world.as(bearer).call(...(await sampleRequest(route, account))));
      else assert.equal(await tryWith(bearer), '403 forbidden', kind);
    }
  });
}

test('lists and counts show nothing of another account', async () => {
  const { id } = await ok(account.send());
  const read = (path, query) => ok(stranger.api.get(path, query));
  assert.deepEqual((await read('/sends')).items, []);
  assert.deepEqual((await read('/sends', { q: id })).items, []);
  assert.equal((await read('/sends/counts')).all, 0);
  assert.equal((await read('/stats', { period: 'month' })).total, 0);
  assert.equal((await read('/usage')).hasSent, false);
  assert.equal((await read('/domains')).items.length, 1);
  assert.equal((await read('/keys')).items.length, 2);
});

test('a route that declares no callers is closed to all', async (t) => {
  const handler = HealthController.prototype.check;
  const declared = Reflect.getMetadata(CALLERS, handler);
  t.after(() => Reflect.defineMetadata(CALLERS, declared, handler));
  Reflect.deleteMetadata(CALLERS, handler);
  for (const api of [world.as(), account.api, fullKey.api]) {
    assert.equal(await outcome(api.get('/health')), '403 forbidden');
  }
});

test('two processes share a key’s 1,200 requests a minute, and sending is not among them', async (t) => {
  const second = await startReleaseProcess(world.environment);
  t.after(second.stop);
  const { id, secret } = await account.createKey({ permission: 'full' });
  const apis = [world.as(secret), apiCaller(second.url, secret)];
  await ok(apis[0].get('/domains'));
  // Making the requests in between could take a slow machine past the minute.
  await world.query(`UPDATE rate_limits SET points = 1170 WHERE key LIKE '%' || $1`, [id]);

  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, index) => apis[index % 2].get('/domains')),
  );
  const refused = answers.filter(({ status }) => status !== 200);
  assert.equal(refused.length, 20);
  for (const { body, headers } of refused) {
    assert.equal(body.name, 'rate_limit_exceeded');
    assert.ok(headers.get('retry-after') >= 1 && headers.get('retry-after') <= 60);
  }
  await ok(apis[1].post('/emails', account.mail()));
  await ok(fullKey.api.get('/domains'));
});
