import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, beforeEach, mock, test } from 'node:test';
import { HOUR_MS } from '@postlark/contract';
import { Schedule } from '../../server/src/common/schedule.js';
import { DomainChecksService } from '../../server/src/domains/domain-checks.service.js';
import { ok } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
const { clock, dns } = world;
// The tests run the due checks themselves, so that none is under way when they move the clock.
await world.app.get(Schedule).onModuleDestroy();
const checks = world.app.get(DomainChecksService);
const { api } = await world.createAccount({ plan: 'paid_tier_1' });
after(() => world.close());
beforeEach(() => clock.advance(0));
afterEach(() => dns.outages.clear());

const byPurpose = ({ records }) => Object.fromEntries(records.map((record) => [record.purpose, record]));
const add = (name = `${randomUUID()}.test`) => ok(api.post('/domains', { name }));

function checkNow({ id }) {
  clock.advance(60_000);
  return ok(api.post(`/domains/${id}/check`));
}

async function stateAfterHours(hours, { id }) {
  clock.advance(hours * HOUR_MS);
  await checks.checkDue();
  return (await ok(api.get('/domains'))).items.find((domain) => domain.id === id).state;
}

const INCLUDE = 'include:spf.postlark.test';
const OTHER_MX = 'mx.example.net';

/** What is published in place of one record's value, and the problem that a check must find. */
const SETUPS = [
  ['spf', 'among other includes', () => [`v=spf1 mx include:spf.example.net ${INCLUDE} -all`], null],
  ['spf', 'in capitals, with a final dot', () => ['V=SPF1  +Include:SPF.Postlark.Test.  ~all '], null],
  ['spf', 'split inside a word', (value) => [[value.slice(0, 10), value.slice(10)]], null],
  ['spf', 'beside another TXT', (value) => ['site-verification=1', value], null],
  ['spf', 'as a redirect', () => ['v=spf1 redirect=spf.postlark.test'], null],
  ['spf', 'beside a second SPF', (value) => [value, 'v=spf1 mx -all'], 'duplicate'],
  ['spf', 'with a look-alike include', () => [`v=spf1 ${INCLUDE}.example.net ~all`], 'mismatch'],
  ['spf', 'that forbids our include', () => [`v=spf1 -${INCLUDE} ~all`], 'mismatch'],
  ['spf', 'with a mistyped term', () => [`v=spf1 ip:192.0.2.1 ${INCLUDE} ~all`], 'mismatch'],
  ['spf', 'left out', () => [], 'missing'],
  ['dkim', 'in many strings', (value) => [value.match(/.{1,40}/g)], null],
  [
    'dkim',
    'with other spacing',
    (value) => [`${value.replaceAll('; ', ';').replace(/.{100}/g, '$& ')} ;`],
    null,
  ],
  ['dkim', 'too long for UDP', (value) => [`${value}; n=${'note '.repeat(400)}`], null],
  ['dkim', 'clipped at 255 characters', (value) => [value.slice(0, 255)], 'mismatch'],
  ['dkim', 'in lower case', (value) => [value.replace(/p=.*/, (key) => key.toLowerCase())], 'mismatch'],
  ['dkim', 'beside a second key', (value) => [value, 'v=DKIM1; p='], 'duplicate'],
  ['dmarc', 'beside another TXT', () => ['v=spf1 -all', 'v=DMARC1;p=Reject'], null],
  ['dmarc', 'with no policy', () => ['v=DMARC1; p=block'], 'mismatch'],
  ['dmarc', 'beside a second policy', (value) => [value, 'v=DMARC1; p=reject'], 'duplicate'],
  [
    'return_path',
    'with a backup host',
    (value) => [value.toUpperCase(), { value: OTHER_MX, priority: 20 }],
    null,
  ],
  ['return_path', 'behind another host', (value) => [value, { value: OTHER_MX, priority: 5 }], 'mismatch'],
  ['return_path', 'with the zone’s name appended', (value) => [`${value}.example.com`], 'mismatch'],
];

for (const [purpose, description, publishedFor, problem] of SETUPS) {
  test(`${purpose} ${description}: ${problem ?? 'verified'}`, async () => {
    const domain = await add();
    const { [purpose]: record, ...others } = byPurpose(domain);
    const published = publishedFor(record.value).map((value) => (value.priority ? value : { value }));
    dns.publish([...Object.values(others), ...published.map((fields) => ({ ...record, ...fields }))]);

    const { state, records } = await checkNow(domain);
    assert.equal(state, problem ? 'pending' : 'verified');
    assert.deepEqual(
      records.filter(({ status }) => status !== 'verified').map((open) => [open.purpose, open.problem]),
      problem ? [[purpose, problem]] : [],
    );
  });
}

test('a DMARC policy that applies already is shown from the start, in place of p=none', async () => {
  const policyOf = async (name) => {
    const { status, host, value } = byPurpose(await add(name)).dmarc;
    return `${status} ${host} ${value}`;
  };
  dns.publish([
    { type: 'TXT', host: '_dmarc.example.co.uk', value: 'v=DMARC1; p=reject' },
    { type: 'CNAME', host: '_dmarc.own.example.co.uk', value: 'policies.example.net' },
    { type: 'TXT', host: 'policies.example.net', value: 'v=DMARC1; p=quarantine' },
    { type: 'TXT', host: '_dmarc.two.test', value: 'v=DMARC1; p=none' },
    { type: 'TXT', host: '_dmarc.two.test', value: 'v=DMARC1; p=reject' },
  ]);
  assert.equal(await policyOf('a.b.example.co.uk'), 'verified _dmarc.example.co.uk v=DMARC1; p=reject');
  assert.equal(
    await policyOf('own.example.co.uk'),
    'verified _dmarc.own.example.co.uk v=DMARC1; p=quarantine',
  );
  assert.equal(await policyOf('two.test'), 'failed _dmarc.two.test v=DMARC1; p=reject');
});

test('a name that leaves no room for its records’ hosts finds them missing', async () => {
  const { records } = await checkNow(await add(`${'long.'.repeat(49)}est.test`));
  assert.deepEqual(new Set(records.map(({ problem }) => problem)), new Set(['missing']));
});

test('72 hours unverified fail a domain, and a later good check verifies it', async () => {
  const domain = await add();
  assert.equal(await stateAfterHours(71, domain), 'pending');
  assert.equal(await stateAfterHours(1, domain), 'failed');
  dns.publish(domain.records);
  assert.equal(await stateAfterHours(1, domain), 'verified');
});

test('a verified domain fails only after 72 unbroken hours without its DKIM record', async () => {
  const domain = await add();
  const { dkim } = byPurpose(domain);
  dns.publish(domain.records);
  assert.equal(await stateAfterHours(1, domain), 'verified');

  dns.withdraw(domain.records);
  assert.equal(await stateAfterHours(1, domain), 'verified');
  dns.publish([dkim]);
  assert.equal(await stateAfterHours(80, domain), 'verified');
  assert.equal(byPurpose(await checkNow(domain)).spf.status, 'failed');

  dns.withdraw([dkim]);
  assert.equal(await stateAfterHours(1, domain), 'verified');
  assert.equal(await stateAfterHours(71, domain), 'verified');
  assert.equal(await stateAfterHours(1, domain), 'failed');
});

for (const outage of ['failing', 'silent']) {
  test(`a ${outage} resolver changes nothing, even after 72 hours`, async () => {
    const [verified, pending] = await Promise.all([add(), add()]);
    dns.publish(verified.records);
    const before = await Promise.all([verified, pending].map(checkNow));

    for (const { host } of [...verified.records, ...pending.records]) dns.outages.set(host, outage);
    clock.advance(80 * HOUR_MS);
    assert.deepEqual(await Promise.all([verified, pending].map(checkNow)), before);
  });
}

test('schedules that run at once check each due domain once between them', async () => {
  await Promise.all(Array.from({ length: 3 }, () => add()));
  const { mock: check } = mock.method(checks, 'check');
  clock.advance(HOUR_MS);
  await Promise.all([checks.checkDue(), checks.checkDue(), checks.checkDue()]);

  const stored = await world.query('SELECT id FROM domains');
  assert.deepEqual(check.calls.map((call) => call.arguments[0].id).sort(), stored.map(({ id }) => id).sort());
});
