// Exports the release entry for both phones, and fails if development or test code is in either bundle.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(import.meta.dirname, '../mobile');
const PLATFORMS = ['ios', 'android'];

// A source map names each file by its path from the repository's root.
const RELEASE_ENTRY = '/mobile/index.js';
const NOT_FOR_RELEASE = /^\/(dev|test|bench|(contract|mobile|server)\/test)\//;

// Hermes's compiler has no build for Linux on Arm.
const EXPORT = ['expo', 'export', '--source-maps', '--no-bytecode'];

const readExported = (file) => JSON.parse(readFileSync(join(APP, 'dist', file), 'utf8'));

execFileSync('npx', [...EXPORT, ...PLATFORMS.flatMap((name) => ['--platform', name])], {
  cwd: APP,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});

for (const platform of PLATFORMS) {
  const { bundle } = readExported('metadata.json').fileMetadata[platform];
  const { sources } = readExported(`${bundle}.map`);
  assert(sources.includes(RELEASE_ENTRY), `The ${platform} source map does not name ${RELEASE_ENTRY}.`);

  const strays = sources.filter((path) => NOT_FOR_RELEASE.test(path));
  if (strays.length > 0) {
    console.error(`The ${platform} bundle holds development or test code:\n  ${strays.join('\n  ')}`);
    process.exitCode = 1;
  } else {
    console.log(`The ${platform} bundle has ${sources.length} files, and none is development or test code.`);
  }
}
