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
    dkimPublicKey: { type: 'text' },
    sealedDkimKey: { type: 'bytea' },
    findings: { type: 'jsonb' },
    dkimLostAt: { type: 'timestamptz', nullable: true },
    createdAt: { type: 'timestamptz' },
    lastCheckedAt: { type: 'timestamptz', nullable: true },
    checkRequestedAt: { type: 'timestamptz', nullable: true },
    nextCheckAt: { type: 'timestamptz' },
  },
});
