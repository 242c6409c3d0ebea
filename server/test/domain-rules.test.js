import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, isStorableText } from '@postlark/contract';
import fc from 'fast-check';
import { PURPOSES } from '../src/domains/dns-records.js';
import { changesAfterCheck } from '../src/domains/domain-state.js';
import { dkimProblem, readDmarc, spfProblem } from '../src/domains/record-rules.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

const key = fc.base64String({ minLength: 392, maxLength: 392 });

test('a DKIM record verifies with any spacing, and never with a clipped key', () => {
  const gap = fc.constantFrom('', ' ', '  ', '\t');
  holds(key, gap, fc.nat(391), (publicKey, space, cut) => {
    const record = (...p) => ['v', '=', 'DKIM1', ';', 'k', '=', 'rsa', ';', 'p', '=', ...p].join(space);
    assert.equal(dkimProblem([record(publicKey.slice(0, cut), publicKey.slice(cut))], publicKey), null);
    assert.equal(dkimProblem([record(publicKey.slice(0, cut))], publicKey), 'mismatch');
  });
});

test('our include counts among any other terms, but only before "all"', () => {
  const terms = fc.subarray([
    'a',
    'mx/24',
    'ip4:192.0.2.0/24',
    'ip6:2001:db8::/32',
    'include:x.spf.ours.test',
  ]);
  const problemOf = (...parts) => spfProblem([['v=spf1', ...parts.flat()].join(' ')], 'spf.ours.test');
  holds(terms, terms, fc.constantFrom('-all', '~all', '?all'), (before, after, all) => {
    assert.equal(problemOf(before, 'include:spf.ours.test', after, all), null);
    assert.equal(problemOf(before, all, 'include:spf.ours.test', after), 'mismatch');
    assert.equal(problemOf(before, after, all), 'mismatch');
  });
});

test('a DMARC policy that is kept can be stored', () => {
  holds(fc.string({ unit: 'binary-ascii' }), (rest) =>
    isStorableText(readDmarc([`v=DMARC1; p=reject; ${rest}`]).value ?? ''),
  );
});

const finding = fc.record({ problem: fc.constantFrom(null, null, null, 'missing', 'mismatch') });
const findings = fc.record(Object.fromEntries(PURPOSES.map((purpose) => [purpose, finding])), {
  requiredKeys: [],
});
const history = fc.array(fc.record({ hoursLater: fc.nat(50), found: findings }), {
  maxLength: 30,
  size: 'max',
});

test('in any history, a state changes only on what DNS answered, and never fails within 72 hours', () => {
  holds(history, (checks) => {
    let now = new Date(0);
    let domain = { state: 'pending', createdAt: now, dkimLostAt: null, findings: {} };
    let lastGoodAt = now;
    for (const { hoursLater, found } of checks) {
      now = new Date(now.getTime() + hoursLater * HOUR_MS);
      const before = domain.state;
      domain = { ...domain, ...changesAfterCheck(domain, found, now) };
      if (domain.state === 'verified' && found.dkim?.problem === null) lastGoodAt = now;
      if (domain.state === before) continue;

      const problems = Object.values(found).map(({ problem }) => problem);
      if (domain.state === 'verified') assert.deepEqual(problems, [null, null, null, null]);
      else assert.ok(domain.state === 'failed' && problems.some(Boolean) && now - lastGoodAt >= 72 * HOUR_MS);
    }
  });
});
