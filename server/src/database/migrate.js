import PgBoss from 'pg-boss';
import { DataSource } from 'typeorm';
import { dataSourceOptions } from './data-source.js';
import { migrations } from './migrations/index.js';
import { QUEUES } from './queues.js';

async function installQueues(session) {
  const db = { executeSql: async (sql, values) => (await session.connect()).query(sql, values) };
  const boss = await new PgBoss({ db, supervise: false, schedule: false }).start();
  try {
    for (const queue of Object.values(QUEUES)) {
      await boss.createQueue(queue.name, { ...queue });
      await boss.updateQueue(queue.name, { ...queue });
    }
  } finally {
    await boss.stop({ graceful: false });
  }
}

/** pg-boss has no index in the order of its fetch, which would otherwise sort the whole backlog each time. */
async function indexJobsInFetchOrder(session) {
  // Not IF NOT EXISTS, which would lock the running processes out of the table at every start.
  const [{ exists }] = await session.query(
    `SELECT to_regclass('pgboss.job_fetch_order') IS NOT NULL AS exists`,
  );
  if (exists) return;
  await session.query(
    `CREATE INDEX job_fetch_order ON pgboss.job (name, priority DESC, created_on, id, start_after)
     WHERE state < 'active'`,
  );
}

/** Brings the schema up to date. Processes that start at once take turns. */
export async function migrate(url) {
  const dataSource = new DataSource({ ...dataSourceOptions(url), migrations, connectTimeoutMS: 10_000 });
  await dataSource.initialize().catch((cause) => {
    throw new Error(`DATABASE_URL does not lead to a usable database: ${cause.message || cause.code}`);
  });
  try {
    const session = dataSource.createQueryRunner();
    // Held until the connection closes.
    await session.query(`SELECT pg_advisory_lock(hashtext('postlark migrations'))`);
    await dataSource.runMigrations();
    await installQueues(session);
    await indexJobsInFetchOrder(session);
  } catch (cause) {
    throw new Error(`The database at DATABASE_URL could not be migrated: ${cause.message}`);
  } finally {
    await dataSource.destroy();
  }
}
