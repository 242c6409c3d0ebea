// The development entry. dev/launch.js forks it, with the addresses of the local SMTP and DNS servers.
import { once } from 'node:events';
import { Settings } from '../../server/src/common/settings.js';
import { closeOnSignal, startServer } from '../../server/src/server.js';
import { createLocalVerifier } from './local-verifier.js';
import { refuseRealDatabase } from './seed/seed-mark.js';
import { seed } from './seed/seed.js';

const launcherDns = {
  publish(records) {
    process.send({ records });
    return once(process, 'message');
  },
};

async function checkedSettings() {
  const settings = new Settings(JSON.parse(process.env.DEV_SETTINGS));
  await refuseRealDatabase(settings.DATABASE_URL);
  return settings;
}

const settings = await checkedSettings().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
const app = await startServer({ settings, purchaseVerifier: createLocalVerifier() });
await seed({ app, dns: launcherDns });
closeOnSignal(app);
process.send('ready');
