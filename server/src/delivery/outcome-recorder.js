import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@postlark/contract';
import retry from 'p-retry';
import { DataSource } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { Batcher } from '../common/batcher.js';
import { isDatabaseAway } from '../database/availability.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { applyEvents } from '../sends/apply-events.js';
import { GIVE_UP_AFTER_MS, retryJob } from './delivery-jobs.js';

// An outcome that is not recorded means a mail sent twice, so wait out an outage.
const WHILE_DATABASE_IS_AWAY = {
  retries: Infinity,
  factor: 1,
  minTimeout: 500,
  maxRetryTime: 15 * MINUTE_MS,
  shouldRetry: ({ error }) => isDatabaseAway(error),
};

/** Stores each attempt's outcome and settles its job, in one transaction. */
@Injectable()
@Dependencies(DataSource, AccountsService, JobQueue)
export class OutcomeRecorder {
  #writes = new Batcher((attempts, accountId) =>
    retry(
      () => this.accounts.withLock(accountId, (locked) => this.#write(locked, attempts)),
      WHILE_DATABASE_IS_AWAY,
    ),
  );

  #discards = new Batcher((jobIds) => this.jobs.remove(this.dataSource.manager, QUEUES.deliveries, jobIds));

  constructor(dataSource, accounts, jobs) {
    Object.assign(this, { dataSource, accounts, jobs });
  }

  /** @param {{ job: object, accountId: string, createdAt: Date, outcome: object }} attempt */
  record(attempt) {
    return this.#writes.add(attempt, attempt.accountId);
  }

  /** Ends the job of a send that no longer waits. */
  discard(job) {
    return this.#discards.add(job.id);
  }

  async #write(locked, attempts) {
    const events = [];
    const retries = [];
    for (const { job, createdAt, outcome } of attempts) {
      const ageMs = locked.now - createdAt;
      const status = outcome.status === 'queued' && ageMs >= GIVE_UP_AFTER_MS ? 'failed' : outcome.status;
      events.push({ ...outcome, status, sendId: job.id });
      if (status === 'queued') retries.push(retryJob(job, ageMs));
    }
    await applyEvents(locked, events);
    await this.jobs.remove(
      locked.manager,
      QUEUES.deliveries,
      attempts.map(({ job }) => job.id),
    );
    await this.jobs.add(locked.manager, QUEUES.deliveries, retries);
  }
}
