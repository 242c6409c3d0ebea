import { Dependencies, Injectable } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';
import { DatabaseWatch } from './database-watch.js';
import { preferFetchOrder } from './planner.js';
import { QueueWorker } from './queue-worker.js';

const inTransaction = (manager) => ({
  db: { executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }) },
});

/** Durable jobs on pg-boss. Jobs are added and removed inside the caller's transaction. */
@Injectable()
@Dependencies(Settings, DatabaseWatch, LOG)
export class JobQueue {
  #workers = new Map();

  constructor(settings, { poolOptions }, log) {
    this.log = log;
    this.boss = new PgBoss({
      ...poolOptions,
      connectionString: settings.DATABASE_URL,
      max: 2,
      onConnect: preferFetchOrder,
      migrate: false,
      schedule: false,
      maintenanceIntervalSeconds: 4,
    });
    this.boss.on('error', (err) => log.warn({ err }, 'queue upkeep failed'));
  }

  async onModuleInit() {
    await this.boss.start();
  }

  /** @param {import('pg-boss').JobInsert[]} jobs */
  async add(manager, queue, jobs) {
    if (jobs.length === 0) return;
    const named = jobs.map((job) => ({ name: queue.name, ...job }));
    await this.boss.insert(named, inTransaction(manager));
  }

  async remove(manager, queue, ids) {
    // pg-boss's own statement compares each id with each job while the planner takes the queue for empty.
    await manager.query('DELETE FROM pgboss.job WHERE name = $1 AND id = ANY($2)', [queue.name, ids]);
  }

  /** Removes the jobs whose data has one of `values` in `field`, also those given up on and archived. */
  async removeWhere(manager, queue, field, values) {
    // pg-boss finds a job by id alone, and documents its tables for the rest.
    for (const table of ['pgboss.job', 'pgboss.archive']) {
      const sql = `DELETE FROM ${table} WHERE name = $1 AND data ->> $2 = ANY($3)`;
      await manager.query(sql, [queue.name, field, values]);
    }
  }

  /** Hands each job's data to `handle`, and removes the job after it. One that throws is tried again. */
  work(queue, handle) {
    this.workAndSettle(queue, 4, async ({ id, data }) => {
      await handle(data);
      await this.boss.deleteJob(queue.name, id);
    });
  }

  /** As {@link work}, with up to `capacity` jobs in hand, for a handler that removes the job itself. */
  workAndSettle(queue, capacity, handle) {
    this.#workers.set(queue, new QueueWorker({ boss: this.boss, log: this.log, queue, capacity, handle }));
  }

  startWorkers() {
    for (const worker of this.#workers.values()) worker.start();
  }

  /** Spares a committed job the wait for this process's next poll. */
  wake(queue) {
    this.#workers.get(queue).wake();
  }

  async onModuleDestroy() {
    await Promise.all([...this.#workers.values()].map((worker) => worker.stop()));
  }

  async onApplicationShutdown() {
    await this.boss.stop({ graceful: false });
  }
}
