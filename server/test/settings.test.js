import assert from 'node:assert/strict';
import { userInfo } from 'node:os';
import { test } from 'node:test';
import fc from 'fast-check';
import pg from 'pg';
import { Settings } from '../src/common/settings.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/postlark',
  PUBLIC_URL: 'https://postlark.test/',
  SMTP_URL: 'smtp://localhost',
  MAIL_DOMAIN: ' Postlark.TEST.\r',
  SECRET_KEY: 'k'.repeat(32),
};

const BAD_VALUES = {
  DATABASE_URL: ['mysql://localhost/postlark', 'localhost:5432', 'postgres://role:100%@localhost/postlark'],
  PORT: ['65536', '-1', '80.5', 'http'],
  PUBLIC_URL: ['postlark.test', 'https://'],
  SMTP_URL: ['localhost:25', 'smtp://', 'smtp://localhost:port', 'smtp://user:100%@localhost'],
  SMTP_CONNECTIONS: ['0', '101'],
  MAIL_DOMAIN: ['localhost', 'https://postlark.test', 'mail@postlark.test'],
  RETURNS_PORT: ['65536'],
  SECRET_KEY: ['k'.repeat(31)],
  DNS_SERVERS: ['dns.test', '127.0.0.1:0', '127.0.0.1:65536', '127.0.0.1,999.0.0.1'],
  SUPPORT_EMAIL: ['support'],
  CORS_ORIGINS: ['*', 'app.test'],
  TRUSTED_PROXIES: ['proxy.test', '192.0.2.0/33'],
  REQUESTS_PER_MINUTE: ['0'],
  WORK_QUEUE: ['perhaps'],
  LOG_LEVEL: ['loud'],
};

function faultyNames(environment) {
  try {
    new Settings(environment);
    return [];
  } catch ({ message }) {
    return [...new Set(message.match(/^\S+/gm))];
  }
}

test('the defaults are safe, and values are read as people write them', () => {
  const settings = new Settings({ ...REQUIRED, PORT: '', DNS_SERVERS: '127.0.0.1:5353, [::1]:53 ::1' });
  assert.deepEqual([settings.HOST, settings.PORT, settings.RETURNS_PORT], ['127.0.0.1', 3000, 2525]);
  assert.deepEqual([settings.CORS_ORIGINS, settings.TRUSTED_PROXIES], [[], []]);
  assert.deepEqual(
    [settings.PUBLIC_URL, settings.testSender],
    ['https://postlark.test', 'test@postlark.test'],
  );
  assert.deepEqual(settings.DNS_SERVERS, ['127.0.0.1:5353', '[::1]:53', '::1']);
});

test('a database’s address is read as psql reads it', () => {
  delete process.env.USER;
  delete process.env.PGUSER;
  // Making a client opens no connection.
  function targetOf(DATABASE_URL) {
    const { user, host, database } = new pg.Client(new Settings({ ...REQUIRED, DATABASE_URL }).DATABASE_URL);
    return [user, host, database];
  }
  const { username } = userInfo();
  assert.deepEqual(targetOf('postgres://db.test/mail'), [username, 'db.test', 'mail']);
  assert.deepEqual(targetOf('postgres:///mail?host=/run/pg'), [username, '/run/pg', 'mail']);
  assert.deepEqual(targetOf('postgres:///mail?host=/run/pg&user=app'), ['app', '/run/pg', 'mail']);
  assert.deepEqual(targetOf('postgres://app:p%40ss@/mail?host=/run/pg'), ['app', '/run/pg', 'mail']);
});

test('every missing setting is named at once', () => {
  assert.deepEqual(faultyNames({ SECRET_KEY: ' ' }), Object.keys(REQUIRED));
});

test('each bad value is refused by its setting’s name', () => {
  for (const [name, values] of Object.entries(BAD_VALUES)) {
    for (const value of values) assert.deepEqual(faultyNames({ ...REQUIRED, [name]: value }), [name], value);
  }
});

test('any value is accepted, or blamed on its own setting', () => {
  const value = fc
    .tuple(fc.constantFrom('', 'http://', 'smtp://'), fc.string())
    .map((parts) => parts.join(''));
  const property = fc.property(fc.constantFrom(...Object.keys(BAD_VALUES)), value, (name, text) =>
    faultyNames({ ...REQUIRED, [name]: text }).every((faulty) => faulty === name),
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
