import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { SendEventsService } from '../../server/src/sends/send-events.service.js';
import { ok } from '../support/api-caller.js';
import { assertRollupsEqualRecount } from '../support/recount.js';
import { MAIL_DOMAIN, startWorld } from '../support/world.js';

// Zones far from UTC and from each other, and off the whole hour.
process.env.TZ = 'Pacific/Chatham';
process.env.PGOPTIONS = '-c timezone=America/St_Johns';

const world = await startWorld({ settings: { WORK_QUEUE: 'false', REQUESTS_PER_MINUTE: '100000' } });
after(() => world.close());

const PROGRESS = ['queued', 'failed', 'delivered', 'bounced', 'complained'];
const EDGES = [
  '2027-12-31T23:59:59.999Z',
  '2028-02-28T23:59:59.999Z',
  '2028-02-29T23:00:00Z',
  '2027-04-30T23:59:59.999Z',
];

/** The plain way to get every count: a list of sends, filtered by the start of an ISO time. */
class Model {
  sends = [];
  quota = 'free';

  within(timePrefix, keep = () => true) {
    return this.sends.filter((send) => send.at.startsWith(timePrefix) && keep(send)).length;
  }

  hasRoom(now, count) {
    if (this.quota !== 'free')
      return this.quota === null || this.within(now.slice(0, 7)) + count <= this.quota;
    return this.within('', ({ free }) => free) < 10 && this.within(now.slice(0, 10), ({ free }) => free) < 5;
  }
}

const STEPS = {
  async send(account, model, wanted) {
    const now = world.clock.now().toISOString();
    const free = model.quota === 'free';
    const to = free ? [account.email] : Array.from({ length: wanted }, (_, index) => `c${index}@example.org`);
    const { status, body } = await account.send({ to, ...(free && { from: `test@${MAIL_DOMAIN}` }) });
    assert.equal(status === 200, model.hasRoom(now, to.length));
    for (const id of body.ids ?? []) model.sends.push({ id, at: now, free, status: 'queued' });
  },
  async events(_account, model, events) {
    const recorded = events.map(([pick, status, cause]) => {
      const send = model.sends[pick % model.sends.length];
      if (PROGRESS.indexOf(status) > PROGRESS.indexOf(send.status)) send.status = status;
      return world.app.get(SendEventsService).record({ sendId: send.id, status, cause });
    });
    await Promise.all(recorded);
  },
  wait: (_account, _model, ms) => world.clock.advance(ms),
  plan(account, model, quota) {
    model.quota = quota;
    return quota === 'free'
      ? account.setPlan('free')
      : account.setPlan('paid_tier_1', { monthlyQuota: quota });
  },
};

const stepOf = (weight, name, argument) => ({ weight, arbitrary: fc.tuple(fc.constant(name), argument) });
const event = fc.tuple(fc.nat(40), fc.constantFrom(...PROGRESS), fc.constantFrom('mailbox_full', 'policy'));
const step = fc.oneof(
  stepOf(8, 'send', fc.integer({ min: 1, max: 3 })),
  stepOf(4, 'events', fc.array(event, { maxLength: 6 })),
  stepOf(3, 'wait', fc.constantFrom(1, 3_600_000, 86_400_000, 29 * 86_400_000)),
  stepOf(1, 'plan', fc.constantFrom('free', 8, 20, null)),
);

async function assertAnswersMatch(api, model) {
  const now = world.clock.now().toISOString();
  const usage = await ok(api.get('/usage'));
  const periods = [
    { period: 'today', prefix: now.slice(0, 10), barLength: 13, sent: usage.sentToday },
    { period: 'month', prefix: now.slice(0, 7), barLength: 10, sent: usage.sentMonth },
  ];
  for (const { period, prefix, barLength, sent } of periods) {
    const stats = await ok(api.get('/stats', { period }));
    const since = stats.series[0].start;
    const counts = await ok(api.get('/sends/counts', { since }));
    const { items } = await ok(api.get('/sends', { since, limit: 100 }));
    assert.deepEqual([sent, stats.total, counts.all, items.length], Array(4).fill(model.within(prefix)));
    assert.equal(stats.series.at(-1).start.slice(0, barLength), now.slice(0, barLength));
    for (const status of PROGRESS) {
      const hasStatus = (send) => send.status === status;
      const figures = [stats[status], counts[status], items.filter(hasStatus).length];
      assert.deepEqual(figures, Array(3).fill(model.within(prefix, hasStatus)));
      for (const bar of stats.series)
        assert.equal(bar[status], model.within(bar.start.slice(0, barLength), hasStatus));
    }
  }
}

test('counts equal a recount after any sends, events, clock moves and plan changes', async () => {
  assert.deepEqual(await world.query('SHOW timezone'), [{ TimeZone: 'America/St_Johns' }]);
  const steps = fc.array(step, { minLength: 20, maxLength: 30 });
  const property = fc.asyncProperty(
    fc.constantFrom(...EDGES),
    fc.constantFrom('free', 20),
    steps,
    async (edge, plan, later) => {
      world.clock.set(edge);
      const account = await world.createAccount({ plan: 'paid_tier_1' });
      const reader = await account.createKey({ permission: 'full' });
      const model = new Model();
      for (const [name, argument] of [['plan', plan], ['send', 1], ...later]) {
        await STEPS[name](account, model, argument);
        await assertAnswersMatch(reader.api, model);
      }
      await assertRollupsEqualRecount(world.query);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});
