import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { ApiError } from '../common/api-error.js';

/** Counters that all processes share. They run on the system's clock. */
@Injectable()
@Dependencies(DataSource)
export class RateLimits {
  constructor(dataSource) {
    this.dataSource = dataSource;
  }

  /** @returns {RateLimiterPostgres} a counter for each key, which starts afresh after `seconds` */
  counter(name, { limit, seconds }) {
    return new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: limit,
      duration: seconds,
    });
  }

  /** Removes what any counter holds for these keys. */
  async forget(manager, keys) {
    await manager.query(`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY($1)`, [keys]);
  }

  /** @returns {(key: string) => Promise<void>} counts one use, and throws a 429 past the limit */
  limiter(name, rule) {
    const counter = this.counter(name, rule);
    return async (key) => {
      const { consumedPoints, msBeforeNext } = await counter.penalty(key);
      if (consumedPoints > rule.limit) {
        const message = `Too many requests: the limit is ${rule.limit} in ${rule.seconds} seconds.`;
        throw new ApiError('rate_limit_exceeded', message, { retryAfterMs: msBeforeNext });
      }
    };
  }
}
