import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseJson } from '../src/http/parse-json.js';

const parse = (value) => parseJson(Buffer.from(JSON.stringify(value)));
const jsonLike = fc.string({ unit: fc.constantFrom(...'"\\,:[]{}é'), minLength: 1 });

test('brackets, commas and escapes inside text are not counted as values', () => {
  const property = fc.property(jsonLike, jsonLike, (subject, piece) => {
    const body = { subject, text: piece.repeat(21_000) };
    assert.deepEqual(parse(body), body);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('too many values are blamed on their top-level field, whatever comes before it', () => {
  const property = fc.property(fc.jsonValue(), jsonLike, (value, text) => {
    const body = { value, text, crowded: { inner: Array(21_000).fill(0) }, after: 1 };
    assert.throws(
      () => parse(body),
      ({ body: { fields } }) => Object.keys(fields).join() === 'crowded',
    );
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a byte order mark is skipped, and another encoding is refused', () => {
  assert.equal(parseJson(Buffer.from('\ufeff"é"')), 'é');
  assert.throws(() => parseJson(Buffer.from('"é"', 'latin1')), /UTF-8/);
});

test('broken JSON is refused with the place of the fault, and none of its text', () => {
  assert.throws(() => parseJson(Buffer.from('{"password":"hunter2",}')), {
    message: 'The body is not valid JSON at position 22.',
  });
});
