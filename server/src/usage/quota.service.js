import { Dependencies, Injectable } from '@nestjs/common';
import { startOfUtcDay, utcSpan } from '@postlark/contract';
import { Account } from '../accounts/account.entity.js';
import { NoticesService } from '../mail/notices.service.js';
import { quotaNotices } from './quota-notices.js';
import { quotaOf, requireRoom } from './quota.js';
import { readTotals } from './rollup-reads.js';

/** Enforces the quota against the very rollups that the Overview shows, under the account's lock. */
@Injectable()
@Dependencies(NoticesService)
export class QuotaService {
  constructor(notices) {
    this.notices = notices;
  }

  /**
   * Opens the account's quota for one transaction: `take` each request's sends, then `save`.
   * @param {import('../accounts/accounts.service.js').Locked} locked
   */
  async open(locked) {
    const { manager, account, now } = locked;
    const sent = await readTotals(manager, account.id, { month: utcSpan('month', now), ever: {} });
    const quota = quotaOf(account, sent.month.total, now);
    let taken = 0;

    return {
      /** The account's sends that were already waiting for delivery. */
      backlog: sent.ever.queued,
      take(wanted) {
        requireRoom(locked, quota, { taken, wanted });
        taken += wanted;
      },
      save: async () => {
        if (account.plan === 'free') await this.#countTests(locked, taken);
        const warnings = quotaNotices(quota, taken).map((notice) => ({
          ...notice,
          to: account.verifiedAddress,
        }));
        await this.notices.enqueue(manager, warnings);
      },
    };
  }

  #countTests({ manager, account, now }, count) {
    return manager.update(Account, account.id, {
      testsUsed: account.testTotalUsed + count,
      lastTestDay: startOfUtcDay(now),
      lastTestDayUsed: account.testTodayUsed + count,
    });
  }
}
