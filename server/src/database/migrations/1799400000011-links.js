export class Links1799400000011 {
  async up(runner) {
    await runner.query(`
      -- A sign-up link has no user yet.
      CREATE TABLE links (
        token_hash text PRIMARY KEY,
        purpose text NOT NULL,
        email text NOT NULL,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX links_by_email ON links (email);
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE links');
  }
}
