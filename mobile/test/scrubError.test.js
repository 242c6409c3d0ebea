import { ACCESS_TOKEN_START, KEY_SECRET_START } from '@postlark/contract';
import * as fc from 'fast-check';
import { scrubError, withholdFromReports } from '../src/services/Crash/scrubError';

const RUNS = { seed: 7, numRuns: 300 };

const everythingIn = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

const spelling = fc.constantFrom(String, JSON.stringify, encodeURIComponent);
const thrownWith = fc.constantFrom(
  (text) => text,
  (text) => ({ message: text }),
  (text) => ({ body: text }),
  (text) => new TypeError(text),
  (text) => new Error(`Failed\n    at ${text}`),
  (text) => new Error('Failed', { cause: new Error(text) }),
  (text) => Object.assign(new Error('Failed'), { name: text, details: { text } }),
);

test('no key, token or address survives, wherever and however it is quoted', () => {
  const random = fc.stringMatching(/^[\w-]{43}$/);
  const privateValue = fc.constantFrom(
    (part) => KEY_SECRET_START + part,
    (part) => ACCESS_TOKEN_START + part,
    (part) => `${part}@example.com`,
    (part) => `réception@${part}.example.com`,
  );
  fc.assert(
    fc.property(
      random,
      privateValue,
      spelling,
      thrownWith,
      fc.string(),
      fc.string(),
      (part, value, spell, wrap, before, after) => {
        expect(everythingIn(scrubError(wrap(before + spell(value(part)) + after)))).not.toContain(part);
      },
    ),
    RUNS,
  );
});

test('a message that quotes a withheld password is dropped whole', () => {
  const passwords = fc.oneof(fc.string({ minLength: 1 }), fc.string({ minLength: 1, unit: 'grapheme' }));
  fc.assert(
    fc.property(passwords, spelling, fc.string(), (password, spell, around) => {
      const release = withholdFromReports(() => password);
      const { message } = scrubError(new Error(`${around} ${spell(password)}${around}`));
      release();
      expect(message).toBe('[removed]');
    }),
    RUNS,
  );
});

test('what helps to find the fault is kept', () => {
  const frame = '    at SendRow (address at index.android.bundle:1:20418)';
  const thrown = new RangeError('No row for <ops@example.com> on page 2');
  thrown.stack = `${thrown}\n${frame}`;
  const release = withholdFromReports(() => 'correct horse');
  expect(scrubError(thrown).stack).toBe(`RangeError: No row for [removed] on page 2\n${frame}`);
  release();
});

test('anything that can be thrown becomes an error', () => {
  fc.assert(
    fc.property(fc.anything({ withBigInt: true, withNullPrototype: true }), (thrown) => {
      expect(scrubError(thrown)).toBeInstanceOf(Error);
    }),
    RUNS,
  );
});
