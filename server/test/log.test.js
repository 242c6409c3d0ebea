import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@postlark/contract';
import { createLog } from '../src/common/log.js';

test('a repeated fault is logged once a minute with its count, and without its query’s parameters', (t) => {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const lines = [];
  const log = createLog('info', { write: (line) => lines.push(line) });
  const fail = (code) => log.error({ err: { code, parameters: ['hunter2'] } }, 'a request failed');

  for (const code of ['ECONNRESET', 'ECONNRESET', '23505', 'ECONNRESET']) fail(code);
  now += MINUTE_MS;
  fail('ECONNRESET');

  assert.deepEqual(
    lines.map((line) => JSON.parse(line)).map(({ err, repeats }) => [err.code, repeats]),
    [
      ['ECONNRESET', undefined],
      ['23505', undefined],
      ['ECONNRESET', 2],
    ],
  );
  assert.doesNotMatch(lines.join(), /hunter2/);
});
