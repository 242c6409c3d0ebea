import { readCursor } from './cursor.js';
import { readSearch } from './search-terms.js';

const SEND_FIELDS = `s.id, s.recipient AS "to", s.sender AS "from", s.subject, s.status, s.cause,
  s.smtp_code AS "smtpCode", s.reason AS "bounceReason", s.created_at AS "createdAt",
  s.last_event_at AS "lastEventAt"`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

// The planner takes a range that it can't see for a narrow one. If it knew that most sends are delivered,
// it would skip the status index, and walk through a whole backlog of queued ones to reach them.
const throughStatusIndex = (status) => `status BETWEEN (SELECT ${status}) AND (SELECT ${status})`;

/**
 * @param {number} [among] look only at this many of the newest sends for the search term
 * @returns {[string, unknown[]]} the statement for the newest `rowCount` sends that pass the filter
 */
export function pageQuery(accountId, { status = 'all', cause, since, until, cursor, q }, rowCount, among) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const after = cursor && readCursor(cursor);
  const search = q && readSearch(q);
  const conditions = [
    `account_id = ${bind(accountId)}`,
    status !== 'all' && `status = ${bind(status)}`,
    status !== 'all' && (!search || among) && throughStatusIndex(bind(status)),
    cause && `cause = ${bind(cause)}`,
    since && `created_at >= ${bind(since)}`,
    until && `created_at < ${bind(until)}`,
    after && `(created_at, id) < (${bind(after.createdAt)}, ${bind(after.id)})`,
  ];
  const sql = `
    SELECT ${SEND_FIELDS} FROM (
      SELECT * FROM sends WHERE ${conditions.filter(Boolean).join(' AND ')}
      ${among ? `${NEWEST_FIRST} LIMIT ${bind(among)}` : ''}
    ) AS s
    ${search ? `WHERE search_text LIKE ${bind(search.pattern)} OR id = ${bind(search.sendId)}` : ''}
    ${NEWEST_FIRST} LIMIT ${bind(rowCount)}`;
  return [sql, values];
}

/** @returns {[string, unknown[]]} the statement for one send and the key that made it */
export const detailQuery = (accountId, id) => [
  `SELECT ${SEND_FIELDS}, k.id AS "keyId", k.name, k.prefix, k.revoked_at AS "revokedAt"
   FROM sends s JOIN api_keys k ON k.id = s.key_id WHERE s.account_id = $1 AND s.id = $2`,
  [accountId, id],
];
