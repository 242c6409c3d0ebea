import { runOnce } from '../local-database.js';

/** An empty table, whose presence says that the database is for development. */
export const MARK_AS_SEEDED = 'CREATE TABLE IF NOT EXISTS seeded_for_development ()';

/** Keeps the test logins, and the local SMTP server, away from a database in real use. It only reads. */
export async function refuseRealDatabase(url) {
  const [{ name, isUnmarked }] = await runOnce(
    url,
    `SELECT current_database() AS name,
       to_regclass('accounts') IS NOT NULL AND to_regclass('seeded_for_development') IS NULL AS "isUnmarked"`,
  );
  if (isUnmarked && (await runOnce(url, 'SELECT FROM accounts LIMIT 1')).length > 0) {
    throw new Error(
      `The database "${name}" has accounts and was not seeded for development, so it was left untouched. ` +
        'Set DATABASE_URL to an empty database, or to one that does not exist yet.',
    );
  }
}
