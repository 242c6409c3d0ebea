import { EntitySchema } from 'typeorm';

export const Account = new EntitySchema({
  name: 'Account',
  tableName: 'accounts',
  columns: {
    id: { type: 'uuid', primary: true },
    verifiedAddress: { type: 'text' },
    plan: { type: 'text' },
    planExpiresAt: { type: 'timestamptz', nullable: true },
    monthlyQuota: { type: 'integer', nullable: true },
    paidUntil: { type: 'jsonb' },
    testsUsed: { type: 'integer' },
    lastTestDay: { type: 'timestamptz', nullable: true },
    lastTestDayUsed: { type: 'integer' },
    createdAt: { type: 'timestamptz' },
  },
});
