export class Billing1799400000010 {
  async up(runner) {
    await runner.query(`
      -- For each plan that was bought, the end of the time paid for. Every send reads it, with the account's lock.
      ALTER TABLE accounts ADD paid_until jsonb NOT NULL DEFAULT '{}';

      CREATE TABLE subscriptions (
        id text PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
      );
      CREATE INDEX subscriptions_by_account ON subscriptions (account_id);
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE subscriptions; ALTER TABLE accounts DROP paid_until');
  }
}
