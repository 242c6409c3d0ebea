import { EMPTY_TEXT, expect, test } from './sends-driver.js';

const DAY = 24 * 60;

test('5. Sends list with mixed statuses → tap "bounced" → only bounced rows appear. An empty result shows the empty state', async ({
  app,
  sends,
}) => {
  await sends.addSends('paid', 3);
  await sends.addSends('gone', 2, { status: 'bounced' });
  await sends.addSends('slow', 1, { status: 'queued', reply: '452 4.2.2 Over quota' });
  await sends.open();
  await expect(sends.list.getByRole('radio')).toHaveText([
    'All6',
    'Queued1',
    'Delivered3',
    'Bounced2',
    'Complained0',
    'Failed0',
  ]);
  await expect(sends.row('slow-0@example.org')).toContainText('Still trying: Mailbox full · 4.2.2');

  await sends.chip('Bounced').tap();
  await expect(sends.rows).toHaveText([/^gone-0.*Bounced.*No such mailbox · 5\.1\.1/, /^gone-1.*Bounced/]);

  await sends.chip('Complained').tap();
  await expect(sends.list.getByText(EMPTY_TEXT)).toBeVisible();
  await expect(sends.list.getByText('Filter: Complained')).toBeVisible();
  await expect(sends.rows).toHaveCount(0);
  await app.button('Clear filter').tap();
  await expect(sends.rows).toHaveCount(6);
});

test('an account with no sends has no filter to clear, and a chip’s count keeps up with its rows', async ({
  app,
  sends,
}) => {
  await sends.open();
  await sends.chip('Failed').click();
  await expect(sends.list.getByText(EMPTY_TEXT)).toBeVisible();
  await expect(app.button('Clear filter')).toBeHidden();

  await sends.addSends('paid', 2);
  await sends.chip('Delivered').click();
  await expect(sends.rows).toHaveCount(2);
  await expect(sends.chip('Delivered 2')).toBeChecked();
});

test('a late answer never puts its rows under another chip', async ({ page, sends }) => {
  await sends.addSends('paid', 1);
  await sends.addSends('gone', 1, { status: 'bounced' });
  await sends.open();
  const held = [];
  await page.route(/status=/, (route) => held.push(route));

  await sends.chip('Bounced').click();
  await sends.chip('Delivered').click();
  await expect.poll(() => held.length).toBe(2);
  await expect(sends.list.getByRole('progressbar')).toBeVisible();
  await expect(sends.rows).toHaveCount(0);

  await held[1].continue();
  await expect(sends.rows).toHaveText([/^paid-0/]);
  await held[0].fulfill({ response: await held[0].fetch() });
  await sends.chip('Failed').click();
  await expect(sends.rows).toHaveCount(0);
  await sends.chip('Delivered').click();
  await expect(sends.rows).toHaveText([/^paid-0/]);
});

test('rows and counts follow the period', async ({ app, sends }) => {
  await sends.addSends('today', 1);
  await sends.addSends('march', 2, { minutesAgo: 3 * DAY });
  await sends.addSends('january', 3, { minutesAgo: 60 * DAY });
  await sends.open();
  async function expectTotal(total) {
    await expect(sends.rows).toHaveCount(total);
    await expect(sends.chip(`All ${total}`)).toBeVisible();
  }

  await sends.choosePeriod('This month (UTC)');
  await expectTotal(3);
  await sends.choosePeriod('Today (UTC)');
  await expectTotal(1);
  await sends.passMinutes(DAY);
  await app.button('Remove filter: 17 Mar (UTC)').click();
  await expectTotal(6);
});

test('causes are counted, narrow the list, and end with their status', async ({ app, page, sends }) => {
  await sends.addSends('gone', 5, { status: 'bounced', recipient: 'team@example.net' });
  await sends.addSends('full', 2, { status: 'bounced', reply: '552 5.2.2 Over quota' });
  for (const code of ['4.2.2', '4.3.0', '4.4.1', '4.6.0', '4.7.1']) {
    await sends.addSends(code, 1, { status: 'failed', reply: `451 ${code} Not now` });
  }
  await sends.open();
  const causes = page.getByRole('checkbox');

  await sends.chip('Bounced').click();
  await expect(causes).toContainText([/No such mailbox5/, /Mailbox full2/]);
  await expect(page.getByText('5 of the latest 7 went to example.net')).toBeVisible();
  await causes.last().click();
  await expect(sends.rows).toHaveText([/^full-0/, /^full-1/]);

  await sends.chip('Failed').click();
  await expect(sends.rows).toHaveCount(5);
  await expect(causes).toHaveCount(3);
  await app.button('Show all 5').click();
  await expect(causes).toHaveCount(5);
});

test('search takes what people paste, within the filter and then beyond it', async ({ app, sends }) => {
  await sends.addSends('jo', 1, { recipient: 'jo@example.com' });
  await sends.addSends('sale', 1, { subject: 'Скидка 50%' });
  const [id] = await sends.addSends('gone', 1, { status: 'bounced' });
  await sends.open();

  await sends.chip('Bounced').click();
  await sends.search.fill(' Jo <JO@Example.com> ');
  await expect(sends.chip('Bounced')).toHaveText('Bounced');
  await app.button('Search all sends').click();
  await expect(sends.rows).toHaveText([/^jo@example\.com/]);

  for (const [text, row] of [
    ['%', /^sale-0/],
    [`Message-ID: <${id}@${sends.account.domain}>`, /^gone-0/],
    ['СКИДКА', /^sale-0/],
  ]) {
    await sends.search.fill(text);
    await expect(sends.rows).toHaveText([row]);
  }

  await app.button('Clear search').click();
  await expect(sends.chip('All 3')).toBeChecked();
  await expect(sends.rows).toHaveCount(3);
});

test('a search that takes too long says how to narrow it', async ({ page, sends }) => {
  await sends.open();
  const json = {
    statusCode: 400,
    name: 'validation_error',
    message: 'Too slow.',
    fields: { q: 'Too slow.' },
  };
  await page.route(/q=/, (route) => route.fulfill({ status: 400, json }));
  await sends.search.fill('zq');
  await expect(page.getByText('This search took too long')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('offline, each status seen before shows its first page, and no other claims to be empty', async ({
  app,
  sends,
}) => {
  await sends.addSends('paid', 60);
  await sends.addSends('gone', 1, { status: 'bounced', minutesAgo: 30 });
  await sends.open();
  await sends.passMinutes(10);
  await sends.chip('Bounced').click();
  await expect(sends.rows).toHaveCount(1);

  await app.goOffline();
  await app.restart();
  await app.openTab('Sends');
  await expect(sends.list.getByText('You’re offline')).toBeVisible();
  expect(await sends.scrollTo(sends.row('paid-49@example.org'))).toHaveLength(50);
  await expect(sends.list.getByText('Older sends need a connection.')).toBeVisible();

  await sends.chip('Bounced 1').click();
  await expect(sends.list.getByText(/Last updated 12:4\d/)).toBeVisible();
  await expect(sends.rows).toHaveText([/^gone-0/]);

  await sends.chip('Delivered 60').click();
  await expect(sends.list.getByText('Not saved on this phone')).toBeVisible();
  await expect(sends.list.getByText(EMPTY_TEXT)).toBeHidden();
  await app.goOnline();
  await expect(sends.rows.first()).toContainText('paid-0');
});
