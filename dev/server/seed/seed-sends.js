import { DataSource } from 'typeorm';
import { AccountsService } from '../../../server/src/accounts/accounts.service.js';
import { Settings } from '../../../server/src/common/settings.js';
import { adjustRollups } from '../../../server/src/usage/rollup-writes.js';
import { idFor } from './chance.js';
import { insertSends } from './insert-sends.js';

// The server's pool drops a connection whose statement takes ten seconds.
const SENDS_AT_ONCE = 2000;

const NOTE_LAST_USE = `
  UPDATE api_keys SET last_used_at = used.at
  FROM (SELECT key_id, max(created_at) AS at FROM sends WHERE account_id = $1 AND key_id = ANY($2) GROUP BY 1) AS used
  WHERE id = used.key_id`;

async function inChunks(items, write) {
  for (let start = 0; start < items.length; start += SENDS_AT_ONCE) {
    await write(items.slice(start, start + SENDS_AT_ONCE));
  }
}

const keyInUse = (keys, name, moment) =>
  keys.find((key) => key.replacedBy === name && moment < key.revokedAt) ??
  keys.find((key) => key.name === name);

function toSend({ label, mailbox, keyName, afterMs, ...planned }, { keys, domain, now }) {
  const { createdAt, recipient, subject, status } = planned;
  const keyId = keyInUse(keys, keyName, createdAt).id;
  const lastEventAt = new Date(Math.min(+createdAt + afterMs, now));
  const id = idFor([label, keyId, +createdAt, +lastEventAt, recipient, subject, status].join());
  return { ...planned, id, keyId, lastEventAt, sender: `${mailbox}@${domain}` };
}

const removeSends = (app, accountId, ids) =>
  app.get(AccountsService).withLock(accountId, async (locked) => {
    const [removed] = await locked.manager.query(
      'DELETE FROM sends WHERE id = ANY($1) RETURNING created_at AS "createdAt", status, cause, -1 AS delta',
      [ids],
    );
    await adjustRollups(locked, removed);
  });

/**
 * Makes the sends of the seeded keys equal to the profile's history. A send's id comes from its content, so
 * only the difference is written.
 * @param {import('./profiles.js').Profile & { accountId: string }} profile with the keys from `seedKeys`
 */
export async function seedSends(app, { accountId, keys, domains, history }, now) {
  const database = app.get(DataSource);
  const domain = domains.verified ?? app.get(Settings).MAIL_DOMAIN;
  const owned = [accountId, keys.map(({ id }) => id)];
  const wanted = history(now).map((planned) => toSend(planned, { keys, domain, now }));
  const stored = await database.query(
    'SELECT id FROM sends WHERE account_id = $1 AND key_id = ANY($2)',
    owned,
  );
  const [wantedIds, storedIds] = [wanted, stored].map((sends) => new Set(sends.map(({ id }) => id)));

  const outdated = [...storedIds].filter((id) => !wantedIds.has(id));
  const missing = wanted.filter(({ id }) => !storedIds.has(id));
  await inChunks(outdated, (ids) => removeSends(app, accountId, ids));
  await inChunks(missing, (sends) => insertSends(app, { accountId }, sends));
  await database.query(NOTE_LAST_USE, owned);
}
