// `npm run dev`, and with --phone `npm run dev:phone`.
import { once } from 'node:events';
import { startBundler } from './launcher/bundler.js';
import { Lifetime } from './launcher/lifetime.js';
import { findLanAddress, forwardToLoopback } from './launcher/local-network.js';
import { choosePorts, LOOPBACK } from './launcher/ports.js';
import { prepareDatabase } from './launcher/prepare-database.js';
import { startReloadingServer } from './launcher/reloading-server.js';
import { startSurroundings } from './launcher/surroundings.js';
import { localDatabaseUrl } from './server/local-database.js';
import { LOGINS } from './server/seed/logins.js';

function announce({ ports, apiUrl, inboxUrl, lanAddress }) {
  const rows = [
    `App      http://localhost:${ports.app}`,
    lanAddress && `Phone    http://${lanAddress}:${ports.app}  (in a development build)`,
    `Sign in  ${LOGINS.paid.email} with the password ${LOGINS.paid.password}`,
    `API      ${apiUrl}`,
    `Inbox    ${inboxUrl}  (all mail ends here)`,
  ];
  const reach = lanAddress ? ', and open to everyone on this network' : '';
  console.log(`\nPostlark is running${reach}.\n\n  ${rows.filter(Boolean).join('\n  ')}\n`);
  console.log('More logins are in dev/README.md. Ctrl-C stops everything.\n');
}

async function launch(lifetime) {
  // This also loads .env, so it comes before any other setting is read.
  const databaseUrl = localDatabaseUrl();
  const ports = await choosePorts(process.env);
  const lanAddress = process.argv.includes('--phone') ? findLanAddress(process.env) : undefined;
  const plan = { databaseUrl, ports, lanAddress, apiUrl: `http://${lanAddress ?? LOOPBACK}:${ports.api}` };

  await prepareDatabase(databaseUrl);
  if (lanAddress) await forwardToLoopback(lanAddress, ports.api);
  const surroundings = await startSurroundings(plan);
  console.log('Starting the server and seeding its database…');
  await startReloadingServer(lifetime, surroundings);
  console.log('Building the app, which takes a minute the first time…');
  await startBundler(lifetime, plan);
  announce({ ...plan, ...surroundings });
}

const lifetime = new Lifetime();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => lifetime.end(null));
launch(lifetime).catch(lifetime.end);

await once(lifetime.signal, 'abort');
await lifetime.stopChildren();
const failure = lifetime.signal.reason;
if (failure) console.error(failure.message);
process.exit(failure ? 1 : 0);
