import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import nodemailer from 'nodemailer';
import { dropDatabase, withDatabase } from '../../dev/server/local-database.js';
import { apiCaller, ok } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { startFaultyRelay } from '../support/faulty-relay.js';
import { beginPost } from '../support/partial-request.js';
import { runReleaseEntry, startReleaseProcess } from '../support/release-process.js';
import { createTestDatabase, startWorld } from '../support/world.js';

const world = await startWorld({ settings: { WORK_QUEUE: 'false' } });
after(() => world.close());

async function refusalToStart(settings) {
  const environment = { ...world.environment, PORT: '0', RETURNS_PORT: '0', ...settings };
  const { code, output } = await runReleaseEntry(['main'], environment);
  assert.equal(code, 1);
  return output;
}

test('it stops on missing or bad settings, and names each without its value', async () => {
  const output = await refusalToStart({ SMTP_URL: undefined, SECRET_KEY: 'hunter2', PORT: 'eighty' });
  assert.deepEqual(output.match(/^\w+/gm), ['PORT', 'SMTP_URL', 'SECRET_KEY']);
  assert.doesNotMatch(output, /hunter2/);
});

test('it names the setting whose database or port cannot be used', async () => {
  const unusable = {
    DATABASE_URL: withDatabase(world.environment.DATABASE_URL, 'postlark_never_made'),
    PORT: new URL(world.url).port,
    RETURNS_PORT: String(world.smtp.returnsPort),
  };
  for (const [name, value] of Object.entries(unusable)) {
    assert.match(await refusalToStart({ [name]: value }), new RegExp(`\\b${name} `));
  }
});

test('it names the setting whose database it may not change', async () => {
  const output = await refusalToStart({ PGOPTIONS: '-c default_transaction_read_only=on' });
  assert.match(output, /DATABASE_URL could not be migrated/);
});

test('two processes that start at once on an empty database both come up, where their logs say', async (t) => {
  const environment = { ...world.environment, DATABASE_URL: await createTestDatabase() };
  const starts = [startReleaseProcess(environment), startReleaseProcess(environment)];
  t.after(async () => {
    await Promise.allSettled(starts.map(async (start) => (await start).kill()));
    await dropDatabase(environment.DATABASE_URL);
  });
  for (const server of await Promise.all(starts)) {
    await ok(apiCaller(server.url).get('/health'));
    await nodemailer.createTransport({ host: '127.0.0.1', port: server.returnsPort }).verify();
    assert.equal(await server.stop(), 0);
  }
});

test('SIGTERM to npm start finishes the request and the mail in hand, despite a stalled client', async (t) => {
  const account = await world.createAccount({ plan: 'paid_tier_1' });
  const relay = await startFaultyRelay();
  const environment = { ...world.environment, WORK_QUEUE: 'true', SMTP_URL: relay.url };
  const server = await startReleaseProcess(environment, { command: ['npm', 'start'] });
  t.after(() => Promise.all([server.stop(), relay.close()]));

  const body = JSON.stringify(account.mail());
  const begin = () => beginPost(`${server.url}/emails`, account.key.secret, { length: body.length });
  const [inHand, stalled] = await Promise.all([begin(), begin()]);
  relay.hang('data');
  const { id } = await ok(apiCaller(server.url, account.key.secret).post('/emails', body));
  await eventually(() => assert.ok(relay.arrivals.some((mail) => mail.id === id)));

  const exited = server.stop();
  await eventually(() => assert.match(server.output, /finishing the work in hand/));
  relay.recover();
  await eventually(() => assert.rejects(fetch(`${server.url}/health`)));
  inHand.request.end(body);
  const late = await ok(inHand.answer);

  assert.equal(await exited, 0);
  await assert.rejects(stalled.answer);
  assert.deepEqual(await world.query('SELECT id, status FROM sends ORDER BY status'), [
    { id, status: 'delivered' },
    { id: late.id, status: 'queued' },
  ]);
  assert.deepEqual(await world.query(`SELECT id, state FROM pgboss.job WHERE name = 'deliveries'`), [
    { id: late.id, state: 'created' },
  ]);
});
