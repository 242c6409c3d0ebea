import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { wantedRecords } from '../../../server/src/domains/dns-records.js';

// On disk, so that what was published outlives the dev server's restarts.
const FILE = new URL('published.json', import.meta.url);
const DRAFT = new URL('published.json.draft', import.meta.url);

const savedDomains = () => (existsSync(FILE) ? JSON.parse(readFileSync(FILE, 'utf8')) : []);

/** @param {{ name: string, dkimSelector: string, dkimPublicKey: string }[]} domains */
export function saveDomains(domains) {
  const others = savedDomains().filter((saved) => !domains.some(({ name }) => name === saved.name));
  writeFileSync(DRAFT, JSON.stringify([...others, ...domains]));
  renameSync(DRAFT, FILE);
}

/** The records that `npm run dev:publish-dns` has published; for startLocalDns. */
export function savedRecords(mailDomain) {
  const records = savedDomains().flatMap((domain) => Object.values(wantedRecords(domain, mailDomain)));
  // Accounts that added the same name share all its records but DKIM.
  return [...new Map(records.map((record) => [`${record.type} ${record.host}`, record])).values()];
}
