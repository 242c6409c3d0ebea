import { z } from 'zod';
import { time } from './fields.js';
import { PAID_PLAN_IDS, PLANS } from './plans.js';
import { isStorableText } from './text.js';

export const purchaseReportSchema = z.object({
  productId: z.enum(PAID_PLAN_IDS.map((plan) => PLANS[plan].productId)),
  receipt: z.string().min(1).refine(isStorableText, 'The receipt is not valid text.'),
});

export const entitlementSchema = z.object({
  productId: z.string().nullable().describe('Null where the account has no paid plan, current or lapsed'),
  active: z.boolean(),
  expiresAt: time.nullable(),
  purchasesAvailable: z.boolean().describe('Whether this server can verify a store receipt'),
});
