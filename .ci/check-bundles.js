// Fails if either phone's release bundle holds development or test code.
import assert from 'node:assert/strict';
import { exportBundles } from '../dev/export-bundles.js';

const RELEASE_ENTRY = '/mobile/index.js';
const NOT_FOR_RELEASE = /^\/(dev|test|bench|(contract|mobile|server)\/test)\//;

for (const { platform, bytes, sources } of exportBundles()) {
  console.log(`The ${platform} bundle has ${bytes} bytes, from ${sources.length} files.`);
  assert(sources.includes(RELEASE_ENTRY), `Its source map does not name ${RELEASE_ENTRY}.`);

  const strays = sources.filter((path) => NOT_FOR_RELEASE.test(path));
  assert(strays.length === 0, `It holds development or test code:\n  ${strays.join('\n  ')}`);
}
