import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { findLanAddress } from '../../dev/launcher/local-network.js';
import { prepareDatabase } from '../../dev/launcher/prepare-database.js';
import { dropDatabase, runOnce } from '../../dev/server/local-database.js';
import { MARK_AS_SEEDED, refuseRealDatabase } from '../../dev/server/seed/seed-mark.js';
import { startInboxPage } from '../../dev/server/smtp/inbox-page.js';
import { freePort } from '../support/free-port.js';
import { createTestDatabase } from '../support/world.js';

const LAUNCHER = join(import.meta.dirname, '../../dev/launch.js');
const AN_ACCOUNT = 'CREATE TABLE accounts AS SELECT 1 AS id';

async function assertRefuses(settings, stderr) {
  const env = { ...process.env };
  for (const name of ['PORT', 'APP_PORT', 'INBOX_PORT', 'RETURNS_PORT']) env[name] = await freePort();
  const run = promisify(execFile)(process.execPath, [LAUNCHER], {
    env: { ...env, ...settings },
    timeout: 90_000,
  });
  await assert.rejects(run, { code: 1, stderr });
}

async function ownDatabase(t) {
  const url = await createTestDatabase();
  t.after(() => dropDatabase(url));
  return url;
}

test('a database with accounts of its own is refused, and not migrated', async (t) => {
  const url = await ownDatabase(t);
  await runOnce(url, AN_ACCOUNT);
  await assertRefuses({ DATABASE_URL: url }, /has accounts and was not seeded/);
  const tables = await runOnce(url, 'SELECT relname FROM pg_stat_user_tables');
  assert.deepEqual(tables, [{ relname: 'accounts' }]);
});

test('a database with no accounts is accepted, and so is a seeded one with any', async (t) => {
  const url = await ownDatabase(t);
  for (const sql of [`${AN_ACCOUNT} WITH NO DATA`, MARK_AS_SEEDED, 'INSERT INTO accounts VALUES (1)']) {
    await runOnce(url, sql);
    await assert.doesNotReject(refuseRealDatabase(url));
  }
});

test('an absent database is made', async (t) => {
  const url = await ownDatabase(t);
  await dropDatabase(url);
  await prepareDatabase(url);
  assert.deepEqual(await runOnce(url, 'SHOW server_encoding'), [{ server_encoding: 'UTF8' }]);
});

test('a missing PostgreSQL server is named, with what to set and no password', async () => {
  const DATABASE_URL = `postgres://dev:hunter2@127.0.0.1:${await freePort()}/postlark_dev`;
  await assertRefuses(
    { DATABASE_URL },
    /^(?!.*hunter2)No PostgreSQL server answers at 127.0.0.1:\d+.*DATABASE_URL=/s,
  );
});

test('a taken port is named, with the setting that moves it', async (t) => {
  const other = await startInboxPage([]);
  t.after(other.close);
  const { port } = new URL(other.url);
  await assertRefuses(
    { APP_PORT: port },
    new RegExp(`Port ${port}, for the app, is already in use.*APP_PORT`),
  );
});

test('a phone is given a private address, and never a public one', () => {
  const interfaces = (...addresses) => ({ any: addresses.map((address) => ({ address })) });
  const several = interfaces('127.0.0.1', '172.17.0.1', 'fe80::1', '192.168.1.20');
  assert.equal(findLanAddress({}, several), '192.168.1.20');
  assert.equal(findLanAddress({ LAN_ADDRESS: ' 172.17.0.1 ' }, several), '172.17.0.1');
  assert.throws(() => findLanAddress({}, interfaces('127.0.0.1', '203.0.113.5')), /LAN_ADDRESS/);
});
