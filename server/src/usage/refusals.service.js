import { Dependencies, Injectable } from '@nestjs/common';
import { startOfUtcHour } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { Batcher } from '../common/batcher.js';
import { Clock } from '../common/clock.js';

/** Counts refused requests by hour and reason, apart from the sends. */
@Injectable()
@Dependencies(DataSource, Clock)
export class RefusalsService {
  // An application that keeps retrying with a revoked key must not take every connection.
  #writes = new Batcher((refusals) => this.#write(refusals[0], refusals.length));

  constructor(dataSource, clock) {
    Object.assign(this, { dataSource, clock });
  }

  count(accountId, reason) {
    return this.#writes.add({ accountId, reason }, `${accountId} ${reason}`);
  }

  async #write({ accountId, reason }, count) {
    const now = this.clock.now();
    await this.dataSource.query(
      `INSERT INTO refusal_counts AS counts (account_id, hour, reason, count, last_at) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (account_id, hour, reason)
       DO UPDATE SET count = counts.count + excluded.count, last_at = greatest(counts.last_at, excluded.last_at)`,
      [accountId, startOfUtcHour(now), reason, count, now],
    );
  }
}
