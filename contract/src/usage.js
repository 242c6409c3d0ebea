import { z } from 'zod';
import { count, time } from './fields.js';
import { sendSchema, statusCountsSchema } from './sends.js';

/** Why `POST /emails` turned a request away. */
export const REFUSAL_REASONS = [
  'key_revoked',
  'validation_error',
  'payload_too_large',
  'invalid_idempotent_request',
  'plan_required',
  'domain_not_verified',
  'daily_quota_exceeded',
  'monthly_quota_exceeded',
];

const comparison = z
  .object({ current: count, previous: count })
  .describe('Sends over the same number of completed hours, in this period and the one before');

export const usageSchema = z.object({
  sentToday: count,
  sentMonth: count,
  monthlyQuota: count.nullable().describe('Null is unlimited. On Free it is the test allowance.'),
  quotaUsed: count.describe('What counts against the quota: sentMonth, or on Free the tests used'),
  periodStart: z.iso.date().describe('The first day of the UTC month'),
  resetsAt: time.nullable().describe('Null on Free, and with no quota'),
  fetchedAt: time.describe('The server’s clock, which fixed the day and the month'),
  hasSent: z.boolean().describe('Whether the account has any send at all'),
  comparisons: z.object({ today: comparison, month: comparison }),
  pace: z
    .object({ sent: count, hours: count })
    .nullable()
    .describe('The last seven days’ completed hours, or fewer since the first send. Null under a day.'),
  waiting: sendSchema
    .pick({ cause: true })
    .extend({ count: count.describe('All queued sends'), oldestAt: time })
    .nullable()
    .describe('Set while a send has been queued for over 5 minutes; the cause is the oldest one’s'),
  refused: z
    .object({ count, lastAt: time, lastReason: z.enum(REFUSAL_REASONS) })
    .nullable()
    .describe('Requests to POST /emails refused in the last 24 hours, counted by the hour'),
});

const period = z.enum(['today', 'month']);
const totals = statusCountsSchema.extend({ total: count });

export const statsQuerySchema = z.object({ period });

export const statsSchema = totals.extend({
  period,
  series: z
    .array(totals.extend({ start: time }))
    .describe('Each UTC hour of today or day of the month, so far'),
});
