import { readCursor } from './cursor.js';
import { readSearch } from './search-terms.js';

const SEND_FIELDS = `s.id, s.recipient AS "to", s.sender AS "from", s.subject, s.status, s.cause,
  s.smtp_code AS "smtpCode", s.reason AS "bounceReason", s.created_at AS "createdAt",
  s.last_event_at AS "lastEventAt"`;

/** @returns {[string, unknown[]]} the statement for the newest `rowCount` sends that pass the filter */
export function pageQuery(accountId, { status, cause, since, until, cursor, q }, rowCount) {
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const after = cursor && readCursor(cursor);
  const search = q && readSearch(q);
  const conditions = [
    `s.account_id = ${bind(accountId)}`,
    status && status !== 'all' && `s.status = ${bind(status)}`,
    cause && `s.cause = ${bind(cause)}`,
    since && `s.created_at >= ${bind(since)}`,
    until && `s.created_at < ${bind(until)}`,
    after && `(s.created_at, s.id) < (${bind(after.createdAt)}, ${bind(after.id)})`,
    search && `(s.search_text LIKE ${bind(search.pattern)} OR s.id = ${bind(search.sendId)})`,
  ];
  const sql = `SELECT ${SEND_FIELDS} FROM sends s WHERE ${conditions.filter(Boolean).join(' AND ')}
    ORDER BY s.created_at DESC, s.id DESC LIMIT ${bind(rowCount)}`;
  return [sql, values];
}

/** @returns {[string, unknown[]]} the statement for one send and the key that made it */
export const detailQuery = (accountId, id) => [
  `SELECT ${SEND_FIELDS}, k.id AS "keyId", k.name, k.prefix, k.revoked_at AS "revokedAt"
   FROM sends s JOIN api_keys k ON k.id = s.key_id WHERE s.account_id = $1 AND s.id = $2`,
  [accountId, id],
];
