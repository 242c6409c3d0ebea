export class Domains1799400000002 {
  async up(runner) {
    await runner.query(`
      CREATE TABLE domains (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        name text NOT NULL,
        state text NOT NULL,
        dkim_selector text NOT NULL,
        sealed_dkim_key bytea NOT NULL,
        UNIQUE (account_id, name)
      );
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE domains');
  }
}
