/**
 * The tables that can hold more of one account than a statement has time to delete. Each `order`
 * follows an index, or the planner would scan past all that earlier chunks deleted.
 */
const CHUNKS = {
  // A body can be 2 MB.
  messages: { size: 200, order: 'id' },
  sends: { size: 10_000, order: 'created_at' },
  idempotency_records: { size: 10_000, order: 'route, key' },
  status_counts: { size: 10_000, order: 'unit, start' },
  cause_counts: { size: 10_000, order: 'unit, start' },
};

/**
 * Deletes one chunk of each such table, under the account's lock.
 * @returns {Promise<{ sendIds: string[], isFinished: boolean }>}
 */
export async function eraseSomeHistory(manager, accountId) {
  const erased = { sendIds: [], isFinished: true };
  for (const [table, { size, order }] of Object.entries(CHUNKS)) {
    const [rows, count] = await manager.query(
      `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
         SELECT ctid FROM ${table} WHERE account_id = $1 ORDER BY ${order} LIMIT $2
       )) ${table === 'sends' ? 'RETURNING id' : ''}`,
      [accountId, size],
    );
    erased.sendIds.push(...rows.map(({ id }) => id));
    erased.isFinished &&= count < size;
  }
  return erased;
}
