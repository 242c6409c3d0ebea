import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { addMs, DAY_MS, entitlementSchema, PLANS } from '@postlark/contract';
import fc from 'fast-check';
import { writeLocalReceipt } from '../../dev/local-receipts.js';
import { createLocalVerifier } from '../../dev/server/local-verifier.js';
import { ok, outcome } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';

const STARTER = 'paid_tier_1';
const GROWTH = 'paid_tier_2';

const purchaseVerifier = createLocalVerifier();
const world = await startWorld({ purchaseVerifier });
after(() => world.close());
afterEach(() => world.clock.reset());

const start = new Date();
const day = (number) => addMs(start, number * DAY_MS).toISOString();

function purchase(plan, lastDay, subscriptionId = randomUUID()) {
  const { productId } = PLANS[plan];
  const receipt = writeLocalReceipt({ subscriptionId, productId, expiresAt: new Date(day(lastDay)) });
  return { productId, receipt };
}

const report = (user, body) => user.api.post('/purchases', body);
const entitlement = async (user) => entitlementSchema.parse(await ok(user.api.get('/entitlement')));

async function planOn(dayNumber, account) {
  world.clock.set(day(dayNumber));
  const { plan, monthlyQuota, renewsAt } = await ok(account.api.get('/account'));
  return [plan, monthlyQuota, renewsAt];
}

test('a purchase gives its plan until it lapses', async () => {
  const account = await world.createAccount();
  const none = { productId: null, active: false, expiresAt: null, purchasesAvailable: true };
  assert.deepEqual(await entitlement(account), none);
  for (let sent = 0; sent < 5; sent += 1) await ok(account.send());

  const bought = { ...none, productId: PLANS[STARTER].productId, active: true, expiresAt: day(10) };
  assert.deepEqual(await ok(report(account, purchase(STARTER, 10))), bought);
  assert.equal(await outcome(account.send()), '200');
  assert.deepEqual(await planOn(9, account), [STARTER, 10_000, day(10)]);
  assert.deepEqual(await planOn(10, account), ['free', 10, null]);
  assert.deepEqual(await entitlement(account), { ...bought, active: false });
});

test('a renewal extends the plan, and the earlier receipt then changes nothing', async () => {
  const account = await world.createAccount();
  const id = randomUUID();
  const ends = [];
  for (const lastDay of [10, 10, 20, 10]) {
    ends.push((await ok(report(account, purchase(STARTER, lastDay, id)))).expiresAt);
  }
  assert.deepEqual(ends, [day(10), day(10), day(20), day(20)]);
});

test('whatever the order of the receipts, the account has the highest plan that is paid for', async () => {
  const account = await world.createAccount();
  const receipt = fc.tuple(fc.constantFrom(STARTER, GROWTH), fc.integer({ min: -5, max: 20 }));
  const property = fc.asyncProperty(
    fc.array(receipt, { maxLength: 4 }),
    fc.nat(20),
    async (receipts, today) => {
      world.clock.reset();
      await account.setPlan('free');
      for (const [plan, lastDay] of receipts) await ok(report(account, purchase(plan, lastDay)));

      const endOf = (wanted) =>
        Math.max(...receipts.filter(([plan]) => plan === wanted).map(([, end]) => end));
      const best = [GROWTH, STARTER].find((plan) => endOf(plan) > today);
      const expected = best ? [best, PLANS[best].monthlyQuota, day(endOf(best))] : ['free', 10, null];
      assert.deepEqual(await planOn(today, account), expected);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test('a purchase takes nothing from an operator’s grant', async () => {
  const account = await world.createAccount({ plan: STARTER, quota: null });
  await ok(report(account, purchase(STARTER, 20)));
  assert.deepEqual(await planOn(0, account), [STARTER, null, null]);
  await ok(report(account, purchase(GROWTH, 10)));
  assert.deepEqual(await planOn(0, account), [GROWTH, null, day(10)]);
  assert.deepEqual(await planOn(25, account), [STARTER, null, null]);
});

test('one subscription serves one account, also when several report it at once', async () => {
  const accounts = await Promise.all([1, 2, 3, 4].map(() => world.createAccount()));
  const id = randomUUID();
  const reportAll = (body) => Promise.all(accounts.map((account) => outcome(report(account, body))));

  const outcomes = await reportAll(purchase(GROWTH, 10, id));
  assert.deepEqual(outcomes.toSorted(), ['200', ...Array(3).fill('409 receipt_in_use')]);
  assert.deepEqual(await reportAll(purchase(GROWTH, 20, id)), outcomes);
  for (const [index, account] of accounts.entries()) {
    assert.equal((await entitlement(account)).active, outcomes[index] === '200');
  }
});

test('an expired, forged or mislabelled receipt grants nothing', async () => {
  const account = await world.createAccount();
  const { productId } = PLANS[GROWTH];
  assert.equal((await ok(report(account, purchase(GROWTH, -1)))).active, false);
  for (const body of [
    { ...purchase(STARTER, 10), productId },
    { ...purchase(STARTER, 10), productId: 'postlark.other' },
    { productId, receipt: 'paid' },
    { productId, receipt: '\0' },
    { productId },
  ]) {
    assert.equal(await outcome(report(account, body)), '400 validation_error');
  }
  assert.deepEqual(await planOn(0, account), ['free', 10, null]);
});

test('only the owner buys, and a member sees the result', async () => {
  const account = await world.createAccount();
  const member = await account.addMember();
  const body = purchase(STARTER, 10);
  for (const caller of [member, await account.createKey({ permission: 'full' })]) {
    assert.equal(await outcome(report(caller, body)), '403 forbidden');
  }
  assert.deepEqual(await ok(report(account, body)), await entitlement(member));
});

test('a store that cannot be reached gives 503, and the receipt works afterwards', async (t) => {
  const account = await world.createAccount();
  const body = purchase(STARTER, 10);
  t.mock.method(purchaseVerifier, 'verify', () => Promise.reject(new Error('timed out')), { times: 1 });
  assert.equal(await outcome(report(account, body)), '503 unavailable');
  assert.equal((await ok(report(account, body))).active, true);
  assert.ok(!world.logLines.join('').includes(body.receipt));
});

test('a server with no verifier says so, and accepts no receipt', async (t) => {
  const release = await startWorld({ purchaseVerifier: undefined });
  t.after(() => release.close());
  const account = await release.createAccount();
  assert.equal(await outcome(report(account, purchase(STARTER, 10))), '503 unavailable');
  const { active, purchasesAvailable } = await entitlement(account);
  assert.deepEqual([active, purchasesAvailable], [false, false]);
});
