import { withTimeout } from 'async-mutex';

/** What {@link takeTurnBy} gives in place of a result, for a task that it never ran. */
export const TOO_LATE = new Error('The turn came too late.');

/**
 * Runs `task` once there is room, unless `startBy` comes first. A task that has begun is never cut short.
 * @param {import('async-mutex').Semaphore} room
 * @param {{ startBy: number, priority: number, weight?: number }} turn `startBy` is in the terms of
 *   `performance.now()`, and a higher priority goes first
 */
export async function takeTurnBy(room, { startBy, ...claim }, task) {
  const waitMs = startBy - performance.now();
  if (waitMs <= 0) return TOO_LATE;
  try {
    return await withTimeout(room, waitMs, TOO_LATE).runExclusive(task, claim);
  } catch (error) {
    if (error === TOO_LATE) return TOO_LATE;
    throw error;
  }
}
