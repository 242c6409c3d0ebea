import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS, SEND_STATUSES, sendCountsSchema, sendPageSchema } from '@postlark/contract';
import fc from 'fast-check';
import { ok } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';

// In this locale PostgreSQL itself knows the case of ASCII letters only.
const world = await startWorld({
  databaseOptions: "LOCALE 'C'",
  settings: { REQUESTS_PER_MINUTE: '100000' },
});
after(() => world.close());

const hour = (index) => new Date(Date.UTC(2027, 0, 31, 22) + index * HOUR_MS);

test('paging repeats and skips no row, under any filter, while rows arrive', async () => {
  const account = await world.createAccount({ plan: 'paid_tier_2' });
  const sends = [];
  async function arrive(rows) {
    const ids = await account.addHistory(rows.length, (index) => rows[index]);
    sends.push(...rows.map((row, index) => ({ ...row, id: ids[index] })));
  }
  const anyHour = fc.nat(4).map(hour);
  const anyStatus = fc.constantFrom(...SEND_STATUSES);
  const row = fc.record({
    createdAt: anyHour,
    status: anyStatus,
    subject: fc.constantFrom('Receipt', 'Reset'),
  });
  const anyTime = anyHour.map((date) => date.toISOString());
  const anyFilter = fc.record(
    {
      status: anyStatus,
      since: anyTime,
      until: anyTime,
      q: fc.constant('Reset'),
      limit: fc.integer({ min: 3, max: 60 }),
    },
    { requiredKeys: [] },
  );
  await arrive(fc.sample(row, { seed: 1, numRuns: 200 }));

  const property = fc.asyncProperty(anyFilter, fc.array(row, { maxLength: 4 }), async (filter, arrivals) => {
    const { status, since = '0', until = '9', q, limit = 50 } = filter;
    const passes = (send) => {
      const time = send.createdAt.toISOString();
      return (
        (!status || send.status === status) && (!q || send.subject === q) && time >= since && time < until
      );
    };
    const atStart = sends.filter(passes);
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = sendPageSchema.parse(await ok(account.api.get('/sends', { ...filter, cursor })));
      if (page.nextCursor) assert.equal(page.items.length, limit);
      if (cursor) assert.notEqual(page.items.length, 0);
      seen.push(...page.items.map(({ createdAt, id }) => createdAt + id));
      cursor = page.nextCursor;
      await arrive(arrivals.splice(0, 2));
    }
    const keyOf = ({ createdAt, id }) => createdAt.toISOString() + id;
    const expected = sends.filter(
      (send) => passes(send) && (atStart.includes(send) || seen.includes(keyOf(send))),
    );
    assert.deepEqual(seen, expected.map(keyOf).sort().reverse());
  });
  await fc.assert(property, { seed: 1, numRuns: 60, endOnFailure: true });
});

async function assertSearchesFind({ newerSends }) {
  const [account, other] = await Promise.all([world.createAccount(), world.createAccount()]);
  const rows = [
    { recipient: 'Jo@example.com', subject: 'Reset your  password' },
    { recipient: 'a_b@example.org', subject: '100% off C:\\temp' },
    { recipient: 'axb@example.org', subject: '1000 off' },
    { recipient: 'иван@example.net', subject: 'Ваш ЗАКАЗ' },
    { recipient: 'zoe@example.net', subject: 'Reçu für Straße 注文 🎉' },
  ];
  const ids = await account.addHistory(rows.length, (index) => rows[index]);
  const [foreignId] = await other.addHistory(rows.length, (index) => rows[index]);
  await account.addHistory(newerSends, { createdAt: new Date(Date.now() + HOUR_MS) });
  const searches = [
    [
      0,
      ' Jo <JO@Example.com> ',
      'mailto:jo@example.com',
      'YOUR PASSWORD\r\n',
      ids[0],
      `Message-ID: <${ids[0]}@example.com>`,
    ],
    [1, '%', 'a_b', '_', '100%', '\\'],
    [3, 'заказ', 'ИВАН@'],
    [4, 'REC\u0327U', 'strasse', '注', '🎉'],
    [undefined, foreignId, "' OR 1=1 --", 'com reset', 'password your', 'zoe@example.org'],
  ];
  for (const [index, ...terms] of searches) {
    for (const q of terms) {
      const { items } = await ok(account.api.get('/sends', { q }));
      assert.deepEqual(
        items.map(({ id }) => id),
        index === undefined ? [] : [ids[index]],
        q,
      );
    }
  }
  assert.deepEqual((await ok(account.api.get('/sends', { q: ids[0], status: 'bounced' }))).items, []);
}

test('search finds what people type and paste, as plain text, in their own account', () =>
  assertSearchesFind({ newerSends: 0 }));

test('it finds the same below thousands of newer sends', () => assertSearchesFind({ newerSends: 2500 }));

test('causes are counted for a period, and each narrows the list to that many rows', async () => {
  const account = await world.createAccount();
  await account.addHistory(3, { status: 'bounced', reply: '550 5.1.1 Unknown user', createdAt: hour(1) });
  await account.addHistory(2, { status: 'bounced', reply: '552 5.2.2 Over quota', createdAt: hour(2) });
  await account.addHistory(1, { status: 'failed', reply: '452 4.2.2 Over quota', createdAt: hour(2) });
  await account.addHistory(9, { status: 'bounced', reply: '554 5.7.1 Refused', createdAt: hour(3) });

  const period = { since: hour(1).toISOString(), until: hour(3).toISOString() };
  const { causes } = sendCountsSchema.parse(await ok(account.api.get('/sends/counts', period)));
  assert.deepEqual(causes, {
    bounced: [
      { cause: 'no_such_mailbox', count: 3 },
      { cause: 'mailbox_full', count: 2 },
    ],
    failed: [{ cause: 'mailbox_full', count: 1 }],
  });
  const { items } = await ok(
    account.api.get('/sends', { ...period, status: 'bounced', cause: 'mailbox_full' }),
  );
  assert.deepEqual(
    items.map(({ smtpCode }) => smtpCode),
    ['5.2.2', '5.2.2'],
  );
});

test('an empty parameter is no filter, and a bad one is named', async () => {
  const account = await world.createAccount();
  await account.addHistory(2);
  assert.equal(
    (await ok(account.api.get('/sends?status=&cause=&q=+&since=&until=&cursor=&limit='))).items.length,
    2,
  );

  const bad = [
    '?cursor=nonsense',
    '?status=sent',
    '?limit=0',
    '?since=yesterday',
    '?q=a&q=b',
    '/counts?until=2027-01-01T00:30:00Z',
  ];
  for (const query of bad) {
    const { status, body } = await account.api.get(`/sends${query}`);
    assert.deepEqual([status, Object.keys(body.fields)], [400, [query.match(/\?(\w+)/)[1]]], query);
  }
});
