import { Dependencies, Injectable } from '@nestjs/common';
import { MINUTE_MS, utcSpan } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { Clock } from '../common/clock.js';
import { readActivity } from './activity.js';
import { quotaOf } from './quota.js';
import { readTotals } from './rollup-reads.js';
import { comparedPeriods, paceHours, pacePeriod } from './usage-periods.js';

const LONG_WAIT_MS = 5 * MINUTE_MS;

const waitingOf = ({ oldestQueuedAt, queuedCause }, count, now) =>
  count > 0 && oldestQueuedAt && now - oldestQueuedAt > LONG_WAIT_MS
    ? { count, oldestAt: oldestQueuedAt, cause: queuedCause }
    : null;

const refusedOf = ({ refusedCount, lastRefusedAt, lastRefusal }) =>
  refusedCount ? { count: refusedCount, lastAt: lastRefusedAt, lastReason: lastRefusal } : null;

@Injectable()
@Dependencies(DataSource, AccountsService, Clock)
export class UsageService {
  constructor(dataSource, accounts, clock) {
    Object.assign(this, { manager: dataSource.manager, accounts, clock });
  }

  async summarize(accountId) {
    const now = this.clock.now();
    const month = utcSpan('month', now);
    const [todaySoFar, yesterdaySoFar] = comparedPeriods('day', now);
    const [monthSoFar, lastMonthSoFar] = comparedPeriods('month', now);
    const compared = { todaySoFar, yesterdaySoFar, monthSoFar, lastMonthSoFar };
    const periods = { today: utcSpan('day', now), month, week: pacePeriod(now), ever: {}, ...compared };
    const [account, sent, activity] = await Promise.all([
      this.accounts.standing(accountId, now),
      readTotals(this.manager, accountId, periods),
      readActivity(this.manager, accountId, now),
    ]);
    const quota = quotaOf(account, sent.month.total, now);
    const hours = paceHours(activity.firstSentAt, now);

    return {
      sentToday: sent.today.total,
      sentMonth: sent.month.total,
      monthlyQuota: quota.limit,
      quotaUsed: quota.used,
      periodStart: month.since.toISOString().slice(0, 10),
      resetsAt: quota.resetsAt,
      fetchedAt: now,
      hasSent: sent.ever.total > 0,
      comparisons: {
        today: { current: sent.todaySoFar.total, previous: sent.yesterdaySoFar.total },
        month: { current: sent.monthSoFar.total, previous: sent.lastMonthSoFar.total },
      },
      pace: hours && { sent: sent.week.total, hours },
      waiting: waitingOf(activity, sent.ever.queued, now),
      refused: refusedOf(activity),
    };
  }
}
