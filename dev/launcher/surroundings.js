import { startLocalDns } from '../server/dns/local-dns.js';
import { savedRecords } from '../server/dns/saved-domains.js';
import { startInboxPage } from '../server/smtp/inbox-page.js';
import { startLocalSmtp } from '../server/smtp/local-smtp.js';
import { LOOPBACK } from './ports.js';

const MAIL_DOMAIN = 'postlark.test';

/**
 * Starts the local SMTP server, its inbox page and the local DNS server. They run in the launcher's process,
 * so they outlive the server's reloads.
 * @returns {Promise<{ dns: object, inboxUrl: string, settings: Record<string, string | undefined> }>}
 *   `settings` are all that the server gets: a real relay in the environment or in .env cannot reach it
 */
export async function startSurroundings({ databaseUrl, ports, apiUrl }) {
  const smtp = await startLocalSmtp({ returnsPort: ports.returns });
  const inboxPage = await startInboxPage(smtp.inbox, { port: ports.inbox });
  const dns = await startLocalDns({ mailDomain: MAIL_DOMAIN, savedRecords: () => savedRecords(MAIL_DOMAIN) });
  const appHosts = ['localhost', LOOPBACK, new URL(apiUrl).hostname];
  const settings = {
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK,
    PORT: String(ports.api),
    PUBLIC_URL: apiUrl,
    SMTP_URL: smtp.url,
    MAIL_DOMAIN,
    RETURNS_PORT: String(ports.returns),
    SECRET_KEY: 'for development only, and no secret at all',
    DNS_SERVERS: dns.address,
    SUPPORT_EMAIL: `support@${MAIL_DOMAIN}`,
    CORS_ORIGINS: appHosts.map((host) => `http://${host}:${ports.app}`).join(),
    REQUESTS_PER_MINUTE: process.env.REQUESTS_PER_MINUTE,
    LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
  };
  return { dns, inboxUrl: inboxPage.url, settings };
}
