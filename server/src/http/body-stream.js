import { finished } from 'node:stream/promises';
import { ApiError } from '../common/api-error.js';

const STALL_MS = 10_000;
const WHOLE_READ_MS = 60_000;
const LINGER_MS = 1000;

/**
 * Reads to the body's end, or until it has passed `limit` bytes; the rest then stays unread.
 * A client that stalls or only drips is cut off.
 * @param {import('node:http').IncomingMessage} stream
 * @param {Buffer} [start] what an earlier call gave, if no longer than `limit`
 */
export async function readUpTo(stream, limit, start) {
  // One buffer, since a list of one-byte chunks would take a hundred times the body's size.
  const bytes = Buffer.allocUnsafe(limit);
  let length = start?.copy(bytes) ?? 0;
  const deadline = performance.now() + WHOLE_READ_MS;
  const stall = setTimeout(() => stream.destroy(), STALL_MS);
  try {
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      if (length + chunk.length > limit) return Buffer.concat([bytes.subarray(0, length), chunk]);
      length += chunk.copy(bytes, length);
      if (performance.now() < deadline) stall.refresh();
    }
    return bytes.subarray(0, length);
  } catch {
    throw new ApiError('validation_error', 'The body broke off.');
  } finally {
    clearTimeout(stall);
  }
}

/** Gives a refused client a moment to finish sending. Many would otherwise see a broken pipe, and no answer. */
export const discardRest = (stream) =>
  finished(stream.resume(), { signal: AbortSignal.timeout(LINGER_MS) }).catch(() => {});
