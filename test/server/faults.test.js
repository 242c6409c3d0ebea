import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { apiCaller, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { startTwoProcesses } from '../support/two-processes.js';

// Ten for each process.
const SMTP_CONNECTIONS = 20;
// Long enough for a job whose worker lost it to expire, and for several retries.
const PATIENCE_MS = 120_000;

const strikes = (relay, times) => eventually(() => assert.ok(relay.hits >= times), PATIENCE_MS);

function assertQuietLogs(servers) {
  for (const { output } of servers) assert.ok(output.split('\n').length < 25, output.slice(0, 5000));
}

describe('two processes on one database, under steady sending', { concurrency: true }, () => {
  test('kill -9 loses nothing, and the dead process’s mail moves again within 60 s', async (t) => {
    const { relay, servers, statuses, ...run } = await startTwoProcesses(t);
    relay.hang('data');
    await strikes(relay, SMTP_CONNECTIONS);
    await servers[0].kill();
    await run.noteMailInFlight();
    relay.recover();

    const repeats = await run.assertNothingLost(60_000);
    assert.ok(repeats.length >= SMTP_CONNECTIONS / 2, 'mail that was never confirmed is sent again');
    assert.deepEqual(statuses, new Set([200, 'no answer']));
  });

  test('a database that is cut off or silent gives 503, and both recover by themselves', async (t) => {
    const { databaseLink, servers, account, statuses, ...run } = await startTwoProcesses(t);
    const { email, password } = account;
    const callEveryWay = () =>
      servers.flatMap(({ url }) => [
        apiCaller(url).get('/health'),
        apiCaller(url).post('/session', { email, password }),
        apiCaller(url, account.token).get('/usage'),
      ]);
    const outcomes = async () => new Set(await Promise.all(callEveryWay().map(outcome)));

    for (const breakLink of [databaseLink.cut, databaseLink.blackHole]) {
      breakLink();
      for (let round = 0; round < 20; round += 1) {
        assert.deepEqual(await outcomes(), new Set(['503 unavailable']));
      }
      const { headers } = await apiCaller(servers[0].url, account.key.secret).post('/emails', account.mail());
      assert.equal(headers.get('retry-after'), '5');
      await run.noteMailInFlight();
      await databaseLink.restore();
      await eventually(async () => assert.deepEqual(await outcomes(), new Set(['200'])));
      await run.mailFlows();
    }

    await run.assertNothingLost(PATIENCE_MS);
    assert.deepEqual(statuses, new Set([200, 503]));
    for (const { output } of servers) assert.match(output, /does not answer[^]*answers again/);
    assertQuietLogs(servers);
  });

  test('a relay that stops, defers, or never greets only delays the mail', async (t) => {
    const { relay, relayLink, servers, accepted, statuses, ...run } = await startTwoProcesses(t);
    relay.refuse('recipient', '451 4.3.0 Try again later');
    await strikes(relay, 30);

    relayLink.cut();
    const acceptedBefore = accepted.length;
    await eventually(() => assert.ok(accepted.length > acceptedBefore + 60), PATIENCE_MS);
    await run.noteMailInFlight();

    relay.hang('greeting');
    await relayLink.restore();
    await strikes(relay, SMTP_CONNECTIONS);
    relay.abandon();

    await run.assertNothingLost(PATIENCE_MS);
    assert.deepEqual(statuses, new Set([200]));
    assertQuietLogs(servers);
  });

  test('a relay that hangs after DATA gets just those mails again', async (t) => {
    const { relay, statuses, ...run } = await startTwoProcesses(t);
    relay.hang('data');
    await strikes(relay, SMTP_CONNECTIONS);
    await run.noteMailInFlight();
    relay.abandon();

    const repeats = await run.assertNothingLost(PATIENCE_MS);
    assert.equal(repeats.length, SMTP_CONNECTIONS);
    assert.deepEqual(statuses, new Set([200]));
  });
});
