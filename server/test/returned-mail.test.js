import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSingleLine } from '@postlark/contract';
import fc from 'fast-check';
import { readReturnedMail } from '../src/returns/reading/returned-mail.js';
import { ENCLOSED_SEND_ID, returnedMail } from './fixtures/returned-mail/index.js';

const read = (mail) => readReturnedMail(Buffer.from(mail));

const bounced = (smtpCode, cause, reason) => ({ kind: 'bounced', failure: { smtpCode, cause, reason } });
const ignored = { kind: 'ignored' };

// The original that a fixture encloses always has words that point to the opposite result.
const READINGS = {
  'report-failed': bounced('5.1.1', 'no_such_mailbox', '550 5.1.1 <customer@example.org>: no such mailbox'),
  'report-expired': bounced('4.4.1', 'unreachable', 'connect to mx.example.org[192.0.2.7]:25: timed out'),
  'report-vague-status': bounced('5.2.2', 'mailbox_full', '552 5.2.2 Over quota'),
  'report-second-recipient': bounced('5.2.1', 'mailbox_disabled', '550 Account closed'),
  'report-international': bounced('5.2.2', 'mailbox_full', '552 Boîte pleine'),
  'report-delayed': ignored,
  'report-delivered': ignored,
  'report-forwarded-by-person': ignored,
  'read-receipt': ignored,
  'feedback-abuse': { kind: 'complained', messageId: `<${ENCLOSED_SEND_ID}@example.com>` },
  'feedback-not-spam': ignored,
  'feedback-auth-failure': ignored,
  'plain-refused': bounced(
    '5.7.26',
    'authentication',
    '550-5.7.26 This mail is not authenticated. 550 5.7.26 Set up DKIM.',
  ),
  'plain-no-code': bounced(null, 'other', 'The name is not in the directory.'),
  'plain-other-language': bounced(null, 'other', 'Der Empfänger ist unbekannt.'),
  'plain-html-only': bounced('5.1.1', 'no_such_mailbox', '550 5.1.1 Unknown user'),
  'plain-delayed': ignored,
  'plain-relayed': ignored,
  'auto-reply': ignored,
  'auto-reply-from-postmaster': ignored,
  'reply-quoting-a-notice': ignored,
};

for (const [name, reading] of Object.entries(READINGS)) {
  test(`${name} is ${reading.kind}, with either line end`, async () => {
    assert.deepEqual(await read(returnedMail(name)), reading);
    assert.deepEqual(await read(returnedMail(name).replaceAll('\n', '\r\n')), reading);
  });
}

const anyName = fc.constantFrom(...Object.keys(READINGS));

test('what the enclosed original says changes nothing, even if it is a notice itself', async () => {
  const enclosing = anyName.filter((name) => returnedMail(name).includes('Your parcel'));
  const property = fc.asyncProperty(enclosing, anyName, async (name, enclosed) => {
    const body = returnedMail(enclosed).replaceAll(/(?<=--|")part/g, 'inner');
    assert.deepEqual(await read(returnedMail(name).replace('Your parcel', body)), READINGS[name]);
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a damaged mail still gets a reading that can be stored', async () => {
  const junk = fc.oneof(
    fc.uint8Array({ maxLength: 20 }),
    fc.constantFrom('\0', '\n', '\r', '\n\n', '--part\n', '=?utf-16?B?2AA=?=', ':', ' '),
  );
  const edits = fc.array(fc.tuple(fc.nat(1000), fc.nat(20), junk), { maxLength: 8 });
  const damage = (raw, [at, length, bytes]) =>
    Buffer.concat([raw.subarray(0, at), Buffer.from(bytes), raw.subarray(at + length)]);

  const property = fc.asyncProperty(anyName, edits, async (name, changes) => {
    const { kind, failure } = await read(changes.reduce(damage, Buffer.from(returnedMail(name))));
    return kind === 'bounced' ? isSingleLine(failure.reason) : ['complained', 'ignored'].includes(kind);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('parts nested past the limit are unreadable', async () => {
  const level = (_, depth) => `Content-Type: multipart/mixed; boundary=b${depth}\n\n--b${depth}\n`;
  assert.deepEqual(await read(Array.from({ length: 500 }, level).join('')), {
    kind: 'unreadable',
  });
});
