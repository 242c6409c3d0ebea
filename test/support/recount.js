import assert from 'node:assert/strict';

const RECOUNTED = `
  SELECT account_id, unit, date_trunc(unit, created_at AT TIME ZONE 'UTC') AS start, status, cause
  FROM sends, unnest(ARRAY['hour', 'day', 'month']) AS unit`;

const PAIRS = {
  statuses: [
    `SELECT account_id, unit, start, status, count(*) FROM (${RECOUNTED}) AS send GROUP BY 1, 2, 3, 4`,
    `SELECT account_id, unit, start AT TIME ZONE 'UTC', status, count FROM status_counts,
       LATERAL (VALUES ('queued', queued), ('delivered', delivered), ('bounced', bounced),
         ('complained', complained), ('failed', failed)) AS counted (status, count)
     WHERE count <> 0`,
  ],
  causes: [
    `SELECT *, count(*) FROM (${RECOUNTED}) AS send WHERE status IN ('bounced', 'failed') GROUP BY 1, 2, 3, 4, 5`,
    `SELECT account_id, unit, start AT TIME ZONE 'UTC', status, cause, count FROM cause_counts WHERE count <> 0`,
  ],
};

/**
 * Counts the sends table afresh, and fails where a rollup differs.
 * @param {(sql: string) => Promise<object[]>} query
 */
export async function assertRollupsEqualRecount(query) {
  for (const [name, [recount, rollups]] of Object.entries(PAIRS)) {
    const differences = await query(
      `(${recount} EXCEPT ${rollups}) UNION ALL (${rollups} EXCEPT ${recount})`,
    );
    assert.deepEqual(differences, [], `the rollups of ${name} differ from a recount`);
  }
}
