import { EntitySchema } from 'typeorm';

export const IdempotencyRecord = new EntitySchema({
  name: 'IdempotencyRecord',
  tableName: 'idempotency_records',
  columns: {
    accountId: { type: 'uuid', primary: true },
    route: { type: 'text', primary: true },
    key: { type: 'text', primary: true },
    bodyHash: { type: 'text' },
    answer: { type: 'jsonb' },
    expiresAt: { type: 'timestamptz' },
  },
});
