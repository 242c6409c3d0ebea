export class Sends1799400000003 {
  async up(runner) {
    await runner.query(`
      CREATE EXTENSION IF NOT EXISTS pg_trgm;
      CREATE EXTENSION IF NOT EXISTS btree_gin;

      -- A request's content, kept until its sends have left the queue. It outlives a removed domain.
      CREATE TABLE messages (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        domain_id uuid,
        queued_sends integer NOT NULL,
        content text NOT NULL
      );

      CREATE TABLE sends (
        id uuid PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        key_id uuid NOT NULL,
        message_id uuid,
        created_at timestamptz(3) NOT NULL,
        last_event_at timestamptz(3) NOT NULL,
        status text COLLATE "C" NOT NULL,
        cause text COLLATE "C",
        smtp_code text,
        reason text,
        recipient text NOT NULL,
        sender text NOT NULL,
        subject text NOT NULL,
        search_text text NOT NULL
      );
      CREATE INDEX sends_by_time ON sends (account_id, created_at, id);
      CREATE INDEX sends_by_status ON sends (account_id, status, created_at, id);
      CREATE INDEX sends_by_cause ON sends (account_id, cause, status, created_at, id) WHERE cause IS NOT NULL;
      -- Every search reads the whole pending list, so it is kept short.
      CREATE INDEX sends_by_text ON sends USING gin (account_id, search_text gin_trgm_ops)
        WITH (gin_pending_list_limit = 1024);

      CREATE TABLE status_counts (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        unit text COLLATE "C" NOT NULL,
        start timestamptz NOT NULL,
        queued integer NOT NULL,
        delivered integer NOT NULL,
        bounced integer NOT NULL,
        complained integer NOT NULL,
        failed integer NOT NULL,
        PRIMARY KEY (account_id, unit, start)
      ) WITH (fillfactor = 70);

      CREATE TABLE cause_counts (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        unit text COLLATE "C" NOT NULL,
        start timestamptz NOT NULL,
        status text COLLATE "C" NOT NULL,
        cause text COLLATE "C" NOT NULL,
        count integer NOT NULL,
        PRIMARY KEY (account_id, unit, start, status, cause)
      ) WITH (fillfactor = 70);

      CREATE TABLE refusal_counts (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        hour timestamptz NOT NULL,
        reason text NOT NULL,
        count integer NOT NULL,
        last_at timestamptz NOT NULL,
        PRIMARY KEY (account_id, hour, reason)
      );
    `);
  }

  async down(runner) {
    await runner.query('DROP TABLE refusal_counts, cause_counts, status_counts, sends, messages');
  }
}
