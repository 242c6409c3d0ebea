import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const ENV_FILE = new URL('../../.env', import.meta.url);
const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postlark_dev';
const SET_ADDRESS = `set ${EXAMPLE} in the environment or in .env.`;

/** DATABASE_URL from the environment or .env; by default, postlark_dev on the local server. */
export function localDatabaseUrl() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  const address = process.env.DATABASE_URL?.trim() || 'postgres://localhost/postlark_dev';
  if (!/^postgres(ql)?:/.test(address) || !URL.canParse(address)) {
    throw new Error(`DATABASE_URL is not a PostgreSQL address. Write it as ${EXAMPLE}`);
  }
  const url = new URL(address);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return url.href;
}

/** The same server and role, and another database. */
export const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export const missingRight = (role, action, grant) =>
  `The role "${role}" lacks the right to ${action}. Run '${grant}' as a superuser, or ${SET_ADDRESS}`;

function explain(error, { host, port, user, database }, sql) {
  if (error.syscall || error instanceof AggregateError) {
    return `No PostgreSQL server answers at ${host}:${port}. Start one, or ${SET_ADDRESS}`;
  }
  if (error.code === '28P01' || /SASL|password/.test(error.message)) {
    return `PostgreSQL needs the right password for the role "${user}", or has no such role: ${SET_ADDRESS}`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refused the role: ${error.message}. Run "createuser --createdb ${user}" as its superuser, or ${SET_ADDRESS}`;
  }
  if (error.code === '42501' && error.severity === 'FATAL') {
    return missingRight(
      user,
      `connect to "${database}"`,
      `GRANT CONNECT ON DATABASE "${database}" TO "${user}"`,
    );
  }
  if (error.code === '42501' && sql.startsWith('CREATE DATABASE')) {
    return missingRight(user, 'create databases', `ALTER ROLE "${user}" CREATEDB`);
  }
  if (error.code === '42501') {
    return `The role "${user}" lacks a right in "${database}": ${error.message}. To connect as the owner, ${SET_ADDRESS}`;
  }
  return error.message;
}

/** Runs one statement on a connection of its own. A failure says what is missing, and what to set. */
export async function runOnce(url, sql) {
  const client = new pg.Client(url);
  try {
    await client.connect();
    return (await client.query(sql)).rows;
  } catch (error) {
    throw Object.assign(new Error(explain(error, client, sql)), { code: error.code });
  } finally {
    await client.end();
  }
}

const quotedName = (url) => pg.escapeIdentifier(new pg.Client(url).database);

export const createDatabase = (url, options = '') =>
  runOnce(
    withDatabase(url, 'postgres'),
    `CREATE DATABASE ${quotedName(url)} TEMPLATE template0 ENCODING 'UTF8' ${options}`,
  );

export function dropDatabase(url) {
  const drop = (options) =>
    runOnce(withDatabase(url, 'postgres'), `DROP DATABASE IF EXISTS ${quotedName(url)} ${options}`);
  // FORCE is refused to an ordinary role while autovacuum is at work, which a plain drop cancels.
  return drop('WITH (FORCE)').catch(() => drop(''));
}
