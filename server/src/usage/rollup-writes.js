import { SEND_STATUSES } from '@postlark/contract';
import { columnsOf } from '../database/columns.js';
import { ROLLUP_UNITS } from './rollup-ranges.js';

const eachStatus = (toSql) => SEND_STATUSES.map(toSql).join(', ');

const ADJUST = `
  WITH change AS (
    SELECT unit, date_trunc(unit, created_at, 'UTC') AS start, status, cause, delta
    FROM unnest($2::timestamptz[], $3::text[], $4::text[], $5::int[]) AS send (created_at, status, cause, delta),
         unnest($6::text[]) AS unit
  ), causes AS (
    INSERT INTO cause_counts AS counts (account_id, unit, start, status, cause, count)
    SELECT $1, unit, start, status, cause, sum(delta) FROM change
    WHERE status IN ('bounced', 'failed') GROUP BY unit, start, status, cause
    ON CONFLICT (account_id, unit, start, status, cause) DO UPDATE SET count = counts.count + excluded.count
  )
  INSERT INTO status_counts AS counts (account_id, unit, start, ${SEND_STATUSES})
  SELECT $1, unit, start, ${eachStatus((status) => `coalesce(sum(delta) FILTER (WHERE status = '${status}'), 0)`)}
  FROM change GROUP BY unit, start
  ON CONFLICT (account_id, unit, start)
  DO UPDATE SET ${eachStatus((status) => `${status} = counts.${status} + excluded.${status}`)}`;

/**
 * Counts sends into and out of the rollups, each in the hour, day and month in which it was accepted.
 * @param {import('../accounts/accounts.service.js').Locked} locked
 * @param {{ createdAt: Date, status: string, cause?: string, delta: number }[]} changes
 */
export async function adjustRollups({ manager, account }, changes) {
  const columns = columnsOf(changes, ['createdAt', 'status', 'cause', 'delta']);
  await manager.query(ADJUST, [account.id, ...columns, ROLLUP_UNITS]);
}
