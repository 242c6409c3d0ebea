import { setImmediate } from 'node:timers/promises';

/**
 * Lets callers share one trip to the database. For each key one batch runs at a time, and whatever
 * arrives meanwhile forms the next. A lone caller never waits, and none gets a result that was read
 * before it asked.
 */
export class Batcher {
  #waiting = new Map();

  /**
   * @param {(items: any[], key: any) => Promise<any[] | void>} run gives each item's result, in order;
   *   a result that is an Error rejects that item alone
   * @param {{ maxWeight?: number, weigh?: (item: any) => number }} [size] bounds a batch
   */
  constructor(run, { maxWeight = 500, weigh = () => 1 } = {}) {
    Object.assign(this, { run, maxWeight, weigh });
  }

  add(item, key) {
    return new Promise((resolve, reject) => {
      const entry = { item, resolve, reject };
      if (this.#waiting.has(key)) this.#waiting.get(key).push(entry);
      else this.#drain(key, [entry]);
    });
  }

  async #drain(key, waiting) {
    this.#waiting.set(key, waiting);
    while (waiting.length > 0) {
      await setImmediate();
      await this.#settle(this.#takeBatch(waiting), key);
    }
    this.#waiting.delete(key);
  }

  #takeBatch(waiting) {
    let size = 0;
    for (let weight = 0; size < waiting.length && weight < this.maxWeight; size += 1) {
      weight += this.weigh(waiting[size].item);
    }
    return waiting.splice(0, size);
  }

  async #settle(batch, key) {
    const items = batch.map(({ item }) => item);
    try {
      const results = (await this.run(items, key)) ?? [];
      batch.forEach(({ resolve, reject }, index) =>
        (results[index] instanceof Error ? reject : resolve)(results[index]),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
