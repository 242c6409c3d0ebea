import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { utcSpan } from '@postlark/contract';
import { pageQuery } from '../../server/src/sends/send-queries.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());

await world.query('ALTER TABLE sends SET (autovacuum_enabled = false)');
const account = await world.createAccount();
const month = utcSpan('month', '2027-01-01');
const onDay = (day) => (index) => new Date(Date.UTC(2027, 0, day) + index);
await account.addHistory(20_000, (index) => ({ createdAt: onDay(2)(index) }));

const mostRowsIn = (step) =>
  Math.max(
    step['Actual Rows'] + (step['Rows Removed by Filter'] ?? 0),
    ...(step.Plans ?? []).map(mostRowsIn),
  );

async function assertPagesReadOnlyTheirRows() {
  for (const filter of [
    {},
    month,
    { status: 'delivered' },
    { status: 'delivered', ...month },
    { status: 'queued' },
  ]) {
    const [sql, values] = pageQuery({ accountId: account.id, ...filter }, 51);
    const [row] = await world.query(`EXPLAIN (ANALYZE, FORMAT JSON) ${sql}`, values);
    assert.ok(mostRowsIn(row['QUERY PLAN'][0].Plan) <= 51, JSON.stringify(filter));
  }
}

test('a page reads only its own rows with no statistics', assertPagesReadOnlyTheirRows);

test('and with statistics from before a backlog', async () => {
  await world.query('ANALYZE sends');
  await account.addHistory(5000, (index) => ({
    status: 'queued',
    subject: 'News',
    createdAt: onDay(3)(index),
  }));
  await assertPagesReadOnlyTheirRows();
});
