import { expect, test } from './sends-driver.js';

const ONE_REFRESH = ['/sends/counts', '/sends?limit=50'];

const mailboxes = (name, count) => Array.from({ length: count }, (_, index) => `${name}-${index}`);

test('a refresh while scrolled costs one page and the counts, and moves no row', async ({ app, sends }) => {
  const [newestId] = await sends.addSends('old', 110);
  await sends.open();
  const row = sends.row('old-105@example.org');
  await sends.scrollTo(row);
  const place = await row.boundingBox();
  sends.takeRequests();

  await sends.record(newestId, { status: 'bounced', cause: 'mailbox_full' });
  await sends.passMinutes(1);
  await expect(app.button('Updated')).toBeVisible();
  await expect(sends.chip('Bounced 1')).toBeInViewport();
  expect(sends.takeRequests()).toEqual(ONE_REFRESH);

  await sends.addSends('new', 3, { minutesAgo: 0 });
  await sends.passMinutes(1);
  await expect(app.button('3 new')).toBeVisible();
  expect(await row.boundingBox()).toEqual(place);

  await app.button('3 new').tap();
  await expect(sends.row('new-0@example.org')).toBeInViewport();
  await expect(sends.row('old-0@example.org')).toContainText('Bounced');
  await expect(app.button('3 new')).toBeHidden();
});

test('more than a page of new sends opens no gap', async ({ app, sends }) => {
  await sends.addSends('old', 55);
  await sends.open();
  await sends.scrollTo(sends.row('old-54@example.org'));
  await sends.addSends('new', 70, { minutesAgo: 0 });
  await sends.passMinutes(1);
  await app.button('50+ new').click();
  await expect(sends.row('new-15@example.org')).toBeAttached();

  const seen = await sends.scrollTo(sends.row('old-54@example.org'));
  expect(seen).toEqual([...mailboxes('new', 70), ...mailboxes('old', 55)]);
  await expect(sends.list.getByText('125 sends in this list')).toBeVisible();
});

test('the refresh runs only while the list is in view and the app in front', async ({ app, sends }) => {
  async function expectOneRefresh(total) {
    await expect(sends.rows).toHaveCount(total);
    await expect(sends.chip(`All ${total}`)).toBeVisible();
    expect(sends.takeRequests()).toEqual(ONE_REFRESH);
  }
  await sends.open();
  sends.takeRequests();

  await sends.addSends('first', 1, { minutesAgo: 0.25 });
  await sends.passMinutes(1);
  await expectOneRefresh(1);

  await app.openTab('Keys');
  await sends.passMinutes(5);
  await sends.addSends('second', 1);
  await app.openTab('Sends');
  await expectOneRefresh(2);

  await app.toBackground();
  await sends.passMinutes(5);
  await sends.addSends('third', 1);
  await app.toForeground();
  await expectOneRefresh(3);
  await expect(sends.row('first-0@example.org')).toContainText('11 min ago');
});

test('the filter and the place survive a send and another tab, and a new filter starts at the top', async ({
  app,
  page,
  sends,
}) => {
  await sends.addSends('gone', 120, { status: 'bounced' });
  await sends.open();
  await sends.chip('Bounced').click();
  const row = sends.row('gone-80@example.org');
  await sends.scrollTo(row);
  const place = await row.boundingBox();

  await row.click();
  await expect(page.getByText('production', { exact: true })).toBeVisible();
  // As when the row is tapped just after scrolling, and the last scroll event finds the list covered.
  await sends.list.dispatchEvent('scroll');
  await page.clock.runFor(200);
  expect(await sends.scrollTop()).toBeGreaterThan(0);
  await app.button('Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await app.openTab('Domains');
  await expect(page.getByText(sends.account.domain)).toBeVisible();
  await sends.addSends('new', 1, { status: 'bounced', minutesAgo: 0 });
  await app.openTab('Sends');
  await expect(app.button('1 new')).toBeVisible();
  await expect(sends.chip('Bounced 121')).toBeChecked();
  expect(await row.boundingBox()).toEqual(place);

  sends.takeRequests();
  await sends.addSends('paid', 1);
  await sends.chip('All').click();
  await expect(sends.chip('All 122')).toBeChecked();
  await expect(sends.row('new-0@example.org')).toBeInViewport();
  expect(await sends.scrollTop()).toBe(0);
  expect(sends.takeRequests()).toEqual(ONE_REFRESH);
});

test('a failed page keeps the rows above it and can be tried again', async ({ app, page, sends }) => {
  await sends.addSends('old', 52);
  await sends.open();
  const json = { statusCode: 503, name: 'unavailable', message: 'Try again.' };
  await page.route(/cursor=/, (route) => route.fulfill({ status: 503, json }));

  await sends.scrollTo(sends.row('old-49@example.org'));
  await expect(page.getByRole('alert')).toHaveText('Older sends could not be loaded');
  await expect(sends.row('old-49@example.org')).toBeInViewport();

  await page.unrouteAll();
  await app.button('Try again').click();
  await expect(sends.row('old-51@example.org')).toBeVisible();
});

test('a count on the Overview replaces the filter, and opens fresh rows from the top', async ({
  app,
  page,
  sends,
}) => {
  await sends.addSends('old', 60);
  await sends.open();
  await sends.choosePeriod('Today (UTC)');
  await expect(sends.rows.first()).toBeVisible();
  await sends.search.fill('old');
  await expect(sends.chip('All')).toHaveText('All');
  await sends.scrollTo(sends.row('old-55@example.org'));
  await sends.addSends('new', 1, { minutesAgo: 0 });

  await app.openTab('Overview');
  const held = [];
  await page.route(/\/sends\?/, (route) => held.push(route));
  await page.getByRole('button', { name: 'Sent today 61' }).click();
  await expect(sends.chip('All 61')).toBeChecked();
  await expect(sends.search).toHaveValue('');
  await expect(sends.rows).toHaveCount(0);

  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await expect(sends.row('new-0@example.org')).toBeInViewport();
  expect(await sends.scrollTop()).toBe(0);
});
