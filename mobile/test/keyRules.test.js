import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { curlCommand } from '../src/features/Keys/curlCommand';
import { isLastFullAccessKey, isNameTaken, withKey } from '../src/features/Keys/keyRules';

const day = (number) => `2026-03-0${number}T00:00:00.000Z`;
const key = (id, fields) => ({
  id,
  name: id,
  permission: 'full',
  createdAt: day(1),
  revokedAt: null,
  ...fields,
});

test('a name is taken in any letter case, but not by a revoked key', () => {
  const keys = [key('Straße'), key('old', { revokedAt: day(2) })];
  expect(isNameTaken('STRASSE', keys)).toBe(true);
  expect(isNameTaken('old', keys)).toBe(false);
});

test('only active full-access keys count towards the last one', () => {
  const keys = [key('full'), key('sending', { permission: 'sending' }), key('old', { revokedAt: day(2) })];
  expect(keys.map((one) => isLastFullAccessKey(one, keys))).toEqual([true, false, false]);
  expect(isLastFullAccessKey(keys[0], [...keys, key('another')])).toBe(false);
});

test('a new key goes first, and a revoked one first among the revoked', () => {
  const keys = [key('b', { createdAt: day(2) }), key('a'), key('old', { revokedAt: day(3) })];
  const order = (changed) => withKey(keys, changed).map(({ id }) => id);
  expect(order(key('new', { createdAt: day(4) }))).toEqual(['new', 'b', 'a', 'old']);
  expect(order({ ...keys[0], revokedAt: day(4) })).toEqual(['a', 'b', 'old']);
});

test('any address reaches curl as it is', () => {
  const localPart = fc.string({ unit: fc.constantFrom(...'a\'"`$!\\{}&*#~ é') });
  fc.assert(
    fc.property(localPart, (name) => {
      const to = `${name}@example.com`;
      const command = curlCommand('https://api.postlark.test', {
        testSender: 'test@postlark.test',
        verifiedAddress: to,
      });
      const body = execFileSync('sh', ['-c', `curl() { printf %s "$7"; }\n${command}`], { encoding: 'utf8' });
      expect(JSON.parse(body)).toMatchObject({ from: 'test@postlark.test', to });
    }),
    { seed: 5, numRuns: 40 },
  );
});
