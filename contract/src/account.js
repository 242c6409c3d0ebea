import { z } from 'zod';
import { count, id, time } from './fields.js';
import { PLAN_IDS } from './plans.js';

export const accountSchema = z.object({
  id,
  email: z.string().describe('The signed-in user’s address'),
  role: z.enum(['owner', 'member']),
  verifiedAddress: z.string().describe('The owner’s address: the only one that test mail reaches'),
  testSender: z.string().describe('The sender that needs no domain of your own'),
  plan: z.enum(PLAN_IDS),
  monthlyQuota: count.nullable().describe('Null is unlimited. On Free it is the test allowance.'),
  testTotalUsed: count,
  testTodayUsed: count,
  renewsAt: time.nullable(),
  supportEmail: z.string().nullable().describe('Whom to ask for more, where the operator names someone'),
});
