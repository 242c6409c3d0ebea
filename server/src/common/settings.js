import { isIP } from 'node:net';
import { userInfo } from 'node:os';
import { domainNameFault, normalizeDomainName, userEmailSchema } from '@postlark/contract';
import { z } from 'zod';

const text = z.string('is not set');

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const port = wholeNumber(0, 65535);

const address = (...schemes) =>
  text.refine(
    (value) => URL.canParse(value) && schemes.some((scheme) => value.toLowerCase().startsWith(scheme)),
    `must be an address that starts with ${schemes.join(' or ')}`,
  );

function hasReadableLogin(value) {
  try {
    const { username, password } = new URL(value);
    return Boolean(decodeURIComponent(`${username}:${password}`));
  } catch {
    return !value.includes('@');
  }
}

const addressWithLogin = (...schemes) =>
  text
    .refine(hasReadableLogin, 'must be an address with any / ? # or % in its login percent-encoded')
    .pipe(address(...schemes));

// psql takes the system's user for a missing role. pg looks only at USER, which containers don't set.
function withRole(value) {
  const url = new URL(value);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER || process.env.USER) return value;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

const databaseAddress = text
  // A socket's address, `postgres://role@/name?host=/run/postgresql`, is no URL without a host.
  .overwrite((value) => value.replace('@/', '@localhost/'))
  .pipe(addressWithLogin('postgres://', 'postgresql://'))
  .transform(withRole);

const listOf = (item) =>
  text
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

function isResolverAddress(value) {
  const [, bracketed, bare, portText] = value.match(/^(?:\[(.+)\]|([\d.]+)):(\d+)$/) ?? [];
  return portText ? isIP(bracketed ?? bare) > 0 && portText >= 1 && portText <= 65535 : isIP(value) > 0;
}

const settingsSchema = z.object({
  DATABASE_URL: databaseAddress.describe('PostgreSQL’s address'),
  HOST: text.default('127.0.0.1').describe('where HTTP and returned mail are listened for'),
  PORT: port.default(3000).describe('the HTTP port'),
  PUBLIC_URL: address('https://', 'http://')
    .transform((value) => value.replace(/\/+$/, ''))
    .describe('the address that users reach, for links in mail'),
  SMTP_URL: addressWithLogin('smtp://', 'smtps://')
    .pipe(z.url({ hostname: /./, error: 'must name a host' }))
    .describe('the SMTP server that all mail leaves through'),
  SMTP_CONNECTIONS: wholeNumber(1, 100).default(10).describe('SMTP connections for each process'),
  MAIL_DOMAIN: text
    .transform(normalizeDomainName)
    .refine((name) => !domainNameFault(name), 'must be a domain name')
    .describe('the service’s own mail domain'),
  RETURNS_PORT: port.default(2525).describe('the SMTP port for returned mail'),
  SECRET_KEY: text.min(32, 'must have 32 characters or more').describe('protects DKIM private keys'),
  DNS_SERVERS: listOf(
    text.refine(isResolverAddress, 'must list IP addresses, each with an optional :port'),
  ).describe('the resolvers for domain checks'),
  SUPPORT_EMAIL: text
    .refine((value) => userEmailSchema.safeParse(value).success, 'must be an email address')
    .optional()
    .describe('whom users ask for a larger plan'),
  CORS_ORIGINS: listOf(address('https://', 'http://').transform((value) => new URL(value).origin)).describe(
    'browser origins that may call the API',
  ),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ).describe('proxies, besides loopback, whose X-Forwarded-For is believed'),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(1200).describe('the rate limit for each token or key'),
  WORK_QUEUE: z
    .stringbool('must be true or false')
    .default(true)
    .describe('whether this process delivers mail, or only accepts it'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info')
    .describe('how much is logged'),
});

/** The checked settings, under their environment names. Also the token by which they are injected. */
export class Settings {
  /**
   * @param {Record<string, string | undefined>} environment a blank value counts as not set
   * @throws {Error} naming each bad setting, but never its value
   */
  constructor(environment) {
    const given = Object.keys(settingsSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]);
    const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
    if (error) {
      const lines = error.issues.map(
        ({ path: [name], message }) => `${name} ${message} (${settingsSchema.shape[name].description}).`,
      );
      throw new Error(lines.join('\n'));
    }
    Object.assign(this, data);
  }

  /** The sender that every account may use, to its own verified address. */
  get testSender() {
    return `test@${this.MAIL_DOMAIN}`;
  }
}
