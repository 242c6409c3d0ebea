import { randomUUID } from 'node:crypto';
import PostalMime from 'postal-mime';
import { DataSource } from 'typeorm';
import { startLocalDns } from '../../dev/server/dns/local-dns.js';
import {
  createDatabase,
  dropDatabase,
  localDatabaseUrl,
  withDatabase,
} from '../../dev/server/local-database.js';
import { createLocalVerifier } from '../../dev/server/local-verifier.js';
import { startLocalSmtp } from '../../dev/server/smtp/local-smtp.js';
import { createLog } from '../../server/src/common/log.js';
import { Settings } from '../../server/src/common/settings.js';
import { ReturnsService } from '../../server/src/returns/returns.service.js';
import { startServer } from '../../server/src/server.js';
import { apiCaller } from './api-caller.js';
import { createAccount } from './test-account.js';
import { TestClock } from './test-clock.js';

export const MAIL_DOMAIN = 'postlark.test';

/** An empty database of a test's own. */
export async function createTestDatabase(options) {
  const url = withDatabase(localDatabaseUrl(), `postlark_test_${randomUUID().slice(0, 8)}`);
  await createDatabase(url, options);
  return url;
}

/**
 * Starts the real server in this process, with a database, an SMTP server and a DNS server of its own.
 * @param {object} [options] anything else is handed to the server's factory
 * @param {Record<string, string>} [options.settings] replace the usual ones
 * @param {string} [options.databaseOptions] follow CREATE DATABASE
 */
export async function startWorld({ settings, databaseOptions, ...standIns } = {}) {
  const databaseUrl = await createTestDatabase(databaseOptions);
  const smtp = await startLocalSmtp();
  const dns = await startLocalDns({ mailDomain: MAIL_DOMAIN });
  const environment = {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtp.url,
    MAIL_DOMAIN,
    RETURNS_PORT: '0',
    SECRET_KEY: randomUUID(),
    DNS_SERVERS: dns.address,
    SUPPORT_EMAIL: `support@${MAIL_DOMAIN}`,
    ...settings,
  };
  const clock = new TestClock();
  const logLines = [];
  const log = createLog('debug', { write: (line) => logLines.push(line) });
  const app = await startServer({
    settings: new Settings(environment),
    clock,
    log,
    purchaseVerifier: createLocalVerifier(),
    ...standIns,
  });
  // The system chose the ports, so the addresses are known only now.
  const url = await app.getUrl();
  environment.PUBLIC_URL = app.get(Settings).PUBLIC_URL = url;
  smtp.returnsPort = app.get(ReturnsService).port;

  const world = {
    url,
    app,
    clock,
    smtp,
    dns,
    environment,
    logLines,
    as: (bearer) => apiCaller(url, bearer),
    query: (sql, values) => app.get(DataSource).query(sql, values),
    createAccount: (options) => createAccount(world, options),
    /** What the SMTP server has accepted for an address, parsed, with its envelope sender as `returnAddress`. */
    mailTo: (address) =>
      Promise.all(
        smtp.inbox
          .filter(({ to }) => to.toLowerCase() === address)
          .map(async ({ from, raw }) => ({ ...(await PostalMime.parse(raw)), returnAddress: from, raw })),
      ),
    async close() {
      await app.close();
      await Promise.all([smtp.close(), dns.close(), dropDatabase(databaseUrl)]);
    },
  };
  return world;
}
