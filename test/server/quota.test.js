import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { apiCaller, ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { assertRollupsEqualRecount } from '../support/recount.js';
import { startReleaseProcess } from '../support/release-process.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
const second = await startReleaseProcess(world.environment);
after(() => second.stop().then(() => world.close()));
afterEach(() => world.clock.reset());

async function sendFortyAtOnce(account, headers) {
  const callers = [world, second].map(({ url }) => apiCaller(url, account.key.secret));
  const sends = Array.from({ length: 40 }, (_, index) =>
    callers[index % 2].post('/emails', account.mail(), headers),
  );
  return (await Promise.all(sends.map(outcome))).sort();
}

const fivePassThen = (refusal) => [...Array(5).fill('200'), ...Array(35).fill(refusal)];

test('with 5 left and 40 requests at once to two processes, 5 pass, and the owner is warned twice', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1', quota: 20 });
  await account.addHistory(15);
  assert.deepEqual(await sendFortyAtOnce(account), fivePassThen('429 monthly_quota_exceeded'));

  const { sentMonth, refused } = await ok(account.api.get('/usage'));
  assert.deepEqual([sentMonth, refused.count, refused.lastReason], [20, 35, 'monthly_quota_exceeded']);
  await eventually(async () => assert.deepEqual(await world.query('SELECT id FROM pgboss.job'), []));
  const marks = (await world.mailTo(account.email)).flatMap(({ subject }) => subject.match(/\d+%/) ?? []);
  assert.deepEqual(marks.sort(), ['100%', '80%']);
  await assertRollupsEqualRecount(world.query);
});

test('the free allowance holds across processes too', async () => {
  assert.deepEqual(
    await sendFortyAtOnce(await world.createAccount()),
    fivePassThen('429 daily_quota_exceeded'),
  );
});

test('a request retried at once on two processes counts once, even as the last of a quota', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1', quota: 1 });
  assert.deepEqual(await sendFortyAtOnce(account, { 'Idempotency-Key': 'once' }), Array(40).fill('200'));
  assert.equal((await ok(account.api.get('/usage'))).sentMonth, 1);
});

test('a request that does not fit is refused whole, until the UTC month ends', async () => {
  world.clock.set('2027-12-31T23:59:00Z');
  const account = await world.createAccount({ plan: 'paid_tier_1', quota: 3 });
  const toTwo = { to: ['a@example.org', 'b@example.org'] };
  await ok(account.send(toTwo));

  const { headers, body } = await account.send(toTwo);
  assert.match(body.message, /3 emails a month: 1 left, and this request needs 2/);
  assert.equal(headers.get('Retry-After'), '60');
  assert.equal(await outcome(account.send()), '200');
  world.clock.set('2028-01-01T00:00:00Z');
  assert.equal(await outcome(account.send(toTwo)), '200');
});

test('Free sends 5 a day and 10 in all, and only sends made while Free count', async () => {
  world.clock.set('2027-01-30T23:59:59Z');
  const account = await world.createAccount();
  const sendSix = async () =>
    (await Promise.all(Array.from({ length: 6 }, () => outcome(account.send())))).sort().slice(4);
  const used = async () => {
    const { testTotalUsed, testTodayUsed } = await ok(account.api.get('/account'));
    return [testTotalUsed, testTodayUsed];
  };
  assert.deepEqual(await sendSix(), ['200', '429 daily_quota_exceeded']);
  assert.deepEqual(await used(), [5, 5]);

  world.clock.set('2027-01-31T00:00:00Z');
  await account.setPlan('paid_tier_1', { expiresAt: new Date('2027-01-31T12:00:00Z') });
  assert.deepEqual(await sendSix(), ['200', '200']);
  assert.deepEqual(await used(), [5, 0]);

  world.clock.set('2027-01-31T12:00:00Z');
  assert.deepEqual(await sendSix(), ['200', '402 plan_required']);
  world.clock.set('2027-02-01T00:00:00Z');
  assert.equal(await outcome(account.send()), '402 plan_required');
  const { sentMonth, quotaUsed, monthlyQuota, resetsAt } = await ok(account.api.get('/usage'));
  assert.deepEqual([sentMonth, quotaUsed, monthlyQuota, resetsAt], [0, 10, 10, null]);
});
