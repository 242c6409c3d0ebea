import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS, usageSchema } from '@postlark/contract';
import { ok } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());
beforeEach(() => world.clock.set('2027-03-10T14:30:00Z'));

const usageOf = async (account) => usageSchema.parse(await ok(account.api.get('/usage')));

test('a new account has nothing to compare, forecast or warn of', async () => {
  const { hasSent, comparisons, pace, waiting, refused, periodStart } = await usageOf(
    await world.createAccount(),
  );
  assert.deepEqual([hasSent, pace, waiting, refused, periodStart], [false, null, null, null, '2027-03-01']);
  assert.deepEqual(comparisons.month, { current: 0, previous: 0 });
});

test('comparisons and the pace use completed hours on both sides', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1', quota: null });
  const history = {
    '02-10T13:59': 1,
    '02-10T14:00': 2,
    '03-03T13:59': 4,
    '03-03T14:00': 8,
    '03-09T13:59': 16,
    '03-09T14:10': 32,
    '03-10T00:00': 64,
    '03-10T14:10': 128,
  };
  for (const [time, count] of Object.entries(history)) {
    await account.addHistory(count, { createdAt: new Date(`2027-${time}Z`) });
  }

  const usage = await usageOf(account);
  assert.deepEqual(
    [usage.sentToday, usage.sentMonth, usage.monthlyQuota, usage.resetsAt],
    [192, 252, null, null],
  );
  assert.deepEqual(usage.comparisons, {
    today: { current: 64, previous: 16 },
    month: { current: 124, previous: 1 },
  });
  assert.deepEqual(usage.pace, { sent: 120, hours: 168 });
});

test('queued mail is reported once the oldest has waited over 5 minutes', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  await account.addHistory(1, { status: 'queued', reply: '452 4.2.2 Mailbox full' });
  world.clock.advance(5 * MINUTE_MS);
  await account.addHistory(2, { status: 'queued' });
  assert.equal((await usageOf(account)).waiting, null);

  world.clock.advance(1);
  const { waiting } = await usageOf(account);
  assert.deepEqual(waiting, { count: 3, oldestAt: '2027-03-10T14:30:00.000Z', cause: 'mailbox_full' });
});

test('each kind of refused request is counted for 24 hours, and none as a send', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  const refusals = [
    ['validation_error', () => account.send({ to: 'nobody' })],
    ['domain_not_verified', () => account.send({ from: 'hello@example.net' })],
    ['validation_error', () => account.key.api.post('/emails', '{ "to": ')],
    ['payload_too_large', () => account.send({ text: 'x'.repeat(2 * 1024 * 1024) })],
    ['key_revoked', () => account.api.delete(`/keys/${account.key.id}`).then(() => account.send())],
  ];
  for (const [index, [lastReason, beRefused]] of refusals.entries()) {
    world.clock.advance(20 * MINUTE_MS);
    await beRefused();
    const { refused, sentToday } = await usageOf(account);
    assert.deepEqual(refused, { count: index + 1, lastAt: world.clock.now().toISOString(), lastReason });
    assert.equal(sentToday, 0);
  }
  world.clock.advance(DAY_MS - 1);
  assert.equal((await usageOf(account)).refused.count, 1);
  world.clock.advance(1);
  assert.equal((await usageOf(account)).refused, null);
});
