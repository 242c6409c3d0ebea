// The release entry: `npm start`.
import { Settings } from './common/settings.js';
import { closeOnSignal, startServer } from './server.js';

try {
  closeOnSignal(await startServer({ settings: new Settings(process.env) }));
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
