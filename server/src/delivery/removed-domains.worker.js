import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { applyEvents } from '../sends/apply-events.js';

const SENDS_AT_ONCE = 1000;

export const DOMAIN_REMOVED = {
  status: 'failed',
  cause: 'domain_removed',
  reason: 'The sending domain was removed before this mail went out.',
};

/** Fails a removed domain's queued mail at once, without waiting for each send's next attempt. */
@Injectable()
@Dependencies(JobQueue, DataSource, AccountsService)
export class RemovedDomainsWorker {
  constructor(jobs, dataSource, accounts) {
    Object.assign(this, { jobs, dataSource, accounts });
  }

  onModuleInit() {
    this.jobs.work(QUEUES.removedDomains, (domain) => this.#failQueuedMail(domain));
  }

  async #failQueuedMail({ accountId, domainId }) {
    for (;;) {
      const sends = await this.dataSource.query(
        `SELECT s.id FROM sends s JOIN messages m ON m.id = s.message_id
         WHERE s.account_id = $1 AND s.status = 'queued' AND m.domain_id = $2 LIMIT $3`,
        [accountId, domainId, SENDS_AT_ONCE],
      );
      if (sends.length === 0) return;
      const events = sends.map(({ id }) => ({ sendId: id, ...DOMAIN_REMOVED }));
      await this.accounts.withLock(accountId, (locked) => applyEvents(locked, events));
    }
  }
}
