import { setTimeout } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, and gives its result. Past the time limit its error stands. */
export async function eventually(check, timeoutMs = 20_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await setTimeout(50);
    }
  }
}
