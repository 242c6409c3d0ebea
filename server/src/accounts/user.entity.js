import { EntitySchema } from 'typeorm';

export const User = new EntitySchema({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    accountId: { type: 'uuid' },
    email: { type: 'text' },
    role: { type: 'text' },
    passwordHash: { type: 'text' },
    createdAt: { type: 'timestamptz' },
  },
});
