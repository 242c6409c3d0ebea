import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const ENV_FILE = new URL('../../.env', import.meta.url);
const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postlark_dev';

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

function explain(error, { host, port, user }) {
  const setAddress = `set ${EXAMPLE} in the environment or in .env.`;
  if (error.syscall || error instanceof AggregateError) {
    return `No PostgreSQL server answers at ${host}:${port}. Start one, or ${setAddress}`;
  }
  if (error.code === '28P01' || /SASL|password/.test(error.message)) {
    return `PostgreSQL needs the right password for the role "${user}", or has no such role: ${setAddress}`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refused the role: ${error.message}. Run "createuser --createdb ${user}" as its superuser, or ${setAddress}`;
  }
  if (error.code === '42501') {
    return `The role "${user}" lacks the right to create databases. Run 'ALTER ROLE "${user}" CREATEDB' as a superuser, or ${setAddress}`;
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
    throw Object.assign(new Error(explain(error, client)), { code: error.code });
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

export const dropDatabase = (url) =>
  runOnce(withDatabase(url, 'postgres'), `DROP DATABASE IF EXISTS ${quotedName(url)} WITH (FORCE)`);
