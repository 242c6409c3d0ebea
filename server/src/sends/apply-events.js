import { isStatusAfter } from '@postlark/contract';
import { columnsOf } from '../database/columns.js';
import { adjustRollups } from '../usage/rollup-writes.js';

/**
 * @typedef {object} SendEvent
 * @property {string} sendId
 * @property {string} status `queued` is a deferral, which only notes why the send still waits
 * @property {string} [cause] needed unless the status is `delivered` or `complained`
 * @property {string | null} [smtpCode]
 * @property {string} [reason]
 */

const moves = (send, { status }) => send.status === 'queued' || isStatusAfter(status, send.status);

/** A body is kept only until the last of its sends has left the queue. */
const RELEASE_MESSAGES = `
  WITH released AS (SELECT id, count(*) FROM unnest($1::uuid[]) AS id GROUP BY id),
  emptied AS (DELETE FROM messages m USING released r WHERE m.id = r.id AND m.queued_sends <= r.count)
  UPDATE messages m SET queued_sends = queued_sends - r.count
  FROM released r WHERE m.id = r.id AND m.queued_sends > r.count`;

/**
 * The only code that changes a send's status. A late or repeated event changes nothing.
 * @param {import('../accounts/accounts.service.js').Locked} locked
 * @param {SendEvent[]} events
 */
export async function applyEvents(locked, events) {
  const { manager, account, now } = locked;
  const stored = await manager.query(
    `SELECT id, account_id AS "accountId", status, cause, created_at AS "createdAt", message_id AS "messageId"
     FROM sends WHERE id = ANY($1)`,
    [events.map(({ sendId }) => sendId)],
  );
  // The account is checked here, since in SQL it would tempt the planner to walk that account's index.
  const before = new Map(
    stored.filter(({ accountId }) => accountId === account.id).map((send) => [send.id, send]),
  );
  const after = new Map();
  for (const event of events) {
    const send = after.get(event.sendId) ?? before.get(event.sendId);
    if (send && moves(send, event)) after.set(event.sendId, { ...event, createdAt: send.createdAt });
  }
  if (after.size === 0) return;

  const changed = [...after.values()];
  await manager.query(
    `UPDATE sends s SET status = e.status, cause = e.cause, smtp_code = e.smtp_code, reason = e.reason,
       last_event_at = $1, message_id = CASE WHEN e.status = 'queued' THEN s.message_id END
     FROM unnest($2::uuid[], $3::text[], $4::text[], $5::text[], $6::text[]) AS e (id, status, cause, smtp_code, reason)
     WHERE s.id = e.id`,
    [now, ...columnsOf(changed, ['sendId', 'status', 'cause', 'smtpCode', 'reason'])],
  );

  const moved = changed.filter(({ status }) => status !== 'queued');
  if (moved.length === 0) return;
  const left = moved.map(({ sendId }) => before.get(sendId));
  await manager.query(RELEASE_MESSAGES, [left.map(({ messageId }) => messageId)]);
  await adjustRollups(locked, [
    ...left.map((send) => ({ ...send, delta: -1 })),
    ...moved.map((send) => ({ ...send, delta: 1 })),
  ]);
}
