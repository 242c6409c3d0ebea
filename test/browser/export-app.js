import { exec } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEV_APP = join(import.meta.dirname, '../../dev/mobile');
export const EXPORT_FOLDER = join(DEV_APP, 'dist');

/** Builds the development entry for the browser. `SKIP_EXPORT=1` keeps the last build. */
export default async function exportApp() {
  if (process.env.SKIP_EXPORT) return;
  await promisify(exec)('npx expo export --platform web', {
    cwd: DEV_APP,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
