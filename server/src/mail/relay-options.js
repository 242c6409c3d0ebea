const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** TLS is required off loopback and optional on it, unless the address's own query says otherwise. */
function tlsOptions({ protocol, hostname, username, searchParams }) {
  if (searchParams.has('requireTLS') || searchParams.get('ignoreTLS') === 'true') return {};
  if (protocol === 'smtps:' || !LOOPBACK.test(hostname)) return { requireTLS: true };
  // Relays take a login only after STARTTLS, and a local one's certificate is for its public name.
  return username ? { tls: { rejectUnauthorized: false } } : { ignoreTLS: true };
}

/** nodemailer's transport options for the settings. */
export const relayOptions = ({ SMTP_URL, SMTP_CONNECTIONS, MAIL_DOMAIN }) => ({
  url: SMTP_URL,
  ...tlsOptions(new URL(SMTP_URL)),
  name: MAIL_DOMAIN,
  pool: true,
  maxConnections: SMTP_CONNECTIONS,
  maxMessages: 1000,
  // The job queue does the retrying, and a hung attempt must end before its job expires.
  maxRequeues: 0,
  dnsTimeout: 5000,
  // This covers the look-up and the greeting too.
  connectionTimeout: 10_000,
  socketTimeout: 25_000,
  disableFileAccess: true,
  disableUrlAccess: true,
});
