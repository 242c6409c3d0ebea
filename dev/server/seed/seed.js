import { DataSource } from 'typeorm';
import { Clock } from '../../../server/src/common/clock.js';
import { LOGINS } from './logins.js';
import { PROFILES } from './profiles.js';
import { seedAccount } from './seed-account.js';
import { seedKeys } from './seed-keys.js';
import { MARK_AS_SEEDED } from './seed-mark.js';
import { seedSends } from './seed-sends.js';

async function seedProfile(app, profile, now) {
  const account = { ...profile, accountId: await seedAccount(app, profile, now) };
  await seedSends(app, { ...account, keys: await seedKeys(app, account, now) }, now);
}

/**
 * Makes the test accounts, or brings them up to the server's present moment. Sessions, and the keys, domains
 * and sends that a developer made, stay as they are.
 * @param {{ app: import('@nestjs/common').INestApplicationContext }} world such as a test's
 * @returns {Promise<typeof LOGINS>}
 */
export async function seed({ app }) {
  const now = app.get(Clock).now();
  await app.get(DataSource).query(MARK_AS_SEEDED);
  await Promise.all(PROFILES.map((profile) => seedProfile(app, profile, now)));
  return LOGINS;
}
