import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(import.meta.dirname, '../mobile');
const PLATFORMS = ['ios', 'android'];

/** Hermes's compiler has no build for Linux on Arm. */
export const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

const exported = (file) => join(APP, 'dist', file);
const readJson = (file) => JSON.parse(readFileSync(exported(file), 'utf8'));

/**
 * Bundles the app's release entry for both phones, with its source map apart as in a release build.
 * @returns {{ platform: string, bytes: number, sources: string[] }[]} `sources` are paths from the repository's root
 */
export function exportBundles() {
  const options = PLATFORMS.flatMap((name) => ['--platform', name]);
  if (!canCompileBytecode) options.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', '--source-maps', ...options], {
    cwd: APP,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });

  const { fileMetadata } = readJson('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle } = fileMetadata[platform];
    return { platform, bytes: statSync(exported(bundle)).size, sources: readJson(`${bundle}.map`).sources };
  });
}
