import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { accountSchema, DAY_MS, MINUTE_MS } from '@postlark/contract';
import { SessionsService } from '../../server/src/sessions/sessions.service.js';
import { ok, outcome } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());
afterEach(() => world.clock.reset());

const WRONG = '401 invalid_credentials';
const LOCKED = '423 account_locked';

const signIn = ({ email, password }, from = '192.0.2.1') =>
  world.as().post('/session', { email, password }, { 'X-Forwarded-For': from });
const tryAtOnce = (count, login, from) =>
  Promise.all(Array.from({ length: count }, () => outcome(signIn(login, from))));
const guess = (count, { email }, from) => tryAtOnce(count, { email, password: 'not the password' }, from);

test('sign-in takes the email as people type it, and stores only hashes', async () => {
  const account = await world.createAccount();
  const { accessToken, email } = await ok(signIn({ ...account, email: ` ${account.email.toUpperCase()}\n` }));
  assert.equal(email, account.email);

  const stored = JSON.stringify(
    await world.query('SELECT * FROM users u JOIN sessions s ON s.user_id = u.id'),
  );
  assert.match(stored, /\$argon2id\$v=19\$m=19456,t=2/);
  assert.ok(!stored.includes(accessToken) && !stored.includes(account.password));
});

test('a member sees the owner’s account under their own email and role', async () => {
  const owner = await world.createAccount();
  const member = await owner.addMember();
  const { id, email, role, verifiedAddress } = accountSchema.parse(await ok(member.api.get('/account')));
  assert.deepEqual([id, email, role, verifiedAddress], [owner.id, member.email, 'member', owner.email]);
});

test('signing out ends that token alone', async () => {
  const account = await world.createAccount();
  const other = world.as((await ok(signIn(account))).accessToken);
  await ok(account.api.delete('/session'));
  assert.equal(await outcome(account.api.get('/account')), '401 invalid_token');
  assert.equal(await outcome(other.get('/account')), '200');
});

test('a token lasts 30 days, and is then purged', async () => {
  const account = await world.createAccount();
  world.clock.advance(30 * DAY_MS - MINUTE_MS);
  assert.equal(await outcome(account.api.get('/account')), '200');
  world.clock.advance(MINUTE_MS);
  assert.equal(await outcome(account.api.get('/account')), '401 invalid_token');
  await world.app.get(SessionsService).purgeExpired();
  assert.deepEqual(await world.query('SELECT id FROM sessions'), []);
});

test('ten wrong tries lock an email from one address for 15 minutes, and end no token', async () => {
  const account = await world.createAccount();
  assert.deepEqual(await guess(9, account), Array(9).fill(WRONG));
  assert.deepEqual(await tryAtOnce(12, account), Array(12).fill('200'), 'right tries never count');
  assert.deepEqual((await guess(3, account)).sort(), [WRONG, LOCKED, LOCKED]);

  const locked = await signIn(account);
  assert.equal(await outcome(locked), LOCKED);
  assert.ok(locked.headers.get('Retry-After') > 14 * 60);
  assert.equal(await outcome(signIn(account, '192.0.2.2')), '200');
  assert.equal(await outcome(account.api.get('/account')), '200');

  await world.query('UPDATE rate_limits SET expire = expire - $1', [15 * MINUTE_MS]);
  assert.equal(await outcome(signIn(account)), '200');
});

test('an unknown email locks as a known one does', async () => {
  assert.deepEqual((await guess(11, { email: 'nobody@example.com' })).sort(), [
    ...Array(10).fill(WRONG),
    LOCKED,
  ]);
});

test('a hundred wrong tries lock an email everywhere, and one address can’t make them all', async () => {
  const account = await world.createAccount();
  await guess(100, account, '198.51.100.0');
  for (let host = 1; host < 9; host += 1) await guess(10, account, `198.51.100.${host}`);
  await guess(9, account, '198.51.100.9');
  assert.equal(await outcome(signIn(account)), '200');
  await guess(1, account, '198.51.100.9');
  assert.equal(await outcome(signIn(account)), LOCKED);
});
