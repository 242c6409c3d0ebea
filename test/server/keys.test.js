import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { newKeyResultSchema } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { apiCaller, ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { startReleaseProcess } from '../support/release-process.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
const second = await startReleaseProcess(world.environment);
after(() => second.stop().then(() => world.close()));
afterEach(() => world.clock.reset());

const create = (user, name, headers) => user.api.post('/keys', { name, permission: 'full' }, headers);
const listed = async (account) => (await ok(account.api.get('/keys'))).items;

test('a new key’s secret is given once, uncached, and the owner hears who made it', async () => {
  const owner = await world.createAccount();
  const member = await owner.addMember();
  const answer = await create(member, '  ci \t deploy\n');
  const { key, secret } = newKeyResultSchema.parse(answer.body);
  assert.equal(answer.headers.get('Cache-Control'), 'no-store');
  assert.deepEqual([key.name, key.prefix], ['ci deploy', secret.slice(0, 12)]);
  assert.deepEqual((await listed(owner))[0], key);

  await eventually(async () => {
    const notice = (await world.mailTo(owner.email)).find(({ subject }) => subject.endsWith('ci deploy'));
    assert.ok(notice.text.includes(member.email) && !notice.text.includes(secret));
  });
  assert.equal((await ok(owner.api.get('/usage'))).sentToday, 0);
});

test('a key is made even where its notice is refused', async () => {
  const account = await world.createAccount({ email: 'bounce@example.com' });
  assert.equal(await outcome(create(account, 'ci')), '201');
});

test('a name is unique among active keys in any case and spelling, also at once', async () => {
  const account = await world.createAccount();
  const spellings = ['Clé Straße', 'CLÉ STRASSE', 'cle\u0301 straße', ' clé  strasse '];
  const answers = await Promise.all(spellings.map((name) => create(account, name)));
  assert.deepEqual((await Promise.all(answers.map(outcome))).sort(), [
    '201',
    ...Array(3).fill('409 key_name_taken'),
  ]);

  await ok(account.api.delete(`/keys/${answers.find(({ status }) => status === 201).body.key.id}`));
  assert.equal(await outcome(create(account, spellings[0])), '201');
});

test('a repeated request makes no second key, and gets no secret', async () => {
  const account = await world.createAccount();
  const answers = await Promise.all([1, 2, 3].map(() => create(account, 'ci', { 'Idempotency-Key': 'one' })));
  const [made, ...repeats] = answers.sort((a, b) => a.status - b.status).map(({ body }) => body);
  for (const { name, key, secret } of repeats) {
    assert.deepEqual([name, key, secret], ['key_already_created', made.key, undefined]);
  }
  assert.deepEqual(
    (await listed(account)).map(({ name }) => name),
    ['ci', 'production'],
  );
});

test('a cut key is told that it looks incomplete, with no look-up', async (t) => {
  const account = await world.createAccount();
  const { mock } = t.mock.method(world.app.get(DataSource), 'query');
  const lookups = () => mock.calls.filter(({ arguments: [sql] }) => sql.includes('api_keys')).length;

  for (const cut of [account.key.secret.slice(0, -1), account.key.secret.slice(1)]) {
    const { body } = await world.as(cut).post('/emails', account.mail());
    assert.match(
      `${body.statusCode} ${body.name} ${body.message}`,
      /^401 invalid_api_key .*looks incomplete/,
    );
  }
  assert.equal(lookups(), 0);
  await ok(account.send());
  assert.equal(lookups(), 1);
});

test('a revocation holds on the next call in every process, and repeating it changes nothing', async () => {
  const account = await world.createAccount();
  const key = await account.createKey({ permission: 'full' });
  const useEverywhere = () =>
    Promise.all([world, second].map(({ url }) => outcome(apiCaller(url, key.secret).get('/usage'))));
  assert.deepEqual(await useEverywhere(), ['200', '200']);

  const revoked = await ok(account.api.delete(`/keys/${key.id}`));
  assert.deepEqual(await useEverywhere(), ['401 invalid_api_key', '401 invalid_api_key']);
  assert.deepEqual(await ok(account.api.delete(`/keys/${key.id}`)), revoked);
  assert.deepEqual((await listed(account)).at(-1), revoked, 'it stays listed, after the active keys');
});

test('last use is written once in each minute', async () => {
  const account = await world.createAccount();
  const lastUseAfterCallAt = async (time) => {
    world.clock.set(`2027-01-05T${time}Z`);
    await ok(account.send());
    return (await listed(account))[0].lastUsedAt.slice(11, 19);
  };
  assert.equal(account.key.lastUsedAt, null);
  assert.equal(await lastUseAfterCallAt('10:00:40'), '10:00:40');
  assert.equal(await lastUseAfterCallAt('10:00:59'), '10:00:40');
  assert.equal(await lastUseAfterCallAt('10:01:00'), '10:01:00');
});
