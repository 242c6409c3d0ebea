import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { In, LessThanOrEqual } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { notFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { LOG } from '../common/log.js';
import { Schedule } from '../common/schedule.js';
import { Settings } from '../common/settings.js';
import { PURPOSES } from './dns-records.js';
import { surveyDns } from './dns-survey.js';
import { changesAfterCheck, nextCheckAfter } from './domain-state.js';
import { Domain } from './domain.entity.js';

const POLL_INTERVAL_MS = 30_000;
// Each check ends in a short transaction, so this stays under the size of the database pool.
const CHECKS_AT_ONCE = 8;

@Injectable()
@Dependencies(getRepositoryToken(Domain), AccountsService, Schedule, Settings, Clock, LOG)
export class DomainChecksService {
  constructor(domains, accounts, schedule, settings, clock, log) {
    Object.assign(this, { domains, accounts, schedule, settings, clock, log });
  }

  onModuleInit() {
    this.schedule.every(POLL_INTERVAL_MS, 'checking domains', (signal) => this.checkDue(signal));
  }

  /** Looks the domain's records up, and gives the domain as it then stands. */
  async check(domain) {
    const startedAt = this.clock.now();
    const found = await surveyDns(domain, this.settings);
    const unanswered = PURPOSES.filter((purpose) => !found[purpose]);
    if (unanswered.length > 0) this.log.warn({ domain: domain.name, unanswered }, 'DNS gave no answer');

    return this.accounts.withLock(domain.accountId, async ({ manager, now }) => {
      const current = await manager.findOneBy(Domain, { id: domain.id });
      if (!current) throw notFound('domain');
      const isOvertaken = startedAt < current.lastCheckedAt && current.lastCheckedAt <= now;
      if (isOvertaken) return current;
      const changes = changesAfterCheck(current, found, startedAt);
      await manager.update(Domain, current.id, changes);
      return { ...current, ...changes };
    });
  }

  /** @param {AbortSignal} [signal] */
  async checkDue(signal) {
    const unlessRemoved = (err) =>
      err.name === 'not_found' || this.log.error({ err }, 'a domain check failed');
    while (!signal?.aborted) {
      const due = await this.#claimDue();
      if (due.length === 0) return;
      await Promise.all(due.map((domain) => this.check(domain).catch(unlessRemoved)));
    }
  }

  // Putting a domain's turn off hides it from other processes, and brings it back if this one dies.
  #claimDue() {
    const now = this.clock.now();
    return this.domains.manager.transaction(async (manager) => {
      const due = await manager.find(Domain, {
        where: { nextCheckAt: LessThanOrEqual(now) },
        order: { nextCheckAt: 'ASC' },
        take: CHECKS_AT_ONCE,
        lock: { mode: 'for_no_key_update', onLocked: 'skip_locked' },
      });
      const claimed = { id: In(due.map(({ id }) => id)) };
      await manager.update(Domain, claimed, { nextCheckAt: nextCheckAfter(now, 'pending') });
      return due;
    });
  }
}
