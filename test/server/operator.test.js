import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { dropDatabase, runOnce } from '../../dev/server/local-database.js';
import { AccountsService } from '../../server/src/accounts/accounts.service.js';
import { UsersService } from '../../server/src/accounts/users.service.js';
import { OperatorService } from '../../server/src/admin/operator.service.js';
import { ok, outcome } from '../support/api-caller.js';
import { runReleaseEntry } from '../support/release-process.js';
import { createTestDatabase, startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());

const admin = (line, input, settings) =>
  runReleaseEntry(['admin', ...line.split(' ')], { ...world.environment, ...settings }, input);

async function succeeds(...command) {
  const { code, output } = await admin(...command);
  assert.equal(code, 0, output);
}

const signIn = async (email, password) =>
  world.as((await ok(world.as().post('/session', { email, password }))).accessToken);

const owner = await world.createAccount();

describe('operator commands', { concurrency: 2 }, () => {
  test('create-account makes a free account, with a password that ends in CRLF', async () => {
    await succeeds('create-account Founder@Example.com', ' pass wörd \r\n');
    const api = await signIn('founder@example.com', ' pass wörd ');
    const { plan, role, verifiedAddress } = await ok(api.get('/account'));
    assert.deepEqual([plan, role, verifiedAddress], ['free', 'owner', 'founder@example.com']);
  });

  test('add-member takes a password with no line end, and remove-member signs them out', async () => {
    await succeeds(`add-member ${owner.email} colleague@example.com`, '12345678');
    const api = await signIn('colleague@example.com', '12345678');
    const { id, role } = await ok(api.get('/account'));
    assert.deepEqual([id, role], [owner.id, 'member']);
    await succeeds('remove-member colleague@example.com');
    assert.equal(await outcome(api.get('/account')), '401 invalid_token');
  });

  test('set-plan gives the plan’s quota, another, or none', async () => {
    const account = await world.createAccount();
    for (const [words, expected] of [
      ['paid_tier_2 --quota none', ['paid_tier_2', null]],
      ['paid_tier_1 --quota 0', ['paid_tier_1', 0]],
      ['PAID_TIER_1', ['paid_tier_1', 10_000]],
    ]) {
      await succeeds(`set-plan ${account.email} ${words}`);
      const { plan, monthlyQuota, renewsAt } = await ok(account.api.get('/account'));
      assert.deepEqual([plan, monthlyQuota, renewsAt], [...expected, null]);
    }
  });

  test('a command migrates an empty database first', async (t) => {
    const DATABASE_URL = await createTestDatabase();
    t.after(() => dropDatabase(DATABASE_URL));
    await succeeds('create-account first@example.com', 'a long password\n', { DATABASE_URL });
    assert.deepEqual(await runOnce(DATABASE_URL, 'SELECT email FROM users'), [
      { email: 'first@example.com' },
    ]);
  });

  for (const [fault, message, ...command] of [
    ['a short password', /8 characters/, 'create-account new@example.com', '1234567\r\n'],
    ['an address in use', /already has a login/, `create-account ${owner.email}`, '12345678'],
    ['an unknown plan', /paid_tier_1/, `set-plan ${owner.email} gold`],
    ['a missing setting', /^SECRET_KEY is not set/, `set-plan ${owner.email} free`, '', { SECRET_KEY: '' }],
  ]) {
    test(`${fault} exits with 1, and says why`, async () => {
      const { code, output } = await admin(...command);
      assert.equal(code, 1);
      assert.match(output, message);
    });
  }
});

test('an operator cannot remove an owner, add to a member, or name an unknown login', async () => {
  const operator = new OperatorService(world.app.get(AccountsService), world.app.get(UsersService));
  const member = await owner.addMember();
  await assert.rejects(operator.removeMember(owner.email), /only a member/);
  await assert.rejects(operator.addMember(member.email, 'new@example.com', '12345678'), /is a member/);
  await assert.rejects(operator.setPlan('nobody@example.com', 'free'), /no login for/);
  await assert.rejects(operator.setPlan(owner.email, 'free', 500), /for paid plans/);
});
