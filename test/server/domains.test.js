import assert from 'node:assert/strict';
import { createPrivateKey, createPublicKey } from 'node:crypto';
import { Resolver } from 'node:dns/promises';
import { after, afterEach, test } from 'node:test';
import { domainSchema } from '@postlark/contract';
import { authenticate } from 'mailauth';
import { ok, outcome } from '../support/api-caller.js';
import { eventually } from '../support/eventually.js';
import { MAIL_DOMAIN, startWorld } from '../support/world.js';

const world = await startWorld();
after(() => world.close());
afterEach(() => world.clock.reset());

const paidAccount = () => world.createAccount({ plan: 'paid_tier_1' });
const [owner, stranger] = await Promise.all([paidAccount(), paidAccount()]);

const add = (caller, name) => caller.api.post('/domains', { name });
const check = (caller, { id }) => caller.api.post(`/domains/${id}/check`);
const remove = (caller, { id }) => caller.api.delete(`/domains/${id}`);
const domainsOf = async (caller) => (await ok(caller.api.get('/domains'))).items;

test('mail from a verified domain passes SPF, DKIM and DMARC, and what returns moves the counts', async () => {
  const account = await paidAccount();
  const domain = await ok(add(account, 'example.net'));
  const mail = {
    from: 'Café <hello@example.net>',
    to: ['reader@example.org', 'late-bounce@example.org', 'complain@example.org'],
    html: '<p>Merci !</p>\n.\n',
  };
  assert.equal(await outcome(account.send(mail)), '403 domain_not_verified');

  world.dns.publish(domain.records);
  assert.equal((await ok(check(account, domain))).state, 'verified');
  await ok(account.send(mail));
  await eventually(async () => {
    const { all, delivered, bounced, complained } = await ok(account.api.get('/sends/counts'));
    assert.deepEqual([all, delivered, bounced, complained], [3, 1, 1, 1]);
  });

  const [{ raw, returnAddress }] = await world.mailTo('reader@example.org');
  assert.match(returnAddress, /@send\.example\.net$/);
  const resolver = new Resolver();
  resolver.setServers([world.dns.address]);
  const { spf, dkim, dmarc } = await authenticate(raw, {
    ip: '127.0.0.1',
    helo: MAIL_DOMAIN,
    sender: returnAddress,
    resolver: (name, type) => resolver.resolve(name, type),
  });
  assert.deepEqual(
    [spf, ...dkim.results, dmarc].map(({ status }) => status.result),
    ['pass', 'pass', 'pass'],
  );
  assert.equal(dkim.results[0].signingDomain, 'example.net');
});

test('a new domain is pending, with four records and a sealed 2048-bit key', async () => {
  const domain = await ok(add(owner, '  Mail.Shop.TEST. '));
  assert.deepEqual(domain, domainSchema.parse(domain));
  assert.deepEqual([domain.name, domain.state, domain.lastCheckedAt], ['mail.shop.test', 'pending', null]);
  assert.deepEqual((await domainsOf(owner))[0], domain);

  const [spf, dkim, dmarc, returnPath] = domain.records.map(
    ({ status, type, host, priority, value }) => `${status} ${type} ${host} ${priority} ${value}`,
  );
  assert.equal(spf, 'pending TXT send.mail.shop.test null v=spf1 include:spf.postlark.test ~all');
  assert.match(dkim, /^pending TXT [\w-]+\._domainkey\.mail\.shop\.test null v=DKIM1; k=rsa; p=/);
  assert.equal(dmarc, 'pending TXT _dmarc.mail.shop.test null v=DMARC1; p=none;');
  assert.equal(returnPath, 'pending MX send.mail.shop.test 10 returns.postlark.test');

  const key = createPublicKey({ key: dkim.split('p=')[1], encoding: 'base64', format: 'der', type: 'spki' });
  assert.equal(key.asymmetricKeyDetails.modulusLength, 2048);
  const [stored] = await world.query('SELECT sealed_dkim_key AS key FROM domains WHERE id = $1', [domain.id]);
  assert.throws(() => createPrivateKey({ ...stored, format: 'der', type: 'pkcs8' }));
});

test('a bad name, the service’s own and a free plan are refused', async () => {
  for (const name of ['https://example.com/x', '', null, 'a\0.test', MAIL_DOMAIN, `X.${MAIL_DOMAIN}`]) {
    const { status, body } = await add(owner, name);
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['name']]);
  }
  assert.equal(await outcome(add(owner, `my${MAIL_DOMAIN}`)), '201');
  assert.equal(await outcome(add(await world.createAccount(), 'free.test')), '402 plan_required');
});

test('a name is added once, and the hundredth domain is the last, however many ask at once', async () => {
  const account = await paidAccount();
  const addAtOnce = async (...names) =>
    (await Promise.all(names.map((name) => outcome(add(account, name))))).sort();
  assert.deepEqual(await addAtOnce('twice.test', 'TWICE.test'), ['201', '409 domain_exists']);

  await world.query(
    `INSERT INTO domains
     SELECT copy.* FROM domains d, generate_series(3, 99) n,
       jsonb_populate_record(d, jsonb_build_object('id', gen_random_uuid(), 'name', n || '.test')) copy
     WHERE d.name = 'twice.test'`,
  );
  assert.deepEqual(await addAtOnce('last.test', 'extra.test'), ['201', '400 validation_error']);
});

test('adding another account’s domain gives no right to it, and does not block its owner', async () => {
  const claim = await ok(add(stranger, 'contested.test'));
  const own = await ok(add(owner, 'contested.test'));
  world.dns.publish(own.records);

  assert.equal((await ok(check(stranger, claim))).state, 'pending');
  assert.equal(await outcome(check(stranger, own)), '404 not_found');
  assert.equal(await outcome(remove(stranger, own)), '404 not_found');
  assert.equal((await ok(check(owner, own))).state, 'verified');
  assert.equal(await outcome(stranger.send({ from: 'hello@contested.test' })), '403 domain_not_verified');
  await ok(remove(stranger, claim));
  await ok(owner.send({ from: 'hello@contested.test' }));
});

test('a domain is checked on request once in 60 seconds', async () => {
  const domain = await ok(add(owner, 'eager.test'));
  world.clock.advance(0);
  const atOnce = await Promise.all([outcome(check(owner, domain)), outcome(check(owner, domain))]);
  assert.deepEqual(atOnce.sort(), ['200', '429 rate_limit_exceeded']);

  world.clock.advance(45_000);
  assert.equal((await check(owner, domain)).headers.get('Retry-After'), '15');
  world.clock.advance(15_000);
  assert.equal((await ok(check(owner, domain))).lastCheckedAt, world.clock.now().toISOString());
});

test('only the owner removes a domain, and its queued mail then fails', async () => {
  const account = await paidAccount();
  const [domain] = await domainsOf(account);
  const { id } = await ok(account.send({ to: 'defer@example.org' }));
  for (const other of [await account.addMember(), await account.createKey({ permission: 'full' })]) {
    assert.equal(await outcome(remove(other, domain)), '403 forbidden');
    assert.deepEqual(await domainsOf(other), [domain]);
  }

  assert.deepEqual(await ok(remove(account, domain)), { id: domain.id });
  assert.deepEqual(await domainsOf(account), []);
  assert.equal(await outcome(account.send()), '403 domain_not_verified');
  await eventually(async () => {
    const { status, cause } = await ok(account.api.get(`/sends/${id}`));
    assert.deepEqual([status, cause], ['failed', 'domain_removed']);
  });
});

test('a check may carry the empty form that some clients send for no body', async () => {
  const account = await paidAccount();
  const [{ id }] = await domainsOf(account);
  const asForm = { 'Content-Type': 'application/x-www-form-urlencoded' };
  assert.equal(await outcome(account.api.post(`/domains/${id}/check`, '', asForm)), '200');
});
