import { EntitySchema } from 'typeorm';

/** Ties a store's subscription to the one account that it serves. */
export const Subscription = new EntitySchema({
  name: 'Subscription',
  tableName: 'subscriptions',
  columns: {
    id: { type: 'text', primary: true },
    accountId: { type: 'uuid' },
  },
});
