import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { runOnce } from '../../dev/server/local-database.js';
import { apiCaller } from './api-caller.js';
import { eventually } from './eventually.js';
import { startFaultyLink } from './faulty-link.js';
import { startFaultyRelay } from './faulty-relay.js';
import { assertRollupsEqualRecount } from './recount.js';
import { startReleaseProcess } from './release-process.js';
import { startWorld } from './world.js';

const SENDERS = 4;
const SENDING_PAUSE_MS = 100;
const LEAVE_ROOM_FOR_50 = `
  UPDATE accounts
  SET monthly_quota = 50 + (SELECT count(*) FROM sends WHERE created_at >= date_trunc('month', now(), 'UTC'))
  RETURNING 50 + (SELECT count(*)::int FROM sends) AS total`;

/** A faulty link to a database, with the `url` that leads through it. */
async function startDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const link = await startFaultyLink(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${link.port}` });
  url.searchParams.delete('host');
  return { ...link, url: url.href };
}

/** Sends until the quota is used up, as a careful client does: a failed request is repeated elsewhere. */
async function sendSteadily({ servers, account, accepted, statuses }, turn, signal) {
  let headers;
  for (; !signal.aborted; turn += 1) {
    headers ??= { 'Idempotency-Key': randomUUID() };
    const api = apiCaller(servers[turn % servers.length].url, account.key.secret);
    const { status, body } = await api
      .post('/emails', account.mail(), headers)
      .catch(() => ({ status: 'no answer' }));
    if (body?.name === 'monthly_quota_exceeded') return;
    statuses.add(status);
    if (status === 200) {
      accepted.push(body.id);
      headers = undefined;
    }
    await setTimeout(SENDING_PAUSE_MS);
  }
}

/**
 * Starts two release processes on one database of their own, and keeps both sending. They reach the
 * database and the relay through links that the test can break.
 * @param {import('node:test').TestContext} t
 */
export async function startTwoProcesses(t) {
  const world = await startWorld({ settings: { WORK_QUEUE: 'false' } });
  const account = await world.createAccount({ plan: 'paid_tier_2' });
  await world.app.close();
  const query = (sql) => runOnce(world.environment.DATABASE_URL, sql);
  const idsOf = async (status) =>
    (await query(`SELECT id FROM sends WHERE status = '${status}'`)).map(({ id }) => id);

  const relay = await startFaultyRelay();
  const relayLink = await startFaultyLink({ host: '127.0.0.1', port: relay.port });
  const databaseLink = await startDatabaseLink(world.environment.DATABASE_URL);
  const environment = {
    ...world.environment,
    WORK_QUEUE: 'true',
    DATABASE_URL: databaseLink.url,
    SMTP_URL: `smtp://127.0.0.1:${relayLink.port}`,
  };
  const traffic = { account, servers: [], accepted: [], statuses: new Set() };
  t.after(async () => {
    await Promise.all(traffic.servers.map((server) => server.kill()));
    for (const link of [relayLink, databaseLink]) link.cut();
    await Promise.all([relay.close(), world.close()]);
  });
  while (traffic.servers.length < 2) traffic.servers.push(await startReleaseProcess(environment));

  const senders = Array.from({ length: SENDERS }, (_, turn) => sendSteadily(traffic, turn, t.signal));
  const arrivedIds = () => relay.arrivals.filter(({ to }) => to !== account.email).map(({ id }) => id);
  const inFlight = new Set();

  async function mailFlows() {
    const wanted = arrivedIds().length + 30;
    await eventually(() => assert.ok(arrivedIds().length >= wanted, 'mail flows'), 60_000);
  }

  /** Notes what the relay has and the database does not know of. Only that may arrive again. */
  async function noteMailInFlight() {
    const queued = new Set(await idsOf('queued'));
    for (const id of arrivedIds()) if (queued.has(id)) inFlight.add(id);
  }

  /** Sends on to the end of the quota, checks what must hold after any fault, and gives what came twice. */
  async function assertNothingLost(withinMs) {
    const [{ total }] = await query(LEAVE_ROOM_FOR_50);
    await eventually(async () => {
      assert.equal(new Set(arrivedIds()).size, total, 'all that the quota allows has arrived');
      assert.deepEqual(await idsOf('queued'), []);
    }, withinMs);
    await Promise.all(senders);

    const accepted = traffic.accepted.toSorted();
    assert.deepEqual([...new Set(arrivedIds())].sort(), accepted);
    assert.deepEqual((await idsOf('delivered')).sort(), accepted);
    assert.equal(accepted.length, total);
    assert.deepEqual(await query('SELECT id FROM messages'), []);
    await assertRollupsEqualRecount(query);

    const repeats = arrivedIds().filter((id, index, ids) => ids.indexOf(id) < index);
    assert.deepEqual(
      repeats.filter((id) => !inFlight.has(id)),
      [],
      'only mail in flight arrives twice',
    );
    return repeats;
  }

  await mailFlows();
  return { ...traffic, relay, relayLink, databaseLink, mailFlows, noteMailInFlight, assertNothingLost };
}
