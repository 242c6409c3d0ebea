import assert from 'node:assert/strict';
import { test } from 'node:test';
import { errorSchema } from '@postlark/contract';
import fc from 'fast-check';
import PostalMime from 'postal-mime';
import { ok, outcome } from '../support/api-caller.js';
import { filledTo, startCappedWorld } from '../support/capped-server.js';
import { eventually } from '../support/eventually.js';
import { damaged, hostileBody, hostileText } from '../support/hostile-input.js';

const world = await startCappedWorld({ WORK_QUEUE: 'true' });
const paid = await world.createAccount({ plan: 'paid_tier_1' });
const INVALID = '400 validation_error';

/** Whatever the input, the answer is a success or a well-formed refusal. */
function fuzz(input, call, numRuns = 200) {
  const property = fc.asyncProperty(input, async (value) => {
    const { status, body } = await call(value);
    assert.ok(status < 500, JSON.stringify(body));
    if (status >= 400) assert.equal(errorSchema.parse(body).statusCode, status);
  });
  return fc.assert(property, { seed: 8, numRuns, timeout: 20_000 });
}

test('fuzzed mail is refused, or arrives with the subject as written and no header of its own making', async () => {
  const good = paid.mail({
    cc: 'Jo <jo@example.org>',
    bcc: '',
    reply_to: '"Help" <help@example.org>',
    html: '<p>Hi',
  });
  const subjects = new Map();
  const send = async (body) => {
    const answer = await paid.key.api.post('/emails', body);
    for (const id of answer.body.ids ?? [])
      subjects.set(`<${id}@${paid.domain}>`, JSON.parse(body.trim()).subject);
    return answer;
  };
  await fuzz(hostileBody(good), send, 600);

  const arrived = () => world.smtp.inbox.filter(({ to }) => to !== paid.email);
  assert.ok(subjects.size > 50);
  await eventually(() => assert.equal(arrived().length, subjects.size));
  for (const { raw } of arrived()) {
    const { messageId, subject, headers } = await PostalMime.parse(raw);
    assert.equal(subject.trim(), subjects.get(messageId).trim());
    for (const { key } of headers) {
      assert.match(
        key,
        /^(dkim-signature|from|to|cc|reply-to|subject|message-id|date|mime-version|content-.+)$/,
      );
    }
  }
});

test('fuzzed bodies of the other routes', async () => {
  const { api, email, password } = await world.createAccount();
  await fuzz(hostileBody({ email, password }), (body) => world.as().post('/session', body));
  await fuzz(hostileBody({ name: 'staging', permission: 'full' }), (body) => api.post('/keys', body));
  await fuzz(hostileBody({ name: 'a.test' }), (body) => paid.api.post('/domains', body));
});

test('fuzzed cursors, search terms, filters, ids and headers', async () => {
  await paid.addHistory(2);
  const { nextCursor, items } = await ok(paid.api.get('/sends', { limit: 1 }));
  const position = Buffer.from(nextCursor, 'base64url').toString();
  const time = fc.oneof(
    damaged('2020-01-31T09:00:00Z'),
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.constantFrom('0000-01-01T00:00:00+23:00', '9999-12-31T23:00:00-23:00'),
  );
  const parameters = {
    cursor: fc.oneof(
      damaged(nextCursor),
      damaged(position).map((text) => Buffer.from(text).toString('base64url')),
    ),
    q: fc.oneof(hostileText, damaged(`<${items[0].id}@example.com>`)),
    since: time,
    until: time,
    status: damaged('bounced'),
    cause: damaged('policy'),
    limit: fc.oneof(damaged('5'), fc.double()),
  };
  for (const [name, input] of Object.entries(parameters)) {
    await fuzz(input, (value) => paid.api.get('/sends', { [name]: value }), 80);
  }
  await fuzz(fc.record({ since: time, until: time }), (query) => paid.api.get('/sends/counts', query), 80);

  const urlText = fc.string({
    unit: fc.constantFrom('%', '%00', '%ED%A0%80', '%C0', '?q=', '&q=', '&limit[]=', 'a'),
  });
  await fuzz(urlText, (text) => paid.api.get(`/sends/${text}`), 80);
  await fuzz(urlText, (text) => paid.api.get(`/sends?q=${text}`), 80);

  const headerText = fc.string({ unit: fc.constantFrom(...'a "\\{}\',\xff\x85', 'sk_live_', 'pl_session_') });
  await fuzz(headerText, (text) => world.as(text).get('/usage'), 80);
  await fuzz(headerText, (text) => paid.send({}, { 'Idempotency-Key': text }), 40);
});

test('each limit admits its last value, and refuses the next', async () => {
  const addresses = (count) => Array.from({ length: count }, (_, index) => `customer-${index}@example.org`);
  const mail = JSON.stringify(paid.mail({ text: '…' }));
  const key = '{"name":"padded","permission":"full"…}';
  const limits = {
    recipients: [50, INVALID, (count) => paid.send({ cc: addresses(20), bcc: addresses(count - 1) })],
    subject: [998, INVALID, (count) => paid.send({ subject: '😀'.repeat(count) })],
    'Idempotency-Key': [256, INVALID, (count) => paid.send({}, { 'Idempotency-Key': 'k'.repeat(count) })],
    'page size': [100, INVALID, (limit) => paid.api.get('/sends', { limit })],
    search: [1000, INVALID, (count) => paid.api.get('/sends', { q: '語'.repeat(count) })],
    'mail body': [
      2 * 1024 * 1024,
      '413 payload_too_large',
      (size) => paid.key.api.post('/emails', filledTo(size, mail)),
    ],
    'other bodies': [
      16 * 1024,
      '413 payload_too_large',
      (size) => paid.api.post('/keys', filledTo(size, key, ' ')),
    ],
  };
  for (const [name, [last, refusal, call]] of Object.entries(limits)) {
    assert.match(await outcome(call(last)), /^20[01]$/, name);
    assert.equal(await outcome(call(last + 1)), refusal, name);
  }
  assert.equal(await outcome(paid.api.get('/sends', { q: 'x'.repeat(20_000) })), INVALID);
});

test('the hundredth active key is the last, until one is revoked', async () => {
  const { api, key } = await world.createAccount();
  const create = (_, index) => outcome(api.post('/keys', { name: `key ${index}`, permission: 'full' }));
  const outcomes = await Promise.all(Array.from({ length: 100 }, create));
  assert.deepEqual(outcomes.sort(), [...Array(99).fill('201'), INVALID]);
  await ok(api.delete(`/keys/${key.id}`));
  await ok(api.post('/keys', { name: 'replacement', permission: 'full' }));
});

test('a huge or deeply nested field is refused by name', async () => {
  const fields = {
    attachments: JSON.stringify([{ filename: 'a.pdf', content: Buffer.alloc(200_000) }]),
    cc: JSON.stringify(Array(60).fill('jo@example.org,'.repeat(2000))),
    bcc: '['.repeat(500_000) + ']'.repeat(500_000),
    html: `${'{"a":'.repeat(19_000)}0${'}'.repeat(19_000)}`,
    reply_to: '['.repeat(19_000) + ']'.repeat(19_000),
  };
  for (const [name, json] of Object.entries(fields)) {
    const mail = JSON.stringify(paid.mail({ [name]: '…' })).replace('"…"', json);
    const { status, body } = await paid.key.api.post('/emails', mail);
    assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [name]]);
  }
  assert.equal(await outcome(world.as().post('/session', '['.repeat(8000) + ']'.repeat(8000))), INVALID);
});

test('a body of another type is told which header to send, whatever its size', async () => {
  for (const type of ['text/plain', 'application/x-www-form-urlencoded']) {
    for (const text of ['Hello', 'x'.repeat(30_000)]) {
      const { body } = await paid.send({ text }, { 'Content-Type': type });
      assert.match(body.message, /Content-Type: application\/json/);
    }
  }
});
