import { DataSource } from 'typeorm';
import { Clock } from '../../../server/src/common/clock.js';
import { LOGINS } from './logins.js';
import { PROFILES } from './profiles.js';
import { seedAccount } from './seed-account.js';
import { seedDomains } from './seed-domains.js';
import { seedKeys } from './seed-keys.js';
import { MARK_AS_SEEDED } from './seed-mark.js';
import { seedSends } from './seed-sends.js';

/**
 * Makes the test accounts, or brings them up to the server's present moment. Sessions, and the keys, domains
 * and sends that a developer made, stay as they are.
 * @param {object} world such as a test's
 * @param {import('@nestjs/common').INestApplicationContext} world.app
 * @param {{ publish: (records: object[]) => unknown }} world.dns the DNS server that the app asks
 * @returns {Promise<typeof LOGINS>}
 */
export async function seed({ app, dns }) {
  const now = app.get(Clock).now();
  await app.get(DataSource).query(MARK_AS_SEEDED);
  for (const profile of PROFILES) {
    const account = { ...profile, accountId: await seedAccount(app, profile, now) };
    await seedDomains({ app, dns }, account, now);
    await seedSends(app, { ...account, keys: await seedKeys(app, account, now) }, now);
  }
  return LOGINS;
}
