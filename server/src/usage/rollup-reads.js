// Each read is one statement, so its figures come from one moment and always add up.
import { SEND_STATUSES } from '@postlark/contract';
import { columnsOf } from '../database/columns.js';
import { rollupRanges } from './rollup-ranges.js';

const RANGE_FIELDS = ['unit', 'since', 'until'];
const RANGE_ARRAYS = '$2::text[], $3::timestamptz[], $4::timestamptz[]';
const TOTAL = SEND_STATUSES.join(' + ');

// OFFSET 0 keeps the planner to one index range for each range, however few rows it expects.
const rowsInRange = (table) => `LATERAL (
  SELECT * FROM ${table}
  WHERE account_id = $1 AND unit = range.unit AND start >= range.since AND start < range.until OFFSET 0
) AS counts`;

/**
 * @param {Record<string, { since?: Date, until?: Date }>} periods
 * @returns {Promise<Record<string, { total: number, queued: number }>>} under the periods' names
 */
export async function readTotals(manager, accountId, periods) {
  const ranges = Object.entries(periods).flatMap(([name, period]) =>
    rollupRanges(period).map((range) => ({ name, ...range })),
  );
  const rows = await manager.query(
    `SELECT name, sum(${TOTAL}) AS total, sum(queued) AS queued
     FROM unnest(${RANGE_ARRAYS}, $5::text[]) AS range (${RANGE_FIELDS}, name), ${rowsInRange('status_counts')}
     GROUP BY name`,
    [accountId, ...columnsOf(ranges, [...RANGE_FIELDS, 'name'])],
  );
  const totalsOf = (name) => rows.find((row) => row.name === name) ?? { total: 0, queued: 0 };
  return Object.fromEntries(Object.keys(periods).map((name) => [name, totalsOf(name)]));
}

/** A period's count for each status, and `causes`: a list of `{ status, cause, count }`, largest first. */
export async function readBreakdown(manager, accountId, period) {
  const [breakdown] = await manager.query(
    `WITH range (${RANGE_FIELDS}) AS (SELECT * FROM unnest(${RANGE_ARRAYS})),
     causes AS (
       SELECT status, cause, sum(count) AS count FROM range, ${rowsInRange('cause_counts')}
       GROUP BY status, cause HAVING sum(count) > 0
     )
     SELECT ${SEND_STATUSES.map((status) => `coalesce(sum(${status}), 0) AS ${status}`)},
       (SELECT coalesce(json_agg(causes ORDER BY count DESC, cause), '[]') FROM causes) AS causes
     FROM range, ${rowsInRange('status_counts')}`,
    [accountId, ...columnsOf(rollupRanges(period), RANGE_FIELDS)],
  );
  return breakdown;
}

/** The count for each status, in each hour or day of the period that has sends. */
export const readSeries = (manager, accountId, { unit, since, until }) =>
  manager.query(
    `SELECT start, ${SEND_STATUSES} FROM status_counts
     WHERE account_id = $1 AND unit = $2 AND start >= $3 AND start < $4`,
    [accountId, unit, since, until],
  );
