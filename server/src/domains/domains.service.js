import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DOMAIN_CHECK_INTERVAL_SECONDS } from '@postlark/contract';
import { AccountsService } from '../accounts/accounts.service.js';
import { ApiError, invalidInput, notFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Settings } from '../common/settings.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { recordsOf } from './dns-records.js';
import { surveyDns } from './dns-survey.js';
import { DomainChecksService } from './domain-checks.service.js';
import { Domain } from './domain.entity.js';
import { newDomain } from './new-domain.js';

const MAX_DOMAINS = 100;

@Injectable()
@Dependencies(getRepositoryToken(Domain), DomainChecksService, AccountsService, JobQueue, Settings, Clock)
export class DomainsService {
  constructor(domains, checks, accounts, jobs, settings, clock) {
    Object.assign(this, { domains, checks, accounts, jobs, settings, clock });
  }

  async list(accountId) {
    const domains = await this.domains.find({
      where: { accountId },
      order: { createdAt: 'DESC', name: 'ASC' },
    });
    return { items: domains.map((domain) => this.#present(domain)) };
  }

  async add(accountId, { name }) {
    const { MAIL_DOMAIN, SECRET_KEY } = this.settings;
    if (`.${name}`.endsWith(`.${MAIL_DOMAIN}`)) {
      throw invalidInput({ name: `${MAIL_DOMAIN} is this service’s own domain. Enter one of yours.` });
    }
    const createdAt = this.clock.now();
    // Asked before the lock too, so that a refused request costs no key and no look-up.
    await this.#requireRoomFor(
      this.domains.manager,
      await this.accounts.standing(accountId, createdAt),
      name,
    );

    const domain = await newDomain({ accountId, name, createdAt }, SECRET_KEY);
    // The first sight of the records must not suggest p=none to someone who has a policy.
    const { dmarc } = await surveyDns(domain, this.settings, ['dmarc']);
    if (dmarc?.value) domain.findings = { dmarc };

    await this.accounts.withLock(accountId, async ({ manager, account }) => {
      await this.#requireRoomFor(manager, account, name);
      await manager.insert(Domain, domain);
    });
    return this.#present(domain);
  }

  async checkNow(accountId, id) {
    const domain = await this.accounts.withLock(accountId, (locked) => this.#takeTurnToCheck(locked, id));
    return this.#present(await this.checks.check(domain));
  }

  async remove(accountId, id) {
    await this.accounts.withLock(accountId, async ({ manager }) => {
      const { affected } = await manager.delete(Domain, { id, accountId });
      if (affected === 0) throw notFound('domain');
      await this.jobs.add(manager, QUEUES.removedDomains, [{ data: { accountId, domainId: id } }]);
    });
    this.jobs.wake(QUEUES.removedDomains);
    return { id };
  }

  async #requireRoomFor(manager, account, name) {
    if (account.plan === 'free') throw new ApiError('plan_required', 'Upgrade to send from your own domain.');
    const added = await manager.find(Domain, { select: { name: true }, where: { accountId: account.id } });
    if (added.some((domain) => domain.name === name))
      throw new ApiError('domain_exists', 'Domain already added');
    if (added.length >= MAX_DOMAINS) {
      throw new ApiError('validation_error', `An account can have ${MAX_DOMAINS} domains. Remove one first.`);
    }
  }

  async #takeTurnToCheck({ manager, account, now }, id) {
    const domain = await manager.findOneBy(Domain, { id, accountId: account.id });
    if (!domain) throw notFound('domain');
    const retryAfterMs = DOMAIN_CHECK_INTERVAL_SECONDS * 1000 - (now - domain.checkRequestedAt);
    if (retryAfterMs > 0) {
      const message = `A domain can be checked once in ${DOMAIN_CHECK_INTERVAL_SECONDS} seconds.`;
      throw new ApiError('rate_limit_exceeded', message, { retryAfterMs });
    }
    await manager.update(Domain, id, { checkRequestedAt: now });
    return domain;
  }

  #present(domain) {
    const { id, name, state, createdAt, lastCheckedAt } = domain;
    return {
      id,
      name,
      state,
      createdAt,
      lastCheckedAt,
      records: recordsOf(domain, this.settings.MAIL_DOMAIN),
    };
  }
}
