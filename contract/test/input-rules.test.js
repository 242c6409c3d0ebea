import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  foldCase,
  INPUT_MESSAGES,
  isStorableText,
  newDomainSchema,
  newKeySchema,
  normalizeKeyName,
  sendQuerySchema,
  userEmailSchema,
} from '../src/index.js';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const anyText = fc.string({ unit: 'binary' });
const blanks = fc.string({ unit: fc.constantFrom(' ', '\t', '\r\n', '\u00A0', '\uFEFF'), maxLength: 3 });
const faultOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test('a domain name is the same with any capitals and blanks around it', () => {
  const typed = fc
    .domain()
    .chain((name) => fc.tuple(fc.constant(name), blanks, fc.mixedCase(fc.constant(name)), blanks));
  fc.assert(
    fc.property(typed, ([name, ...parts]) => newDomainSchema.parse({ name: parts.join('') }).name === name),
  );
});

test('a bad domain name is told its own fault', () => {
  const ofLength = (length) => `${'a'.repeat(63)}.`.repeat(3) + 'b'.repeat(length - 192);
  const faults = {
    ' ': 'domainRequired',
    'https://example.com/x': 'domainIsUrl',
    'example.com/x': 'domainIsUrl',
    'example.com:25': 'domainIsUrl',
    'ops@example.com': 'domainIsAddress',
    'bücher.example': 'domainNotAscii',
    localhost: 'domainNeedsDot',
    'exa mple.com': 'domainBadLabel',
    '-a.example.com': 'domainBadLabel',
    'a..example.com': 'domainBadLabel',
    'a_b.example.com': 'domainBadLabel',
    [`${'a'.repeat(64)}.com`]: 'domainBadLabel',
    '192.0.2.1': 'domainIsNumeric',
    [ofLength(254)]: 'domainTooLong',
  };
  for (const [name, fault] of Object.entries(faults)) {
    assert.equal(faultOf(newDomainSchema, { name }), INPUT_MESSAGES[fault], name);
  }
  assert.equal(faultOf(newDomainSchema, { name: ofLength(253) }), undefined);
});

test('a key name has 1 to 50 characters in any script', () => {
  const fault = (name) => faultOf(newKeySchema, { name, permission: 'full' });
  for (const letter of ['a', '鍵', '𠮷', 'e\u0301']) {
    assert.equal(fault(` ${letter.repeat(50)} `), undefined);
    assert.equal(fault(letter.repeat(51)), INPUT_MESSAGES.keyNameTooLong);
  }
  assert.equal(fault(' \u200B\n'), INPUT_MESSAGES.keyNameRequired);
  assert.equal(fault('a\0b'), INPUT_MESSAGES.keyNameNotPlain);
});

test('a key name is the same however it is padded or composed', () => {
  fc.assert(
    fc.property(anyText, blanks, (name, padding) => {
      const clean = normalizeKeyName(name);
      assert.equal(normalizeKeyName(padding + name.normalize('NFD') + padding), clean);
      assert.equal(normalizeKeyName(clean), clean);
    }),
  );
});

test('folding joins every letter case of a text', () => {
  const cased = fc.string({ unit: fc.constantFrom(...'aZéÉßẞσςΣЖжǅﬁİ 鍵') });
  fc.assert(
    fc.property(cased, (text) => {
      assert.equal(foldCase(text.toUpperCase()), foldCase(text));
      assert.equal(foldCase(text.toLowerCase().normalize('NFD')), foldCase(text));
    }),
  );
});

test('text is storable exactly when it is well-formed and has no NUL', () => {
  const risky = fc.string({ unit: fc.constantFrom('a', '\0', '\ud83d', '\ude00', '😀'), maxLength: 4 });
  fc.assert(
    fc.property(risky, (text) => isStorableText(text) === (text.isWellFormed() && !text.includes('\0'))),
  );
});

test('an email is trimmed and matched in any case', () => {
  assert.equal(userEmailSchema.parse(' Ops+CI@Example.COM\r\n'), 'ops+ci@example.com');
  assert.equal(faultOf(userEmailSchema, 'ops'), INPUT_MESSAGES.emailInvalid);
});

test('a key’s permission is read in any letter case', () => {
  assert.equal(newKeySchema.parse({ name: 'staging', permission: ' Full ' }).permission, 'full');
});

test('a period’s bound is the same moment however its zone is written, and needs one', () => {
  const times = [
    '09:00Z',
    '09:00:00.000000Z',
    '10:00+01:00',
    '10:00:00 01:00',
    '14:45:00+0545',
    '04:00:00-0500',
  ];
  for (const time of times) {
    const { since } = sendQuerySchema.parse({ since: `2027-01-31T${time}` });
    assert.equal(since.toISOString(), '2027-01-31T09:00:00.000Z', time);
  }
  for (const since of ['2027-01-31T09:00:00', '2027-01-31 09:00', '2027-02-30T09:00Z']) {
    assert.match(faultOf(sendQuerySchema, { since }), /ISO time with its zone/, since);
  }
});
