// `npm run dev:publish-dns -- DOMAIN`: does on the local DNS server what a customer does at their DNS host.
import { normalizeDomainName } from '@postlark/contract';
import { localDatabaseUrl, runOnce } from '../local-database.js';
import { saveDomains } from './saved-domains.js';

async function publish(name) {
  if (!name) throw new Error('Name a domain: npm run dev:publish-dns -- example.com');
  const added = await runOnce(
    localDatabaseUrl(),
    'SELECT name, dkim_selector AS "dkimSelector", dkim_public_key AS "dkimPublicKey" FROM domains',
  ).catch((cause) => {
    throw new Error(`The added domains cannot be read. Has npm run dev started? ${cause.message}`);
  });
  const domains = added.filter((domain) => domain.name === name);
  if (domains.length === 0) throw new Error(`No account has added ${name}. Add it in the app first.`);
  saveDomains(domains);
  return `The records of ${name} are published. Tap "Check now" in the app.`;
}

try {
  console.log(await publish(normalizeDomainName(process.argv[2] ?? '')));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
