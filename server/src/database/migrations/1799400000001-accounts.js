export class Accounts1799400000001 {
  async up(runner) {
    await runner.query(`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY,
        verified_address text NOT NULL,
        plan text NOT NULL,
        plan_expires_at timestamptz,
        monthly_quota integer,
        tests_used integer NOT NULL DEFAULT 0,
        last_test_day timestamptz,
        last_test_day_used integer NOT NULL DEFAULT 0,
        created_at timestamptz NOT NULL
      );

      CREATE TABLE users (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        email text NOT NULL CONSTRAINT users_email UNIQUE,
        role text NOT NULL,
        password_hash text NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX users_by_account ON users (account_id);

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        token_hash text NOT NULL UNIQUE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX sessions_by_user ON sessions (user_id);

      CREATE TABLE api_keys (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        name text NOT NULL,
        folded_name text NOT NULL,
        prefix text NOT NULL,
        secret_hash text NOT NULL UNIQUE,
        permission text NOT NULL,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz,
        revoked_at timestamptz
      );
      CREATE INDEX api_keys_by_account ON api_keys (account_id);
      CREATE UNIQUE INDEX api_keys_active_name ON api_keys (account_id, folded_name) WHERE revoked_at IS NULL;

      CREATE TABLE idempotency_records (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        route text NOT NULL,
        key text NOT NULL,
        body_hash text NOT NULL,
        answer jsonb NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (account_id, route, key)
      );
      CREATE INDEX idempotency_records_by_expiry ON idempotency_records (expires_at);

      -- Unlogged, so that counting a request never waits for the disk. A database crash resets the counts.
      CREATE UNLOGGED TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE rate_limits, idempotency_records, api_keys, sessions, users, accounts');
  }
}
