import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@postlark/contract';
import { ok } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { startFaultyLink } from '../support/faulty-link.js';
import { startFaultyRelay } from '../support/faulty-relay.js';
import { assertRollupsEqualRecount } from '../support/recount.js';
import { startWorld } from '../support/world.js';

const relay = await startFaultyRelay({ size: 100_000 });
const link = await startFaultyLink({ host: '127.0.0.1', port: relay.port });
const world = await startWorld({ settings: { SMTP_URL: `smtp://127.0.0.1:${link.port}` } });
after(async () => {
  await Promise.all([world.close(), relay.close()]);
  link.cut();
});
afterEach(() => {
  relay.recover();
  world.clock.reset();
  return assertRollupsEqualRecount(world.query);
});

async function createAccount() {
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  // The notice of its first key must not meet a test's fault.
  await eventually(() => assert.ok(relay.arrivals.some(({ to }) => to === account.email)));
  return account;
}

const paid = await createAccount();

const sendWhen = (account, id, holds) =>
  eventually(async () => {
    const send = await ok(account.api.get(`/sends/${id}`));
    assert.ok(holds(send), JSON.stringify(send));
    return send;
  });

/** Sends a mail, and gives its send after the first attempt. */
async function attempt(account, fields) {
  const { id } = await ok(account.send(fields));
  return sendWhen(account, id, ({ cause }) => cause !== null);
}

const retryNow = (id) => world.query('UPDATE pgboss.job SET start_after = now() WHERE id = $1', [id]);

async function assertArrivesOnce(account, id) {
  relay.recover();
  await retryNow(id);
  const send = await sendWhen(account, id, ({ status }) => status === 'delivered');
  assert.deepEqual([send.cause, send.bounceReason], [null, null]);
  assert.equal(relay.arrivals.filter((mail) => mail.id === id).length, 1);
}

for (const [step, reply, status, cause] of [
  ['greeting', '554 5.3.2 No service here', 'queued', 'relay_refused'],
  ['greeting', '421 4.3.2 Too busy', 'queued', 'relay_refused'],
  ['sender', '550 5.1.8 Sender rejected', 'queued', 'relay_refused'],
  ['recipient', '554 5.7.1 Relay access denied', 'queued', 'relay_refused'],
  ['recipient', '530 Authentication required', 'queued', 'relay_refused'],
  ['recipient', '452 4.2.2 Over quota', 'queued', 'mailbox_full'],
  ['data', '451 4.3.0 Queue file write error', 'queued', 'server_busy'],
  ['recipient', '550 5.1.1 No such user', 'bounced', 'no_such_mailbox'],
  ['recipient', '550 Go away', 'bounced', 'other'],
  ['data', '554 5.7.1 Looks like spam', 'bounced', 'policy'],
]) {
  test(`"${reply}" at the ${step} leaves the send ${status}`, async () => {
    relay.refuse(step, reply);
    if (step === 'greeting') await link.restore();
    const send = await attempt(paid);
    assert.deepEqual([send.status, send.cause, send.bounceReason], [status, cause, reply]);
    if (status === 'queued') await assertArrivesOnce(paid, send.id);
    assert.deepEqual(await world.query('SELECT id FROM pgboss.job WHERE id = $1', [send.id]), []);
  });
}

test('a mail over the relay’s SIZE bounces, and the next one goes', async () => {
  const { status, cause } = await attempt(paid, { text: 'x'.repeat(100_000) });
  assert.deepEqual([status, cause], ['bounced', 'message_too_large']);
  await assertArrivesOnce(paid, (await ok(paid.send())).id);
});

test('with no connection, a send is retried within 10 s, and its reason does not show the relay', async () => {
  link.cut();
  const { id, status, cause, bounceReason } = await attempt(paid);
  const [{ seconds }] = await world.query(
    'SELECT extract(epoch FROM start_after - created_on) AS seconds FROM pgboss.job WHERE id = $1',
    [id],
  );
  await link.restore();
  assert.deepEqual([status, cause], ['queued', 'relay_unreachable']);
  assert.doesNotMatch(bounceReason, /127\.0/);
  assert.ok(seconds > 1 && seconds < 9, `the wait is ${seconds} s`);
  await assertArrivesOnce(paid, id);
});

test('a send is failed after 24 hours, with the latest reason, and its body is dropped', async () => {
  world.clock.set(Date.now());
  relay.refuse('recipient', '451 4.3.0 First');
  const { id } = await attempt(paid);
  for (const [laterMs, reply, status] of [
    [DAY_MS - MINUTE_MS, '451 4.3.0 Second', 'queued'],
    [MINUTE_MS, '452 4.2.2 Third', 'failed'],
  ]) {
    world.clock.advance(laterMs);
    relay.refuse('recipient', reply);
    await retryNow(id);
    assert.equal((await sendWhen(paid, id, ({ bounceReason }) => bounceReason === reply)).status, status);
  }
  assert.deepEqual(await world.query('SELECT id FROM messages UNION SELECT id FROM pgboss.job'), []);
});

test('accepted mail goes out after its key is revoked and its plan has lapsed', async () => {
  const account = await createAccount();
  relay.refuse('recipient', '451 4.3.0 Later');
  const { id } = await attempt(account);
  await ok(account.api.delete(`/keys/${account.key.id}`));
  await account.setPlan('free');
  await assertArrivesOnce(account, id);
});

test('mail whose DKIM key will not open waits, unsent, until it does', async () => {
  const account = await createAccount();
  const flipKeyBit = () =>
    world.query(
      'UPDATE domains SET sealed_dkim_key = set_bit(sealed_dkim_key, 0, 1 - get_bit(sealed_dkim_key, 0)) WHERE name = $1',
      [account.domain],
    );
  await flipKeyBit();
  const { id, status, bounceReason } = await attempt(account);
  assert.equal(status, 'queued');
  assert.match(bounceReason, /could not be signed/);
  await flipKeyBit();
  await assertArrivesOnce(account, id);
});

test('the service’s own notices outlast a relay that is down', async () => {
  const notices = () => relay.arrivals.filter(({ to }) => to === paid.email).length;
  const before = notices();
  link.cut();
  await paid.createKey();
  const id = await eventually(async () => {
    const [job] = await world.query(`SELECT id FROM pgboss.job WHERE name = 'notices' AND state = 'retry'`);
    return job.id;
  });
  await link.restore();
  await retryNow(id);
  await eventually(() => assert.equal(notices(), before + 1));
});
