import { setTimeout } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { LOG } from './log.js';

/** Recurring upkeep. Every process runs every task, so a task must be safe to run twice at once. */
@Injectable()
@Dependencies(LOG)
export class Schedule {
  #tasks = [];
  #loops = [];
  #stop = new AbortController();

  constructor(log) {
    this.log = log;
  }

  /** Runs `task` when the server starts, and again `intervalMs` after each run ends. */
  every(intervalMs, name, task) {
    this.#tasks.push({ intervalMs, name, task });
  }

  start() {
    this.#loops = this.#tasks.map((entry) => this.#repeat(entry));
  }

  async onModuleDestroy() {
    this.#stop.abort();
    await Promise.allSettled(this.#loops);
  }

  async #repeat({ intervalMs, name, task }) {
    const { signal } = this.#stop;
    while (!signal.aborted) {
      await task(signal).catch((err) => this.log.error({ err }, `${name} failed`));
      await setTimeout(intervalMs, undefined, { signal });
    }
  }
}
