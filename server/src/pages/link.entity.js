import { EntitySchema } from 'typeorm';

/** A mailed link. Its `purpose` is the page that asked for it: `signup` or `reset-password`. */
export const Link = new EntitySchema({
  name: 'Link',
  tableName: 'links',
  columns: {
    tokenHash: { type: 'text', primary: true },
    purpose: { type: 'text' },
    email: { type: 'text' },
    userId: { type: 'uuid', nullable: true },
    expiresAt: { type: 'timestamptz' },
  },
});
