import { Dependencies, Injectable } from '@nestjs/common';
import { Account } from '../accounts/account.entity.js';
import { AccountsService } from '../accounts/accounts.service.js';
import { User } from '../accounts/user.entity.js';
import { Subscription } from '../billing/subscription.entity.js';
import { ApiError } from '../common/api-error.js';
import { sha256 } from '../common/tokens.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { RateLimits } from '../database/rate-limits.js';
import { Domain } from '../domains/domain.entity.js';
import { ApiKey } from '../keys/api-key.entity.js';
import { CredentialsService } from '../sessions/credentials.service.js';
import { eraseSomeHistory } from './erase-history.js';
import { LinksService } from './links.service.js';

const CALLER_IDS = `
  SELECT id FROM api_keys WHERE account_id = $1
  UNION ALL SELECT s.id FROM sessions s JOIN users u ON u.id = s.user_id WHERE u.account_id = $1`;

/**
 * Deletes accounts. One transaction closes every way in, and removes a small account whole. A long
 * history goes in a chain of jobs, one chunk each, which a restart takes up where it stopped.
 */
@Injectable()
@Dependencies(CredentialsService, AccountsService, LinksService, JobQueue, RateLimits)
export class DeletionService {
  constructor(credentials, accounts, links, jobs, rateLimits) {
    Object.assign(this, { credentials, accounts, links, jobs, rateLimits });
  }

  onModuleInit() {
    this.jobs.work(QUEUES.deletedAccounts, ({ accountId }) => this.#step(accountId));
  }

  async deleteAccountOf(login, networkAddress) {
    const { accountId, role } = await this.credentials.check(login, networkAddress);
    if (role !== 'owner') throw new ApiError('forbidden', 'Only the account’s owner can delete it.');
    await this.#step(accountId);
  }

  async #step(accountId) {
    try {
      await this.accounts.withLock(accountId, async (locked) => {
        // At every step, since a request that was waiting for the lock may have added a key.
        await this.#close(locked);
        await this.#erase(locked);
      });
    } catch (error) {
      // A form that was sent twice finds the account already gone.
      if (error.name !== 'not_found') throw error;
    }
    this.jobs.wake(QUEUES.deletedAccounts);
  }

  async #close({ manager, account }) {
    const owned = { accountId: account.id };
    const emails = (await manager.findBy(User, owned)).map(({ email }) => email);
    const callerIds = (await manager.query(CALLER_IDS, [account.id])).map(({ id }) => id);
    await this.links.voidAll(emails, manager);
    await this.jobs.removeWhere(manager, QUEUES.notices, 'to', emails);
    await this.rateLimits.forget(manager, [...callerIds, ...emails.map(sha256)]);
    for (const entity of [User, ApiKey, Domain, Subscription]) await manager.delete(entity, owned);
  }

  async #erase({ manager, account }) {
    const { sendIds, isFinished } = await eraseSomeHistory(manager, account.id);
    await this.jobs.remove(manager, QUEUES.deliveries, sendIds);
    for (const queue of [QUEUES.removedDomains, QUEUES.deletedAccounts]) {
      await this.jobs.removeWhere(manager, queue, 'accountId', [account.id]);
    }
    if (isFinished) await manager.delete(Account, account.id);
    else await this.jobs.add(manager, QUEUES.deletedAccounts, [{ data: { accountId: account.id } }]);
  }
}
