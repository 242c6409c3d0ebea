import { MINUTE_MS } from '@postlark/contract';
import { SendEventsService } from '../../server/src/sends/send-events.service.js';
import { test as base, expect } from './fixtures.js';

export { expect };

export const NOW = Date.parse('2027-03-17T12:30:00Z');
export const EMPTY_TEXT = 'No emails sent yet. Send from your application through the API.';

function driveSends({ app, page, world, account }) {
  const list = page.getByTestId('send-list');
  const rows = page.getByTestId('send-row');
  const requests = [];
  page.on('request', (request) => {
    if (request.url().startsWith(`${world.url}/sends`)) requests.push(request.url().slice(world.url.length));
  });

  const sends = {
    account,
    list,
    rows,
    search: page.getByRole('searchbox'),
    chip: (label) => list.getByRole('radio', { name: label }),
    row: (recipient) => rows.filter({ has: page.getByText(recipient, { exact: true }) }),
    scrollTop: () => list.evaluate((element) => element.scrollTop),

    /** The requests for sends since the last call, sorted. */
    takeRequests: () => requests.splice(0).sort(),

    /** Adds sends a second apart, the newest of them `minutesAgo` old. */
    addSends: (name, count, { minutesAgo = 10, ...fields } = {}) =>
      account.addHistory(count, (index) => ({
        recipient: `${name}-${index}@example.org`,
        createdAt: new Date(NOW - minutesAgo * MINUTE_MS - index * 1000),
        ...fields,
      })),

    record: (sendId, event) => world.app.get(SendEventsService).record({ sendId, ...event }),

    async open() {
      await app.signIn(account);
      await app.openTab('Sends');
      await expect(list.getByText(/Last updated/)).toBeVisible();
      await expect(sends.chip('All')).toHaveText(/\d/);
    },

    async choosePeriod(name) {
      await app.buttonWith('Change the period').click();
      await page.getByRole('dialog').getByRole('radio', { name }).click();
    },

    async passMinutes(minutes) {
      world.clock.advance(minutes * MINUTE_MS);
      await page.clock.fastForward(minutes * MINUTE_MS);
    },

    /** Scrolls down until `target` is in view, and gives the mailboxes of the rows that were drawn on the way. */
    async scrollTo(target) {
      const seen = new Set();
      const noteRows = async () => {
        const texts = await rows.allTextContents();
        texts.forEach((text) => seen.add(text.split('@')[0]));
      };
      await expect(async () => {
        await noteRows();
        await list.evaluate((element) => (element.scrollTop += element.clientHeight));
        expect(await target.count()).toBe(1);
      }).toPass({ intervals: [50] });
      await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await noteRows();
      return [...seen];
    },
  };
  return sends;
}

/** Adds `sends`: a paid account and its Sends tab, with both clocks at `NOW`. */
export const test = base.extend({
  async sends({ app, page, world }, use) {
    world.clock.set(NOW);
    await page.clock.install({ time: NOW });
    const account = await world.createAccount({ plan: 'paid_tier_1' });
    await use(driveSends({ app, page, world, account }));
  },
});
