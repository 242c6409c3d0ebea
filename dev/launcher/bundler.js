import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { LOOPBACK } from './ports.js';

const DEV_APP = join(import.meta.dirname, '../mobile');
const EXPO = import.meta.resolve('expo/bin/cli');

async function fetchOnceUp(url, signal) {
  for (;;) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response) return response.text();
    await setTimeout(250, undefined, { signal });
  }
}

/**
 * Runs Expo's development server for the app's development entry.
 * @param {import('./lifetime.js').Lifetime} lifetime
 * @returns {Promise<void>} settled once the browser's bundle is built
 */
export async function startBundler(lifetime, { ports, apiUrl, lanAddress }) {
  const args = ['start', '--dev-client', '--port', String(ports.app), lanAddress ? '--lan' : '--localhost'];
  const env = {
    ...process.env,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Otherwise Expo announces itself on the local network, and downloads its debugger, even when offline.
    EXPO_UNSTABLE_HEADLESS: '1',
    // Metro does not watch files while this is set.
    CI: undefined,
  };
  lifetime.fork(EXPO, { args, env, cwd: DEV_APP }, (how) =>
    lifetime.end(new Error(`The app’s bundler stopped (${how}).`)),
  );

  const appUrl = `http://${LOOPBACK}:${ports.app}`;
  const page = await fetchOnceUp(appUrl, lifetime.signal);
  for (const [, script] of page.matchAll(/<script src="(\/[^"]+)"/g)) {
    await fetchOnceUp(appUrl + script, lifetime.signal);
  }
}
