/** What {@link takeTurnBy} gives in place of a result, for a task that it never ran. */
export const TOO_LATE = Symbol('too late');

/**
 * Runs `task` in a queue, unless `startBy` comes before its turn. A task that has begun is never cut short.
 * @param {import('p-queue').default} queue
 * @param {{ startBy: number, priority: number }} turn `startBy` is in the terms of `performance.now()`,
 *   and a higher priority goes first
 */
export async function takeTurnBy(queue, { startBy, priority }, task) {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(TOO_LATE), Math.max(0, startBy - performance.now()));
  const begin = () => {
    clearTimeout(timer);
    return performance.now() < startBy ? task() : TOO_LATE;
  };
  try {
    return await queue.add(begin, { priority, signal: waiting.signal });
  } catch (error) {
    if (error === TOO_LATE) return TOO_LATE;
    throw error;
  }
}
