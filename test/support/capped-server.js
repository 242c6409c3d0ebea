import assert from 'node:assert/strict';
import { after } from 'node:test';
import { apiCaller } from './api-caller.js';
import { startReleaseProcess } from './release-process.js';
import { startWorld } from './world.js';

/**
 * A world whose calls all go to a release process with a heap of 256 MB. When the file's tests are
 * done, that process must still be running, and have logged no error.
 */
export async function startCappedWorld(settings) {
  const world = await startWorld({ settings: { WORK_QUEUE: 'false', REQUESTS_PER_MINUTE: '1000000' } });
  const server = await startReleaseProcess(
    { ...world.environment, ...settings },
    { nodeArgs: ['--max-old-space-size=256'] },
  ).catch(async (error) => {
    await world.close();
    throw error;
  });
  after(async () => {
    const code = await server.stop();
    await world.close();
    assert.equal(code, 0, server.output);
    assert.doesNotMatch(server.output, /"level":50/);
  });
  return Object.assign(world, { url: server.url, as: (bearer) => apiCaller(server.url, bearer) });
}

/** A JSON text with `filler` in place of its "…", and spaces after it, of exactly `size` bytes. */
export function filledTo(size, json, filler = 'x') {
  const [before, rest] = json.split('…');
  const room = size - Buffer.byteLength(before + rest);
  const bytes = Buffer.alloc(size, ' ');
  bytes.write(before + filler.repeat(room / Buffer.byteLength(filler)) + rest);
  return bytes;
}
