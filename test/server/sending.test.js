import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS, sendDetailSchema } from '@postlark/contract';
import { Resend } from 'resend';
import { ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { MAIL_DOMAIN, startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());
afterEach(() => world.clock.reset());

const paid = await world.createAccount({ plan: 'paid_tier_1' });
const sentMonth = async (account) => (await ok(account.api.get('/usage'))).sentMonth;

const settled = (account, id) =>
  eventually(async () => {
    const send = sendDetailSchema.parse(await ok(account.api.get(`/sends/${id}`)));
    assert.notEqual(send.status, 'queued');
    return send;
  });

test('the resend client sends through the API, and reads its refusals', async () => {
  const resend = new Resend(paid.key.secret, { baseUrl: world.url });
  const mail = {
    from: `Shop <${paid.sender}>`,
    to: ['client@example.org'],
    subject: 'Hello',
    html: '<p>Hi</p>',
  };
  const { data } = await resend.emails.send({ ...mail, replyTo: 'help@example.com' });

  const send = await settled(paid, data.id);
  assert.deepEqual([send.status, send.to, send.from], ['delivered', 'client@example.org', mail.from]);
  assert.equal(send.key.name, 'production');
  const [arrived] = await world.mailTo('client@example.org');
  assert.equal(arrived.messageId, `<${data.id}@${paid.domain}>`);
  assert.equal(arrived.replyTo[0].address, 'help@example.com');

  const { error } = await resend.emails.send({ ...mail, tags: [{ name: 'a', value: 'b' }] });
  assert.equal(error.message, 'tags: This field is not supported.');
});

test('each recipient gets one copy, with no Bcc header and a return address of its own', async () => {
  const fields = {
    to: ['One <one@example.org>', ' ONE@Example.org\r\n'],
    cc: 'two@example.org',
    bcc: ['three@example.org'],
  };
  const { id, ids } = await ok(paid.send(fields));
  const sends = await Promise.all(ids.map((each) => settled(paid, each)));
  const recipients = sends.map(({ to }) => to);
  assert.equal(id, ids[0]);
  assert.deepEqual(recipients, ['one@example.org', 'two@example.org', 'three@example.org']);

  const copies = (await Promise.all(recipients.map(world.mailTo))).flat();
  assert.equal(new Set(copies.map(({ returnAddress }) => returnAddress)).size, 3);
  for (const { raw, returnAddress } of copies) {
    assert.doesNotMatch(raw.toString(), /three@|^bcc:/im);
    assert.match(returnAddress, new RegExp(`^[a-z0-9-]{1,64}@send\\.${paid.domain}$`));
  }
  assert.deepEqual(
    await world.query('SELECT id FROM messages'),
    [],
    'a body is dropped once its sends are out',
  );
});

test('names, subjects and bodies in any script arrive as written', async () => {
  const mail = {
    from: `"Café, \\"Zoë\\"" <${paid.sender}>`,
    subject: 'مرحبا 👋 注文',
    text: 'Строка\n.\nend',
  };
  await settled(paid, (await ok(paid.send({ ...mail, to: '名前 <scripts@example.org>' }))).id);
  const [{ from, to, subject, text }] = await world.mailTo('scripts@example.org');
  assert.deepEqual([from.name, to[0].name, subject], ['Café, "Zoë"', '名前', mail.subject]);
  assert.equal(text.replaceAll('\r', '').trim(), mail.text);
});

test('a null or empty optional field is absent', async () => {
  const { ids } = await ok(paid.send({ cc: null, bcc: [], reply_to: '', html: '' }));
  assert.equal(ids.length, 1);
});

test('a bad request is refused whole, naming the field', async () => {
  const before = await sentMonth(paid);
  const faults = [
    ['to', ['fine@example.org', 'jo smith@example.org']],
    ['to', []],
    ['to', undefined],
    ['cc', 'Jo\r\nBcc: x@example.org <jo@example.org>'],
    ['from', [paid.sender, paid.sender]],
    ['subject', 'Hi\nBcc: x@example.org'],
    ['subject', '  '],
    ['text', null],
    ['text', 'a\0b'],
    ['html', '\ud800'],
    ['attachments', [{ filename: 'a.pdf' }]],
  ];
  for (const [field, value] of faults) {
    const { status, body } = await paid.send({ [field]: value });
    assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [field]], JSON.stringify(value));
  }
  assert.equal(await sentMonth(paid), before);
});

test('the test sender reaches only the verified address, and any other needs a verified domain', async () => {
  const free = await world.createAccount();
  const other = await world.createAccount({ plan: 'paid_tier_1' });
  const testSender = `test@${MAIL_DOMAIN}`;
  const cases = [
    [free, { from: testSender.toUpperCase(), to: `Me <${free.email.toUpperCase()}>` }, '200'],
    [free, { to: 'customer@example.org' }, '402 plan_required'],
    [free, { bcc: 'customer@example.org' }, '402 plan_required'],
    [free, { from: paid.sender }, '402 plan_required'],
    [paid, { from: testSender, to: paid.email }, '200'],
    [paid, { from: paid.sender.toUpperCase() }, '200'],
    [paid, { from: testSender }, '403 domain_not_verified'],
    [paid, { from: `no-reply@${MAIL_DOMAIN}`, to: paid.email }, '403 domain_not_verified'],
    [paid, { from: `hello@sub.${paid.domain}` }, '403 domain_not_verified'],
    [paid, { from: other.sender }, '403 domain_not_verified'],
  ];
  for (const [account, fields, expected] of cases) {
    assert.equal(await outcome(account.send(fields)), expected, JSON.stringify(fields));
  }

  await other.setPlan('paid_tier_1', { expiresAt: world.clock.now() });
  assert.equal(await outcome(other.send()), '402 plan_required', 'a lapsed plan is Free again');
});

test('an Idempotency-Key makes one send for 24 hours, and remembers no refusal', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  const headers = { 'Idempotency-Key': 'order-1' };
  assert.equal(await outcome(account.send({ from: 'a@example.net' }, headers)), '403 domain_not_verified');

  const answers = await Promise.all(Array.from({ length: 10 }, () => ok(account.send({}, headers))));
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.equal(await sentMonth(account), 1);
  assert.equal(await outcome(account.send({ subject: 'Other' }, headers)), '409 invalid_idempotent_request');
  assert.notEqual((await ok(paid.send({}, headers))).id, answers[0].id, 'it is scoped to the account');

  world.clock.advance(DAY_MS);
  assert.notEqual((await ok(account.send({}, headers))).id, answers[0].id);
});
