// Each function gives a statement and its values.
import { readCursor } from './cursor.js';

const SEND_FIELDS = `s.id, s.recipient AS "to", s.sender AS "from", s.subject, s.status, s.cause,
  s.smtp_code AS "smtpCode", s.reason AS "bounceReason", s.created_at AS "createdAt",
  s.last_event_at AS "lastEventAt"`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

function statement(write) {
  const values = [];
  return [write((value) => `$${values.push(value)}`), values];
}

function sendsIn(bind, { accountId, status = 'all', cause, since, until, cursor }) {
  const after = cursor && readCursor(cursor);
  const conditions = [
    `account_id = ${bind(accountId)}`,
    status !== 'all' && `status = ${bind(status)}`,
    cause && `cause = ${bind(cause)}`,
    since && `created_at >= ${bind(since)}`,
    until && `created_at < ${bind(until)}`,
    after && `(created_at, id) < (${bind(after.createdAt)}, ${bind(after.id)})`,
  ];
  return `SELECT * FROM sends WHERE ${conditions.filter(Boolean).join(' AND ')}`;
}

// The planner takes a range that it can't see for a narrow one. If it knew that most sends are delivered,
// it would skip the status index, and walk through a whole backlog of queued ones to reach them.
const throughStatusIndex = (bind, { status = 'all' }) =>
  status === 'all' ? '' : `AND status BETWEEN (SELECT ${bind(status)}) AND (SELECT ${bind(status)})`;

const newestIn = (bind, filter, count) =>
  `${sendsIn(bind, filter)} ${throughStatusIndex(bind, filter)} ${NEWEST_FIRST} LIMIT ${bind(count)}`;

// Only LIKE can use the trigram index.
const holdsByIndex = (bind, text) => `search_text LIKE ${bind(`%${text.replace(/[\\%_]/g, '\\$&')}%`)}`;
const holds = (bind, text) => `strpos(search_text, ${bind(text)}) > 0`;

const matchesAmong = (bind, sends, { hasTerm, sendId, rowCount }) =>
  `SELECT ${SEND_FIELDS} FROM (${sends}) AS s WHERE ${hasTerm} OR id = ${bind(sendId)}
   ${NEWEST_FIRST} LIMIT ${bind(rowCount)}`;

export const pageQuery = (filter, rowCount) =>
  statement(
    (bind) => `SELECT ${SEND_FIELDS} FROM (${newestIn(bind, filter, rowCount)}) AS s ${NEWEST_FIRST}`,
  );

/** Searches only the filter's newest `sampleSize` sends. */
export const sampleSearchQuery = (filter, { term, ...search }, sampleSize) =>
  statement((bind) =>
    matchesAmong(bind, newestIn(bind, filter, sampleSize), { ...search, hasTerm: holds(bind, term) }),
  );

/** How many sends of that sample hold each word. */
export const sampleCountsQuery = (filter, words, sampleSize) =>
  statement((bind) => {
    const counts = words.map((word) => `count(*) FILTER (WHERE ${holds(bind, word)})`);
    return `SELECT ARRAY[${counts}]::int[] AS counts FROM (${newestIn(bind, filter, sampleSize)}) AS s`;
  });

/** Searches all of the filter's sends. The index is asked for the term's `rareWords` or, with none, for all of it. */
export const fullSearchQuery = (filter, { term, ...search }, rareWords) =>
  statement((bind) => {
    const hasTerm =
      rareWords.length > 0
        ? [...rareWords.map((word) => holdsByIndex(bind, word)), holds(bind, term)].join(' AND ')
        : holdsByIndex(bind, term);
    return matchesAmong(bind, sendsIn(bind, filter), { ...search, hasTerm });
  });

/** One send, and the key that made it. */
export const detailQuery = (accountId, id) => [
  `SELECT ${SEND_FIELDS}, k.id AS "keyId", k.name, k.prefix, k.revoked_at AS "revokedAt"
   FROM sends s JOIN api_keys k ON k.id = s.key_id WHERE s.account_id = $1 AND s.id = $2`,
  [accountId, id],
];
