import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSingleLine } from '@postlark/contract';
import fc from 'fast-check';
import { identityOf, MailboxError, readMailboxes } from '../src/emails/mailboxes.js';

const read = (text) => readMailboxes(text).map(({ name, address }) => `${name}|${address}`);

test('addresses are read as people write them', () => {
  const cases = [
    [' Jo@EXAMPLE.org\r\n', '|Jo@example.org'],
    ['Jo Smith< jo@example.org >', 'Jo Smith|jo@example.org'],
    ['Acme, Inc. <billing@example.com>', 'Acme, Inc.|billing@example.com'],
    ['"Smith, \\"Jo\\" <x>" <jo@example.org>', 'Smith, "Jo" <x>|jo@example.org'],
    ['jo@example.org <jo@example.org>', 'jo@example.org|jo@example.org'],
    ["o'neil+tag@example.org;\nzoe\u0308@bücher.example, ", "|o'neil+tag@example.org", '|zoë@bücher.example'],
    ['one@example.org,, Two <two@example.org>;,', '|one@example.org', 'Two|two@example.org'],
    ['=?utf-8?q?Caf=C3=A9?= <jo@example.org>', 'Café|jo@example.org'],
    ['=?utf-8?q?Jo=0D=0ABcc:_x?= <jo@example.org>', 'Jo Bcc: x|jo@example.org'],
    [' '],
  ];
  for (const [text, ...expected] of cases) assert.deepEqual(read(text), expected);
});

test('a damaged address is refused, and never guessed at', () => {
  const damaged = [
    ...['jo smith@example.org', 'jo@example', 'jo@@example.org', 'jo..s@example.org', 'jo@[127.0.0.1]', 'jo'],
    ...['one@example.org two@example.org', 'one@example.org <two@example.org>', 'jo, two@example.org'],
    ...[
      '"Jo <jo@example.org>',
      'Jo <jo@example.org',
      '=?utf-8?q?Jo=00?= <jo@example.org>',
      'Jo\r\nBcc: x <jo@example.org>',
      'Jo\0 <jo@example.org>',
    ],
    `${'x'.repeat(65)}@example.org`,
    `${'x'.repeat(257)} <jo@example.org>`,
  ];
  for (const text of damaged) assert.throws(() => readMailboxes(text), MailboxError, text);
});

test('any list of quoted names and addresses is read back as written', () => {
  const mailbox = fc.record({
    name: fc.string({ unit: fc.constantFrom(...'aé名 "\\<>,;@') }).map((name) => name.trim()),
    address: fc.stringMatching(/^[a-zA-Z0-9+'_-]{1,20}@[a-z]{1,10}\.test$/),
  });
  const property = fc.property(
    fc.array(mailbox),
    fc.constantFrom(',', ' ; ', ',\r\n'),
    (mailboxes, separator) => {
      const written = mailboxes.map(({ name, address }) => `${JSON.stringify(name)} <${address}>`);
      assert.deepEqual(
        read(written.join(separator)),
        mailboxes.map(({ name, address }) => `${name}|${address}`),
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text is refused, or gives mailboxes that are safe in a header and an envelope', () => {
  const unit = fc.constantFrom(...'a @<>",;\\\n\0', '\ud800', 'jo@example.org', '<jo@example.org>');
  const property = fc.property(fc.string({ unit, maxLength: 6 }), (text) => {
    try {
      return readMailboxes(text).every(
        ({ name, address }) => isSingleLine(name) && /^\w+@[\w.]+$/.test(address),
      );
    } catch (error) {
      return error instanceof MailboxError;
    }
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

test('an address is one recipient in any letter case, and with its domain in either spelling', () => {
  assert.equal(identityOf('JO@bücher.example'), identityOf('jo@xn--bcher-kva.example'));
});
