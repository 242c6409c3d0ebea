import { randomUUID } from 'node:crypto';
import { columnsOf } from '../database/columns.js';
import { adjustRollups } from '../usage/rollup-writes.js';
import { searchTextOf } from './search-terms.js';

const INSERT = `
  WITH new_messages AS (
    INSERT INTO messages (account_id, id, domain_id, queued_sends, content)
    SELECT $1, * FROM unnest($3::uuid[], $4::uuid[], $5::int[], string_to_array($6, chr(10)))
  )
  INSERT INTO sends
    (account_id, status, created_at, last_event_at, id, message_id, key_id, recipient, sender, subject, search_text)
  SELECT $1, 'queued', $2, $2, *
  FROM unnest($7::uuid[], $8::uuid[], $9::uuid[], $10::text[], $11::text[], $12::text[], $13::text[])`;

/**
 * @typedef {object} AcceptedMail
 * @property {string} keyId
 * @property {string | null} domainId null for the test sender
 * @property {string} sender
 * @property {string} subject
 * @property {string} content what delivery needs to build the mail, as one line of JSON
 * @property {{ id: string, recipient: string }[]} sends
 */

/**
 * Stores accepted mail as queued sends, and counts them.
 * @param {import('../accounts/accounts.service.js').Locked} locked
 * @param {AcceptedMail[]} mails
 */
export async function storeSends(locked, mails) {
  const { manager, account, now } = locked;
  const messages = mails.map((mail) => ({ ...mail, messageId: randomUUID(), sendCount: mail.sends.length }));
  const sends = messages.flatMap(({ sends: copies, messageId, keyId, sender, subject }) =>
    copies.map(({ id, recipient }) => {
      return {
        id,
        messageId,
        keyId,
        recipient,
        sender,
        subject,
        searchText: searchTextOf({ recipient, subject }),
      };
    }),
  );
  await manager.query(INSERT, [
    account.id,
    now,
    ...columnsOf(messages, ['messageId', 'domainId', 'sendCount']),
    // As an array, pg would take most of a second to escape a large body's quotes and backslashes.
    messages.map(({ content }) => content).join('\n'),
    ...columnsOf(sends, ['id', 'messageId', 'keyId', 'recipient', 'sender', 'subject', 'searchText']),
  ]);
  await adjustRollups(locked, [{ createdAt: now, status: 'queued', delta: sends.length }]);
}
