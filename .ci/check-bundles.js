// Fails if either phone's release bundle holds development or test code, or is too large.
import assert from 'node:assert/strict';
import { canCompileBytecode, exportBundles, MAX_BYTECODE_BYTES } from '../dev/export-bundles.js';

const RELEASE_ENTRY = '/mobile/index.js';
const NOT_FOR_RELEASE = /^\/(dev|test|bench|(contract|mobile|server)\/test)\//;

for (const { platform, bytes, sources } of exportBundles()) {
  console.log(`The ${platform} bundle has ${bytes} bytes, from ${sources.length} files.`);
  assert(sources.includes(RELEASE_ENTRY), `Its source map does not name ${RELEASE_ENTRY}.`);

  const strays = sources.filter((path) => NOT_FOR_RELEASE.test(path));
  assert(strays.length === 0, `It holds development or test code:\n  ${strays.join('\n  ')}`);
  if (canCompileBytecode) assert(bytes <= MAX_BYTECODE_BYTES, `It may have ${MAX_BYTECODE_BYTES} at most.`);
}
