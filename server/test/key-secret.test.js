import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateSecret, isWholeSecret } from '../src/keys/key-secret.js';

const BASE62 = [...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'];

test('secrets have their shape, differ, and draw on all of base62', () => {
  const secrets = Array.from({ length: 500 }, generateSecret);
  for (const secret of secrets) assert.match(secret, /^sk_live_[0-9A-Za-z]{49}$/);
  assert.ok(secrets.every(isWholeSecret));
  assert.equal(new Set(secrets).size, 500);
  assert.equal(new Set(secrets.flatMap((secret) => [...secret.slice(8, 51)])).size, 62);
});

test('every cut and every mistyped character is noticed', () => {
  const secret = generateSecret();
  for (let index = 0; index < secret.length; index += 1) {
    const [head, tail] = [secret.slice(0, index), secret.slice(index + 1)];
    const damaged = [head, tail, head + tail, ...BASE62.map((character) => head + character + tail)];
    assert.deepEqual(
      damaged.filter((text) => text !== secret && isWholeSecret(text)),
      [],
    );
  }
});
