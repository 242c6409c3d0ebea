import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { generateSecret } from '../../server/src/keys/key-secret.js';
import { ok, outcome } from '../support/api-caller.js';
import { filledTo, startCappedWorld } from '../support/capped-server.js';
import { eventually } from '../support/eventually.js';
import { startFaultyRelay } from '../support/faulty-relay.js';
import { beginPost } from '../support/partial-request.js';

const LIMIT = 2 * 1024 * 1024;

const relay = await startFaultyRelay();
const world = await startCappedWorld({ WORK_QUEUE: 'true', SMTP_URL: relay.url, SMTP_CONNECTIONS: '100' });
after(() => relay.close());

const paid = await world.createAccount({ plan: 'paid_tier_1' });
// One character beyond Latin-1 doubles the memory that the whole text takes.
const largeMail = (account, fields, filler) =>
  filledTo(LIMIT, JSON.stringify(account.mail({ text: '€…', ...fields })), filler);

const begin = (secret, length) => beginPost(`${world.url}/emails`, secret, { length });
const times = (count, start) => Promise.all(Array.from({ length: count }, start));

// Not fetch, which would copy the body for each request.
async function post(secret, bytes) {
  const { request, answer } = await begin(secret, bytes.length);
  request.end(bytes);
  return answer;
}

test('2 MB to 50 recipients is delivered to each', async () => {
  const to = Array.from({ length: 50 }, (_, index) => `customer-${index}@example.org`);
  const { ids } = await ok(post(paid.key.secret, largeMail(paid, { to }, 'A line of text.\\n')));
  const arrived = () => relay.arrivals.filter(({ size }) => size > LIMIT).map(({ id }) => id);
  await eventually(() => assert.deepEqual(arrived().sort(), ids.toSorted()), 120_000);
});

test('hundreds of 2 MB bodies at once are each answered, and the honest ones accepted', async () => {
  relay.refuse('recipient', '550 5.1.1 No such user');
  const { secret } = paid.key;
  const manyFields = Array.from({ length: 200_000 }, (_, index) => `"${index.toString(36)}":0`);
  const floods = [
    [100, '200', secret, largeMail(paid)],
    [110, '401 invalid_api_key', generateSecret(), largeMail(paid)],
    [30, '400 validation_error', secret, Buffer.from(`${'['.repeat(LIMIT / 2)}${']'.repeat(LIMIT / 2)}`)],
    [30, '400 validation_error', secret, Buffer.from(`{${manyFields}}`)],
    [30, '400 validation_error', secret, filledTo(LIMIT, '{"to":[…{}]}', '{},')],
  ];
  await Promise.all(
    floods.map(async ([count, expected, ...request]) => {
      assert.deepEqual(new Set(await times(count, () => outcome(post(...request)))), new Set([expected]));
    }),
  );
  assert.equal((await ok(paid.api.get('/sends/counts'))).all, 150);
});

test('a bad key or a length past the limit is refused before any of the body is sent', async () => {
  const [keyless, tooLong] = await Promise.all([begin('made-up', LIMIT), begin(paid.key.secret, LIMIT + 1)]);
  assert.equal(await outcome(keyless.answer), '401 invalid_api_key');
  assert.equal(await outcome(tooLong.answer), '413 payload_too_large');
});

test('clients that stall hold up no other sender', async (t) => {
  const other = await world.createAccount();
  const nearlyAll = largeMail(other).subarray(0, -1);
  const announced = await times(80, () => begin(paid.key.secret, LIMIT));
  const unfinished = await times(80, () => begin(other.key.secret, LIMIT));
  const stalled = [...announced, ...unfinished].map(({ request }) => request);
  t.after(() => stalled.forEach((request) => request.destroy()));
  for (const { request } of unfinished) request.write(nearlyAll);

  await ok(post(paid.key.secret, largeMail(paid)));
  await ok(other.send());
  assert.ok(
    stalled.every(({ destroyed }) => !destroyed),
    'nobody had to be cut off first',
  );

  for (const request of stalled) request.destroy();
  await ok(post(other.key.secret, largeMail(other)));
});

test('a chunked body has the same limit', async () => {
  for (const [extra, expected] of [
    ['', '200'],
    [' ', '413 payload_too_large'],
  ]) {
    const { request, answer } = await begin(paid.key.secret);
    request.write(largeMail(paid));
    request.end(extra);
    assert.equal(await outcome(answer), expected);
  }
});
