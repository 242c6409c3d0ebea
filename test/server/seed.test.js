import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { DAY_MS, startOfUtcDay, startOfUtcMonth } from '@postlark/contract';
import fc from 'fast-check';
import { bookingHistory, shopHistory } from '../../dev/server/seed/histories.js';
import { LOGINS } from '../../dev/server/seed/logins.js';
import { seed } from '../../dev/server/seed/seed.js';
import { ok } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { assertRollupsEqualRecount } from '../support/recount.js';
import { startWorld } from '../support/world.js';

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const signIn = async (login) => world.as((await ok(world.as().post('/session', login))).accessToken);
const read = async (login, path) => ok((await signIn(login)).get(path));
const itemsAt = async (api, path) => (await ok(api.get(path))).items;
const statesOf = (domains) => domains.map(({ state }) => state);

const AWKWARD_MOMENTS = ['2027-12-31T23:59:59.999Z', '2028-01-01T00:00:00.000Z', '2028-02-29T13:20:00.000Z'];

for (const moment of AWKWARD_MOMENTS) {
  test(`the accounts have their figures at ${moment}`, async () => {
    world.clock.set(moment);
    const { paid, member, highBounces, unlimited, free, usedUp } = await seed(world);

    const usage = await read(paid, '/usage');
    assert.deepEqual([usage.sentMonth, usage.monthlyQuota], [8500, 10_000]);
    assert.deepEqual(statesOf((await read(paid, '/domains')).items), ['pending', 'failed', 'verified']);
    assert.deepEqual(await read(member, '/usage'), usage);
    assert.equal((await read(member, '/account')).role, 'member');
    const month = await read(highBounces, '/stats?period=month');
    assert.deepEqual([month.bounced, month.total], [12, 200]);
    assert.equal((await read(unlimited, '/usage')).monthlyQuota, null);
    assert.equal((await read(free, '/usage')).hasSent, false);
    assert.equal((await read(usedUp, '/account')).testTotalUsed, 10);
    assert.equal((await read(usedUp, '/sends')).items.length, 10);

    const impossible = await world.query(
      `SELECT s.* FROM sends s JOIN api_keys k ON k.id = s.key_id
       WHERE s.last_event_at NOT BETWEEN s.created_at AND $1
         OR s.created_at NOT BETWEEN k.created_at AND least(k.revoked_at, k.last_used_at) LIMIT 3`,
      [moment],
    );
    assert.deepEqual(impossible, []);
    await assertRollupsEqualRecount(world.query);
  });
}

test('the paid account has something under every status, and several causes', async () => {
  const { causes, ...counts } = await read((await seed(world)).paid, '/sends/counts');
  assert.ok(Math.min(...Object.values(counts)) > 0, JSON.stringify(counts));
  assert.ok(causes.bounced.length >= 5 && causes.failed.length >= 2, JSON.stringify(causes));
});

test('seeding again keeps what a developer did', async () => {
  const api = await signIn((await seed(world)).paid);
  const { key, secret } = await ok(api.post('/keys', { name: 'mine', permission: 'sending' }));
  const mail = { from: 'hello@shop.example.com', to: 'buyer@example.org', subject: 'Mine', text: 'Hello.' };
  const { id } = await ok(world.as(secret).post('/emails', mail));
  await eventually(async () => assert.equal((await ok(api.get(`/sends/${id}`))).status, 'delivered'));
  const seededKey = (await itemsAt(api, '/keys')).find(({ name }) => name === 'admin-scripts');
  const { revokedAt } = await ok(api.delete(`/keys/${seededKey.id}`));
  const [pending] = await itemsAt(api, '/domains');
  world.dns.publish(pending.records);
  await ok(api.post(`/domains/${pending.id}/check`));
  await ok(api.post('/domains', { name: 'mine.example.com' }));

  world.clock.advance(DAY_MS / 4);
  await seed(world);

  assert.equal((await ok(api.get('/usage'))).sentMonth, 8501);
  assert.equal((await ok(api.get(`/sends/${id}`))).key.id, key.id);
  assert.equal((await itemsAt(api, '/keys')).find(({ id }) => id === seededKey.id).revokedAt, revokedAt);
  assert.deepEqual(
    Object.fromEntries((await itemsAt(api, '/domains')).map(({ name, state }) => [name, state])),
    {
      'mine.example.com': 'pending',
      'receipts.example.org': 'verified',
      'outlet.example.net': 'failed',
      'shop.example.com': 'verified',
    },
  );
  await assertRollupsEqualRecount(world.query);
});

test('at any moment the month is exact, and today has a spike that is mostly to one domain', () => {
  const since = (start, sends) => sends.filter(({ createdAt }) => createdAt >= start);
  const bouncesIn = (sends) => sends.filter(({ status }) => status === 'bounced');
  const moments = fc.date({ min: new Date('2027-01-01'), max: new Date('2033-01-01'), noInvalidDate: true });
  const edges = [
    '2027-03-01T23:59:59Z',
    '2027-08-02T23:59:59Z',
    '2027-05-03T23:59:59Z',
    '2027-05-31T00:00:00Z',
  ];

  fc.assert(
    fc.property(moments, (now) => {
      const [shop, bookings] = [shopHistory, bookingHistory].map((history) =>
        since(startOfUtcMonth(now), history(now)),
      );
      assert.deepEqual([shop.length, bookings.length, bouncesIn(bookings).length], [8500, 200, 12]);
      assert.deepEqual(since(+now + 1, [...shop, ...bookings]), []);

      const today = since(startOfUtcDay(now), shop);
      const bounces = bouncesIn(today);
      assert.ok(today.length >= 50 && bounces.length / today.length > 0.04);
      assert.ok(
        bounces.filter(({ recipient }) => recipient.endsWith('@corp.example.net')).length >
          bounces.length / 2,
      );
    }),
    { seed: 1, numRuns: 8, examples: edges.map((moment) => [new Date(moment)]) },
  );
});

test('dev/README.md gives every login', async () => {
  const readme = await readFile(new URL('../../dev/README.md', import.meta.url), 'utf8');
  const unlisted = Object.values(LOGINS)
    .flatMap(Object.values)
    .filter((word) => !readme.includes(`\`${word}\``));
  assert.deepEqual(unlisted, []);
});
