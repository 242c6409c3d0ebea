import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, test } from 'node:test';
import nodemailer from 'nodemailer';
import { ENCLOSED_SEND_ID, returnedMail } from '../../server/test/fixtures/returned-mail/index.js';
import { ok } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { MAIL_DOMAIN, startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());

const COMPLAINTS = `complaints@${MAIL_DOMAIN}`;
const NOTICE = returnedMail('report-failed');
const listener = { host: '127.0.0.1', port: world.smtp.returnsPort };
const account = await world.createAccount({ plan: 'paid_tier_1' });

const read = ({ id }) => ok(account.api.get(`/sends/${id}`));
const statusOf = async (send) => (await read(send)).status;
const about = ({ id }, fixture) => returnedMail(fixture).replace(ENCLOSED_SEND_ID, id);

async function deliver(fields) {
  const to = `reader-${randomUUID()}@example.org`;
  const send = await ok(account.send({ to, ...fields }));
  await eventually(async () => assert.equal(await statusOf(send), 'delivered'));
  const [{ returnAddress }] = await world.mailTo(to);
  return { ...send, returnAddress };
}

/** Hands a mail to the listener, and gives its reply code. */
const sendBack = (to, raw) =>
  nodemailer
    .createTransport(listener)
    .sendMail({ envelope: { from: '', to }, raw })
    .catch((error) => error)
    .then(({ response }) => parseInt(response));

test('repeated bounces and complaints move the counts once each', async () => {
  const send = await deliver();
  const counts = async () => {
    const { all, delivered, bounced, complained } = await ok(account.api.get('/sends/counts'));
    return [all, delivered, bounced, complained];
  };
  const before = await counts();
  const changeAfter = async (to, raw) => {
    assert.deepEqual(await Promise.all([sendBack(to, raw), sendBack(to.toUpperCase(), raw)]), [250, 250]);
    return (await counts()).map((count, index) => count - before[index]);
  };

  assert.deepEqual(await changeAfter(send.returnAddress, NOTICE), [0, -1, 1, 0]);
  const { smtpCode, cause, bounceReason } = await read(send);
  assert.deepEqual([smtpCode, cause], ['5.1.1', 'no_such_mailbox']);
  assert.equal(bounceReason, '550 5.1.1 <customer@example.org>: no such mailbox');

  assert.deepEqual(await changeAfter(COMPLAINTS, about(send, 'feedback-abuse')), [0, -1, 0, 1]);
  assert.deepEqual(await changeAfter(send.returnAddress, NOTICE), [0, -1, 0, 1]);
});

test('mail that reports no failure, or is about no send of ours, is accepted and changes nothing', async () => {
  const send = await deliver();
  const replies = await Promise.all([
    sendBack(send.returnAddress, returnedMail('report-delayed')),
    sendBack(send.returnAddress, returnedMail('auto-reply')),
    sendBack(COMPLAINTS, about(send, 'feedback-not-spam')),
    sendBack(COMPLAINTS, about(send, 'report-failed')),
    sendBack(COMPLAINTS, about({ id: randomUUID() }, 'feedback-abuse')),
    sendBack(COMPLAINTS, about({ id: "no-id'\0" }, 'feedback-abuse')),
  ]);
  assert.deepEqual(new Set(replies), new Set([250]));
  assert.equal(await statusOf(send), 'delivered');
});

test('a bounce of mail from an international domain counts', async () => {
  const { id, records } = await ok(account.api.post('/domains', { name: 'xn--bcher-kva.example.com' }));
  world.dns.publish(records);
  await ok(account.api.post(`/domains/${id}/check`));
  const send = await deliver({ from: 'hello@bücher.example.com' });
  assert.equal(await sendBack(send.returnAddress, NOTICE), 250);
  assert.equal(await statusOf(send), 'bounced');
});

test('only issued addresses are accepted', async () => {
  const [send, other] = await Promise.all([deliver(), deliver()]);
  const strangers = [
    'someone@example.org',
    `complaints@send.${account.domain}`,
    send.returnAddress.replace(send.id, other.id),
    send.returnAddress.replace(/@.*/, '@example.org'),
  ];
  assert.deepEqual(await Promise.all(strangers.map((to) => sendBack(to, NOTICE))), [550, 550, 550, 550]);
});

test('10 MB is accepted, and a byte more is refused', async () => {
  const send = await deliver();
  const sized = (bytes) => `${NOTICE.replaceAll('\n', '\r\n').padEnd(bytes - 2, 'x')}\r\n`;
  assert.equal(await sendBack(send.returnAddress, sized(10 * 1024 * 1024 + 1)), 552);
  assert.equal(await statusOf(send), 'delivered');
  assert.equal(await sendBack(send.returnAddress, sized(10 * 1024 * 1024)), 250);
  assert.equal(await statusOf(send), 'bounced');
});

test('a mail that could never be read is refused for good, and NUL bytes do not stop a bounce', async () => {
  const send = await deliver();
  assert.equal(await sendBack(send.returnAddress, 'A: b\n'.repeat(50_000) + NOTICE), 554);
  assert.equal(await sendBack(send.returnAddress, NOTICE.replace('no such', 'no\0such')), 250);
  assert.match((await read(send)).bounceReason, /no such mailbox$/);
});

test('a mail that breaks off changes nothing', async () => {
  const send = await deliver();
  const socket = connect(listener);
  const lines = ['HELO mx.example.org', 'MAIL FROM:<>', `RCPT TO:<${send.returnAddress}>`, 'DATA', NOTICE];
  const replies = [];
  for (const line of lines) {
    replies.push(parseInt(await once(socket, 'data')));
    socket.write(`${line}\r\n`);
  }
  await once(socket.end(), 'close');
  assert.deepEqual(replies, [220, 250, 250, 250, 354]);
  assert.equal(await sendBack(send.returnAddress, returnedMail('auto-reply')), 250);
  assert.equal(await statusOf(send), 'delivered');
});

test('a result that cannot be stored gets a temporary refusal, and the retry counts', async () => {
  const send = await deliver();
  await world.query(`ALTER TABLE sends ADD CONSTRAINT no_writes CHECK (false) NOT VALID`);
  assert.equal(await sendBack(send.returnAddress, NOTICE), 451);
  await world.query('ALTER TABLE sends DROP CONSTRAINT no_writes');
  assert.equal(await sendBack(send.returnAddress, NOTICE), 250);
  assert.equal(await statusOf(send), 'bounced');
});
