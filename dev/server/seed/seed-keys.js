import { addMs, foldCase, HOUR_MS } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { sha256 } from '../../../server/src/common/tokens.js';
import { ApiKey } from '../../../server/src/keys/api-key.entity.js';
import { generateSecret, prefixOf } from '../../../server/src/keys/key-secret.js';
import { chanceFor, idFor } from './chance.js';
import { daysAgo } from './histories.js';

/**
 * Makes a profile's keys where they are missing. Their secrets are thrown away, so a send that names one of
 * these keys is the seed's own.
 * @param {import('./profiles.js').Profile & { accountId: string }} profile
 * @returns {Promise<{ id: string, name: string, revokedAt: Date | null, replacedBy?: string }[]>}
 */
export function seedKeys(app, { accountId, keys }, now) {
  const stored = app.get(DataSource).getRepository(ApiKey);
  const madeAt = ({ name, daysOld }) => addMs(daysAgo(daysOld, now), (9 + 8 * chanceFor(name)()) * HOUR_MS);

  function create(id, key) {
    const secret = generateSecret();
    const successor = keys.find(({ name }) => name === key.replacedBy);
    return stored.save({
      ...key,
      id,
      accountId,
      foldedName: foldCase(key.name),
      prefix: prefixOf(secret),
      secretHash: sha256(secret),
      createdAt: madeAt(key),
      revokedAt: successor ? madeAt(successor) : null,
    });
  }

  return Promise.all(
    keys.map(async (key) => {
      const id = idFor(`${accountId} ${key.name}`);
      return { ...key, ...((await stored.findOneBy({ id })) ?? (await create(id, key))) };
    }),
  );
}
