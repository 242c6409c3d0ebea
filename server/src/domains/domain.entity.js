import { EntitySchema } from 'typeorm';

export const Domain = new EntitySchema({
  name: 'Domain',
  tableName: 'domains',
  columns: {
    id: { type: 'uuid', primary: true },
    accountId: { type: 'uuid' },
    name: { type: 'text' },
    state: { type: 'text' },
    dkimSelector: { type: 'text' },
    sealedDkimKey: { type: 'bytea' },
  },
});
