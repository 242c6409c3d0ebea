import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { HOUR_MS } from '@postlark/contract';
import appConfig from '../../mobile/app.config.js';
import { UsersService } from '../../server/src/accounts/users.service.js';
import { Relay } from '../../server/src/mail/relay.js';
import { LinksService } from '../../server/src/pages/links.service.js';
import { ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { mailedLink, pageVisitor, tablesHolding } from '../support/web-pages.js';
import { startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());
afterEach(() => world.clock.reset());

const visitor = pageVisitor(world.url);
const password = ' é+&=%20 a long phrase 🐦';
const newEmail = () => `new-${randomUUID().slice(0, 8)}@example.com`;
const signIn = (login) => world.as().post('/session', login);
const tokenOf = (link) => new URL(link).searchParams.get('token');
const statusOf = async (page) => (await page).status;
const allMailed = () =>
  eventually(async () => assert.deepEqual(await world.query('SELECT name FROM pgboss.job'), []));

async function askForLink(path, email, count) {
  assert.equal(await statusOf(visitor.send(path, { email })), 200);
  return mailedLink(world, email, count);
}

test('sign-up makes a free account only once the link’s form is sent', async () => {
  const email = newEmail();
  await visitor.send('/signup', { email: ` ${email.toUpperCase()}\n`, password: 'planted password' });
  const link = await mailedLink(world, email);
  for (const method of ['HEAD', 'GET', 'GET']) assert.equal(await statusOf(fetch(link, { method })), 200);
  assert.deepEqual(await world.query('SELECT id FROM users WHERE email = $1', [email]), []);

  const tooShort = await visitor.send(link, { password: 'seven 7' });
  assert.equal(tooShort.status, 400);
  assert.match(tooShort.html, /Use a password of 8 characters or more/);
  const { html } = await visitor.send(link, { password, email: newEmail() });
  assert.match(html, /Your account is ready/);
  assert.ok(html.includes(`href="${appConfig.scheme}://"`), 'it links to the app');

  const { accessToken } = await ok(signIn({ email, password }));
  const { plan, role, verifiedAddress } = await ok(world.as(accessToken).get('/account'));
  assert.deepEqual([plan, role, verifiedAddress], ['free', 'owner', email]);
  assert.match((await visitor.open(link)).html, /This link no longer works/);
});

test('a reset ends that user’s tokens and other links, and lifts a lock', async () => {
  const account = await world.createAccount();
  const member = await account.addMember();
  const { email } = member;
  for (let tries = 0; tries < 10; tries += 1) await signIn({ email, password: 'wrong' });
  const first = await askForLink('/reset-password', email);
  const second = await askForLink('/reset-password', email, 2);
  assert.equal(await outcome(signIn(member)), '423 account_locked');
  assert.equal(await outcome(member.api.get('/account')), '200');

  assert.match((await visitor.send(first, { password })).html, /Password changed/);
  assert.equal(await statusOf(visitor.send(second, { password: 'another password' })), 404);
  assert.equal(await outcome(member.api.get('/account')), '401 invalid_token');
  assert.equal(await outcome(signIn(member)), '401 invalid_credentials');
  assert.equal(await outcome(signIn({ email, password })), '200');
  assert.equal(await outcome(account.api.get('/account')), '200');
});

for (const [path, hours, makeEmail] of [
  ['/signup', 24, newEmail],
  ['/reset-password', 1, async () => (await world.createAccount()).email],
]) {
  test(`${path}: of several uses at once, of one link or two, one works`, async () => {
    const email = await makeEmail();
    const links = [await askForLink(path, email), await askForLink(path, email, 2)];
    const use = (link, index) => statusOf(visitor.send(link, { password: `password ${index}` }));
    const statuses = await Promise.all([...links, ...links].map(use));
    assert.deepEqual(statuses.toSorted(), [200, 404, 404, 404]);
    assert.equal(await outcome(signIn({ email, password: `password ${statuses.indexOf(200)}` })), '200');
  });

  test(`${path}: a link lasts ${hours} h, and is then purged`, async () => {
    const email = await makeEmail();
    world.clock.set(new Date());
    const link = await askForLink(path, email);
    world.clock.advance(hours * HOUR_MS - 1);
    assert.equal(await statusOf(visitor.open(link)), 200);
    world.clock.advance(1);
    assert.equal(await statusOf(visitor.send(link, { password })), 404);
    await world.app.get(LinksService).purgeExpired();
    assert.deepEqual(await world.query('SELECT 1 FROM links WHERE email = $1', [email]), []);
  });
}

test('a damaged link, another page’s link, or one whose address is now taken does nothing', async () => {
  const email = newEmail();
  const link = await askForLink('/signup', email);
  const others = [link.slice(0, -1), `${link}%00`, `${link}&token=x`, link.split('?')[0]];
  for (const other of [...others, link.replace('signup', 'reset-password')]) {
    assert.equal(await statusOf(visitor.send(other, { password })), 404);
  }
  const account = await world.createAccount({ email });
  assert.equal(await statusOf(visitor.send(link, { password })), 404);
  assert.equal(await outcome(signIn({ email, password: account.password })), '200');
});

test('every address gets the same answer, before anyone is looked up', { timeout: 60_000 }, async (t) => {
  const [known, unknown] = [(await world.createAccount()).email, newEmail()];
  const users = world.app.get(UsersService);
  const findByEmail = users.findByEmail.bind(users);
  const answer = async (path, email) => {
    const { status, html } = await visitor.send(path, { email });
    return [status, html.replaceAll(email, '')];
  };
  const answers = Promise.all(
    ['/signup', '/reset-password'].map((path) => Promise.all([answer(path, known), answer(path, unknown)])),
  );
  t.mock.method(users, 'findByEmail', (email) => answers.then(() => findByEmail(email)));
  for (const [toKnown, toUnknown] of await answers) assert.deepEqual(toKnown, toUnknown);

  await allMailed();
  const subjects = async (email) => (await world.mailTo(email)).map(({ subject }) => subject);
  assert.deepEqual(await subjects(unknown), ['Confirm your address for Postlark']);
  assert.ok((await subjects(known)).includes('You already have a Postlark account'));
  assert.match(await mailedLink(world, known), /reset-password/);
});

test('a failed mail is sent again, and no token is stored or logged', async (t) => {
  const email = newEmail();
  let refusedLink;
  let tablesDuringJob;
  async function refuse({ text }) {
    [refusedLink] = text.match(/http\S+/);
    tablesDuringJob = await tablesHolding(world, [tokenOf(refusedLink)]);
    throw new Error(`451 4.7.1 Still checking ${refusedLink}`);
  }
  await allMailed();
  t.mock.method(world.app.get(Relay).transport, 'sendMail', refuse, { times: 1 });

  const link = await askForLink('/signup', email);
  assert.equal(await statusOf(visitor.open(link)), 200);
  const tokens = [link, refusedLink].map(tokenOf);
  assert.deepEqual([tablesDuringJob, await tablesHolding(world, tokens)], [[], []]);
  const log = world.logLines.join('');
  assert.match(log, /Still checking/);
  assert.ok(![...tokens, password].some((secret) => log.includes(secret)));
});

test('an address gets five mails an hour, from wherever they are asked for', async () => {
  const email = newEmail();
  const pages = [];
  for (let host = 1; host <= 6; host += 1) {
    pages.push(
      await pageVisitor(world.url, { 'X-Forwarded-For': `192.0.2.${host}` }).send('/signup', { email }),
    );
  }
  const { status, headers, html } = pages.at(-1);
  assert.equal(status, 429);
  assert.ok(headers.get('Retry-After') > 0);
  assert.match(html, new RegExp(`Try again in \\d+ min[^]*value="${email}"`));
  await allMailed();
  assert.equal((await world.mailTo(email)).length, 5);
});

test('a network address asks for a hundred links an hour, and holds up no other', async () => {
  const office = pageVisitor(world.url, { 'X-Forwarded-For': '192.0.2.100' });
  const ask = (from) => statusOf(from.send('/reset-password', { email: newEmail() }));
  for (let asked = 0; asked < 100; asked += 1) assert.equal(await ask(office), 200);
  assert.deepEqual([await ask(office), await ask(visitor)], [429, 200]);
});
