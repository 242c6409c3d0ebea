export class Domains1799400000002 {
  async up(runner) {
    await runner.query(`
      CREATE TABLE domains (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        name text NOT NULL,
        state text NOT NULL,
        dkim_selector text NOT NULL,
        dkim_public_key text NOT NULL,
        sealed_dkim_key bytea NOT NULL,
        findings jsonb NOT NULL,
        dkim_lost_at timestamptz,
        created_at timestamptz NOT NULL,
        last_checked_at timestamptz,
        check_requested_at timestamptz,
        next_check_at timestamptz NOT NULL,
        UNIQUE (account_id, name)
      );
      CREATE INDEX ON domains (next_check_at);
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE domains');
  }
}
