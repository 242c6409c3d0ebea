import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSingleLine, SEND_CAUSES } from '@postlark/contract';
import fc from 'fast-check';
import { readSmtpReply } from '../src/mail/smtp-reply.js';

const REPLIES = [
  ['550 5.1.1 <user@example.org>: User unknown', '5.1.1', 'no_such_mailbox'],
  ['550-5.1.1 No such account.\r\n550 5.1.1 Check the address.', '5.1.1', 'no_such_mailbox'],
  ['550 #5.1.1 Address rejected', '5.1.1', 'no_such_mailbox'],
  ['550 5.1.10 RESOLVER.ADR.RecipientNotFound', '5.1.10', 'no_such_mailbox'],
  ['556 5.1.10 Recipient address has null MX', '5.1.10', 'no_such_domain'],
  ['5.4.4 Host or domain name not found', '5.4.4', 'no_such_domain'],
  ['451 4.4.4 No route for now', '4.4.4', 'unreachable'],
  ['550 5.2.1 Account disabled', '5.2.1', 'mailbox_disabled'],
  ['450 4.2.1 This user is receiving mail too quickly', '4.2.1', 'server_busy'],
  ['452 4.2.2 Over quota', '4.2.2', 'mailbox_full'],
  ['552 Exceeded storage allocation', '552', 'mailbox_full'],
  ['552 5.3.4 Message too big', '5.3.4', 'message_too_large'],
  ['554 5.6.0 Malformed content', '5.6.0', 'content_refused'],
  ['554 5.7.1 Refused by policy', '5.7.1', 'policy'],
  ['550 5.7.26 Unauthenticated mail is not accepted', '5.7.26', 'authentication'],
  ['451 4.3.0 Try again later', '4.3.0', 'server_busy'],
  ['421 Too many connections', '421', 'server_busy'],
  ['Could not connect. (#4.4.1)', '4.4.1', 'unreachable'],
  ['host mx.example.org[5.1.1.20] said: 554 5.7.1 Listed', '5.7.1', 'policy'],
  ['550 Mail from 10.5.1.1 or 5.2.2.9 is refused', '550', 'other'],
  ['554 Refused by Filter 4.2.2', '554', 'other'],
  ['connect to 192.0.2.1:465 timed out after 450,000 ms', null, 'other'],
  ['', null, 'other'],
];

for (const [text, smtpCode, cause] of REPLIES) {
  test(`reads ${JSON.stringify(text)} as ${cause}`, () => {
    assert.deepEqual(readSmtpReply(text), { smtpCode, cause, reason: text.replace('\r\n', ' ') });
  });
}

test('a long reason is cut between characters', () => {
  assert.equal(readSmtpReply(`550 ${'📪'.repeat(400)}`).reason, `550 ${'📪'.repeat(247)}…`);
});

const anyText = fc.string({
  unit: fc.oneof(
    fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)),
    fc.constantFrom(' ', '\0', '\r\n', '\uD83D', '📪', '550', '4.2.2', '.'),
  ),
  maxLength: 700,
  size: 'max',
});

test('any text gives a known cause and one short, storable line', () => {
  const property = fc.property(anyText, (text) => {
    const { cause, reason } = readSmtpReply(text);
    return SEND_CAUSES.includes(cause) && isSingleLine(reason) && reason.length <= 500;
  });
  fc.assert(property, { seed: 1 });
});

test('the codes that open a reply win over whatever follows', () => {
  const property = fc.property(anyText, (text) => {
    const { smtpCode, cause } = readSmtpReply(`550 5.1.1 ${text}`);
    return smtpCode === '5.1.1' && cause === 'no_such_mailbox';
  });
  fc.assert(property, { seed: 1 });
});

test('the words give the cause only where the code says nothing', () => {
  const causes = {
    '550 User unknown': 'no_such_mailbox',
    '554 5.0.0 Mailbox is full': 'mailbox_full',
    '550 This account has been disabled': 'mailbox_disabled',
    'Host or domain name not found': 'no_such_domain',
    '554 Rejected as spam.': 'policy',
    '550 <policy@example.com>: go away': 'other',
    '550 5.7.1 User unknown': 'policy',
  };
  for (const [reply, cause] of Object.entries(causes)) assert.equal(readSmtpReply(reply).cause, cause, reply);
});
