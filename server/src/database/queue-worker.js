import { Batcher } from '../common/batcher.js';

const POLL_MS = 500;

/**
 * Keeps one queue's jobs flowing. pg-boss's own `work()` would not do: it sleeps out its poll with a
 * backlog waiting, fails a whole batch for one job, and leaves a rejection unhandled if the database
 * goes away as a job ends.
 */
export class QueueWorker {
  #inHand = new Set();
  #putBacks = new Batcher((ids) => this.boss.fail(this.queue.name, ids));
  #stopping = false;
  #woken = false;
  #endRest;
  #loop;

  constructor({ boss, log, queue, capacity, handle }) {
    Object.assign(this, { boss, log, queue, capacity, handle });
  }

  start() {
    this.#loop = this.#run();
  }

  wake() {
    this.#woken = true;
    this.#endRest?.();
  }

  /** Takes no more jobs, and waits for those in hand. */
  async stop() {
    this.#stopping = true;
    this.wake();
    await this.#loop;
    await Promise.all(this.#inHand);
  }

  async #run() {
    while (!this.#stopping) {
      this.#woken = false;
      const room = this.capacity - this.#inHand.size;
      // Few large fetches cost less than many small ones.
      if (room >= this.capacity / 2) {
        for (const job of await this.boss.fetch(this.queue.name, { batchSize: room })) this.#take(job);
      }
      if (!this.#woken) await this.#rest();
    }
  }

  #take(job) {
    const work = this.#attempt(job).then(() => {
      this.#inHand.delete(work);
      if (this.#inHand.size === this.capacity / 2 || this.#inHand.size === 0) this.wake();
    });
    this.#inHand.add(work);
  }

  async #attempt(job) {
    const putBack = () => this.#putBacks.add(job.id);
    try {
      await this.handle(job, putBack);
    } catch (err) {
      this.log.warn({ err, queue: this.queue.name, jobId: job.id }, 'a job failed');
      // If this fails too, the job's expiry puts it back.
      await putBack().catch(() => {});
    }
  }

  #rest() {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, POLL_MS);
      this.#endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
