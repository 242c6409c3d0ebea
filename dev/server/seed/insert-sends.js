import { randomUUID } from 'node:crypto';
import { AccountsService } from '../../../server/src/accounts/accounts.service.js';
import { columnsOf } from '../../../server/src/database/columns.js';
import { readSmtpReply } from '../../../server/src/mail/smtp-reply.js';
import { searchTextOf } from '../../../server/src/sends/search-terms.js';
import { adjustRollups } from '../../../server/src/usage/rollup-writes.js';

const USUAL_REPLIES = { bounced: '550 5.1.1 No such mailbox here', failed: '451 4.3.0 Try again later' };
const FIELDS = [
  'id',
  'keyId',
  'sender',
  'createdAt',
  'lastEventAt',
  'status',
  'cause',
  'smtpCode',
  'reason',
  'recipient',
  'subject',
  'searchText',
];

/**
 * Writes past sends, and their counts, with no delivery. Queued ones stay queued.
 * @param {{ accountId: string, keyId?: string, sender?: string }} origin
 * @param {{ recipient: string, subject: string, status: string, createdAt: Date, reply?: string }[]} sends
 *   `reply` is the SMTP refusal that gives a send its cause. A send may also bring its own `id`, `keyId`,
 *   `sender` and `lastEventAt`.
 * @returns {Promise<string[]>} their ids
 */
export function insertSends(app, { accountId, keyId, sender }, sends) {
  const rows = sends.map((send) => {
    const reply = send.reply ?? USUAL_REPLIES[send.status];
    const usual = { id: randomUUID(), keyId, sender, lastEventAt: send.createdAt };
    return { ...usual, searchText: searchTextOf(send), ...(reply && readSmtpReply(reply)), ...send };
  });
  return app.get(AccountsService).withLock(accountId, async (locked) => {
    await locked.manager.query(
      `INSERT INTO sends (account_id, id, key_id, sender, created_at, last_event_at,
         status, cause, smtp_code, reason, recipient, subject, search_text)
       SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::timestamptz[], $6::timestamptz[],
         $7::text[], $8::text[], $9::text[], $10::text[], $11::text[], $12::text[], $13::text[])`,
      [accountId, ...columnsOf(rows, FIELDS)],
    );
    await adjustRollups(
      locked,
      rows.map((row) => ({ ...row, delta: 1 })),
    );
    return rows.map(({ id }) => id);
  });
}
