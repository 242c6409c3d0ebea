import { Dependencies, Injectable } from '@nestjs/common';
import { addMs, DAY_MS, HOUR_MS } from '@postlark/contract';
import { Any, DataSource, MoreThan } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Schedule } from '../common/schedule.js';
import { IdempotencyRecord } from './idempotency-record.entity.js';

const PURGE_CHUNK = 10_000;

/** Remembers successful answers for 24 hours. The account's lock makes a concurrent repeat wait for the first. */
@Injectable()
@Dependencies(DataSource, Clock, Schedule)
export class IdempotencyService {
  constructor(dataSource, clock, schedule) {
    Object.assign(this, { dataSource, clock });
    schedule.every(HOUR_MS, 'purging idempotency records', () => this.purgeExpired());
  }

  /**
   * Loads the earlier answers for some requests' fingerprints. Call `save` after the last `remember`.
   * @param {import('./accounts.service.js').Locked} locked
   */
  async open({ manager, account, now }, route, fingerprints) {
    const scope = { accountId: account.id, route };
    const keys = fingerprints.filter(Boolean).map(({ key }) => key);
    const live = { ...scope, key: Any(keys), expiresAt: MoreThan(now) };
    const stored = keys.length > 0 ? await manager.findBy(IdempotencyRecord, live) : [];
    const records = new Map(stored.map((record) => [record.key, record]));
    const fresh = [];

    return {
      recall(fingerprint) {
        const record = records.get(fingerprint?.key);
        if (record && record.bodyHash !== fingerprint.bodyHash) {
          const message = 'This Idempotency-Key was used with another body in the last 24 hours.';
          throw new ApiError('invalid_idempotent_request', message);
        }
        return record?.answer;
      },
      remember(fingerprint, answer) {
        if (!fingerprint) return;
        const record = { ...scope, ...fingerprint, answer, expiresAt: addMs(now, DAY_MS) };
        records.set(record.key, record);
        fresh.push(record);
      },
      async save() {
        if (fresh.length > 0) await manager.upsert(IdempotencyRecord, fresh, ['accountId', 'route', 'key']);
      },
    };
  }

  async purgeExpired() {
    const sql = `
      DELETE FROM idempotency_records WHERE expires_at <= $1 AND (account_id, route, key) IN
        (SELECT account_id, route, key FROM idempotency_records WHERE expires_at <= $1
         LIMIT $2 FOR UPDATE SKIP LOCKED)`;
    let removed;
    do [, removed] = await this.dataSource.query(sql, [this.clock.now(), PURGE_CHUNK]);
    while (removed === PURGE_CHUNK);
  }
}
