import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { Batcher } from '../src/common/batcher.js';

const weightOf = (items) => items.reduce((sum, { weight }) => sum + weight, 0);

test('each caller gets its own result, from bounded batches that a key runs in order, one at a time', () => {
  const call = fc.record({ key: fc.constantFrom('a', 'b'), weight: fc.nat(12), pauses: fc.boolean() });
  const property = fc.asyncProperty(fc.array(call, { size: 'medium' }), async (calls) => {
    const running = new Set();
    const seen = { a: [], b: [] };
    async function run(items, key) {
      assert.ok(!running.has(key));
      assert.ok(weightOf(items.slice(0, -1)) < 10);
      running.add(key);
      seen[key].push(...items);
      await setImmediate();
      running.delete(key);
      return items.map((item) => calls.indexOf(item));
    }
    const batcher = new Batcher(run, { maxWeight: 10, weigh: ({ weight }) => weight });
    const results = [];
    for (const item of calls) {
      results.push(batcher.add(item, item.key));
      if (item.pauses) await setImmediate();
    }
    assert.deepEqual(await Promise.all(results), [...calls.keys()]);
    assert.deepEqual(
      seen.a,
      calls.filter(({ key }) => key === 'a'),
    );
  });
  return fc.assert(property, { seed: 1 });
});

test('an error among the results rejects that caller alone', async () => {
  const batcher = new Batcher(async (items) => items);
  const results = await Promise.allSettled([batcher.add(1), batcher.add(new Error('no')), batcher.add(3)]);
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    [1, 'no', 3],
  );
});

test('a batch that throws rejects all of its callers, and none of the next', async () => {
  const batcher = new Batcher(async (items) => (items.includes('bad') ? assert.fail('no') : items));
  await Promise.all([assert.rejects(batcher.add('good')), assert.rejects(batcher.add('bad'))]);
  assert.equal(await batcher.add('good'), 'good');
});
