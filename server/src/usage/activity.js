import { addMs, DAY_MS } from '@postlark/contract';

/**
 * What the rollups can't tell: the first send, the oldest one still queued, and the last 24 hours'
 * refused requests. The two looks at the sends table each read one index entry.
 */
export async function readActivity(manager, accountId, now) {
  const [activity] = await manager.query(
    `SELECT first.created_at AS "firstSentAt", queued.created_at AS "oldestQueuedAt", queued.cause AS "queuedCause",
       refused.count AS "refusedCount", refused.last_at AS "lastRefusedAt", refused.reason AS "lastRefusal"
     FROM (SELECT) AS one
     LEFT JOIN (SELECT created_at FROM sends WHERE account_id = $1 ORDER BY created_at LIMIT 1) AS first ON true
     LEFT JOIN (
       SELECT created_at, cause FROM sends WHERE account_id = $1 AND status = 'queued' ORDER BY created_at LIMIT 1
     ) AS queued ON true
     LEFT JOIN (
       SELECT sum(count) OVER () AS count, last_at, reason FROM refusal_counts
       WHERE account_id = $1 AND hour > $2::timestamptz - interval '1 hour' AND last_at > $2
       ORDER BY last_at DESC LIMIT 1
     ) AS refused ON true`,
    [accountId, addMs(now, -DAY_MS)],
  );
  return activity;
}
