import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addMs, DAY_MS, PLANS } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { writeLocalReceipt } from '../../dev/local-receipts.js';
import { JobQueue } from '../../server/src/database/job-queue.js';
import { QUEUES } from '../../server/src/database/queues.js';
import { LinksService } from '../../server/src/pages/links.service.js';
import { ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { assertRollupsEqualRecount } from '../support/recount.js';
import { pageVisitor, tablesHolding } from '../support/web-pages.js';
import { startWorld } from '../support/world.js';

// Jobs wait in their queues until the last test starts the workers.
const world = await startWorld({ settings: { WORK_QUEUE: 'false' } });
after(() => world.close());

const visitor = pageVisitor(world.url);
const deleteAs = ({ email, password }) => visitor.send('/delete-account', { email, password });
const signIn = ({ email, password }) => outcome(world.as().post('/session', { email, password }));

function buy(account, subscriptionId) {
  const { productId } = PLANS.paid_tier_1;
  const receipt = writeLocalReceipt({ subscriptionId, productId, expiresAt: addMs(new Date(), DAY_MS) });
  return ok(account.api.post('/purchases', { productId, receipt }));
}

/** An account with a row in every table. Its `traces` are texts by which such a row is known. */
async function busyAccount() {
  const account = await world.createAccount({ plan: 'paid_tier_2' });
  const member = await account.addMember();
  await buy(account, account.id);
  await account.addHistory(2, { status: 'bounced' });
  const queued = await ok(account.send({ to: `${account.id}@example.org` }, { 'Idempotency-Key': 'once' }));
  await account.send({ from: 'hello@unknown.example.net' });
  const domain = await ok(account.api.post('/domains', { name: `old.${account.domain}` }));
  await ok(account.api.delete(`/domains/${domain.id}`));
  await visitor.send('/reset-password', { email: member.email });
  await world.app.get(LinksService).issue({ purpose: 'signup', email: account.email });
  await world.query(
    `INSERT INTO pgboss.archive SELECT * FROM pgboss.job WHERE name = 'notices' AND data ->> 'to' = $1`,
    [account.email],
  );
  const [session] = await world.query('SELECT id FROM sessions WHERE user_id = $1', [account.userId]);
  const people = [account, member].flatMap(({ email, userId }) => [email, userId]);
  const traces = [account.id, account.domain, account.key.id, queued.id, session.id, ...people];
  return { ...account, member, traces };
}

async function assertShutOut(account) {
  assert.equal(await outcome(account.send()), '401 invalid_api_key');
  for (const user of [account, account.member]) {
    assert.equal(await outcome(user.api.get('/account')), '401 invalid_token');
    assert.equal(await signIn(user), '401 invalid_credentials');
  }
}

test('a whole backlog can be dropped from a queue that was empty when last analysed', async () => {
  const queue = world.app.get(JobQueue);
  const { manager } = world.app.get(DataSource);
  for (const length of [400, 20_000]) {
    const ids = Array.from({ length }, () => randomUUID());
    await world.query(`INSERT INTO pgboss.job (name, id) SELECT 'deliveries', unnest($1::uuid[])`, [ids]);
    await queue.remove(manager, QUEUES.deliveries, ids);
    assert.deepEqual(await world.query('SELECT count(*) FROM pgboss.job'), [{ count: 0 }]);
    await world.query('ANALYZE pgboss.job');
  }
});

test('a member is told that only the owner can delete', async () => {
  const member = await (await world.createAccount()).addMember();
  const { status, html } = await deleteAs(member);
  assert.equal(status, 403);
  assert.match(html, /Only the account’s owner can delete it/);
  assert.equal(await outcome(member.api.get('/account')), '200');
});

test('wrong passwords count towards the sign-in lock, and an unknown address looks the same', async () => {
  const account = await world.createAccount();
  const wrongTry = async (email) => {
    const { status, html } = await deleteAs({ email, password: 'wrong' });
    assert.equal(status, 401);
    return html.replace(email, '');
  };
  for (let tries = 0; tries < 10; tries += 1) {
    assert.equal(await wrongTry(account.email), await wrongTry('nobody@example.com'));
  }
  assert.match((await deleteAs(account)).html, /Account locked after too many tries. Wait 15 min/);
  assert.equal(await signIn(account), '423 account_locked');
  assert.equal(await outcome(account.api.get('/account')), '200');
});

test('deleting leaves no row of the account in any table, and all of its neighbour’s', async () => {
  const [account, neighbour] = [await busyAccount(), await busyAccount()];
  const filled = await tablesHolding(world, account.traces);
  const unfilled = await world.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND 'public.' || tablename <> ALL($1)`,
    [filled],
  );
  assert.deepEqual(unfilled, [{ tablename: 'migrations' }], 'busyAccount must fill every table');

  const pages = await Promise.all([deleteAs(account), deleteAs(account)]);
  assert.match(
    pages
      .map(({ status }) => status)
      .sort()
      .join(),
    /^200,(200|401)$/,
  );
  assert.match(pages.find(({ status }) => status === 200).html, /cancel it in the App Store or Google Play/);
  assert.deepEqual(await tablesHolding(world, account.traces), []);
  assert.deepEqual(await tablesHolding(world, neighbour.traces), filled);
  await assertShutOut(account);
});

test('a long history is shut off at once and erased by jobs, and its queued mail is dropped', async () => {
  const [account, neighbour] = [await busyAccount(), await busyAccount()];
  await account.addHistory(20_500, { createdAt: addMs(new Date(), -DAY_MS) });
  assert.equal((await deleteAs(account)).status, 200);
  await assertShutOut(account);
  assert.ok((await tablesHolding(world, [account.id])).includes('public.sends'));

  world.app.get(JobQueue).startWorkers();
  await eventually(async () => assert.deepEqual(await world.query('SELECT name FROM pgboss.job'), []));
  assert.deepEqual(await tablesHolding(world, account.traces), []);
  const mailCount = ({ traces }) =>
    world.smtp.inbox.filter(({ to }) => traces.some((trace) => to.includes(trace))).length;
  assert.deepEqual([mailCount(account), mailCount(neighbour)], [0, 3]);
  await assertRollupsEqualRecount(world.query);

  const again = await world.createAccount({ email: account.email });
  assert.equal((await buy(again, account.id)).active, true);
});
