import { addMs, DAY_MS, MINUTE_MS } from '@postlark/contract';
import { expect, test } from './fixtures.js';

const NOW = '2027-01-20T14:32:00Z';
const AMBER = '#D98600';
const PAID = { plan: 'paid_tier_1' };

test.beforeEach(({ world }) => world.clock.set(NOW));

test("1. Signed out, valid credentials → sign in → Overview shows the account's counts", async ({
  app,
  world,
}) => {
  const account = await world.createAccount(PAID);
  await account.addHistory(4, { createdAt: addMs(NOW, -3 * DAY_MS) });
  await account.send({ to: ['billing@example.org', 'team@example.org'] });
  await app.signIn(account);
  await expect(app.button('Sent today 2')).toBeVisible();
  await expect(app.button('Sent this month 6')).toBeVisible();
});

test('2. Free account with testTotalUsed 10 → open Overview → shows 10/10 and the upgrade message', async ({
  app,
  page,
  world,
}) => {
  const account = await world.createAccount();
  for (const moment of [addMs(NOW, -DAY_MS), NOW]) {
    world.clock.set(moment);
    await Promise.all(Array.from({ length: 5 }, () => account.send()));
  }
  await app.signIn(account);
  await expect(page.getByText('10/10 tests used')).toBeVisible();
  await expect(page.getByText('5/5 tests used today')).toBeVisible();
  await expect(page.getByText('Test allowance used — upgrade to keep sending')).toBeVisible();

  await app.button('Upgrade').click();
  await expect(app.heading('Upgrade')).toBeVisible();
});

test('3. Paid account, sentMonth 8,500, quota 10,000 → open Overview → bar reads 85 % and is amber', async ({
  app,
  page,
  world,
}) => {
  const account = await world.createAccount(PAID);
  await account.addHistory(8500);
  await app.signIn(account);
  await expect(page.getByText('8,500 / 10,000')).toBeVisible();
  await expect(page.getByText('1,500 left')).toBeVisible();
  await expect(page.getByText('85%')).toBeVisible();
  const bar = page.getByRole('meter', { name: 'Monthly quota' });
  await expect(bar.locator('rect[width="85%"]')).toHaveAttribute('fill', AMBER);
});

test('4. Month stats total 200, bounced 12 → open Overview → bounce rate 6.0 % and the warning banner is shown', async ({
  app,
  world,
}) => {
  const account = await world.createAccount(PAID);
  await account.addHistory(188);
  await account.addHistory(12, { status: 'bounced', createdAt: addMs(NOW, -DAY_MS) });
  await app.signIn(account);
  await expect(app.button('Bounced 12 6.0%')).toBeVisible();
  await expect(
    app.button('Bounce rate is 6.0% this month 12 of 200 bounced. Keep it under 4%.'),
  ).toBeVisible();
});

test('a new free account is told how to start, and whom it can send to', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await app.signIn(account);
  await expect(page.getByText('Send your first email')).toBeVisible();
  await expect(page.getByText(/^curl /)).toContainText(account.email);
  await expect(page.getByText(`${account.email}The only address that you can send to`)).toBeVisible();
  await expect(app.button('Bounced 0 —')).toBeVisible();

  await app.button(/^Send to other recipients/).click();
  await expect(app.heading('Upgrade')).toBeVisible();
});

test('mail that waits, and requests that are refused, each get a notice', async ({ app, page, world }) => {
  const account = await world.createAccount(PAID);
  await account.addHistory(3, {
    status: 'queued',
    reply: '452 4.2.2 Mailbox full',
    createdAt: addMs(NOW, -20 * MINUTE_MS),
  });
  await account.api.delete(`/keys/${account.key.id}`);
  await Promise.all(Array.from({ length: 37 }, () => account.send()));
  world.clock.advance(2 * MINUTE_MS);
  await app.signIn(account);
  await expect(app.button('3 sends are waiting Oldest queued 22 min ago. Mailbox full.')).toBeVisible();

  await page.getByText('37 refused, the last 2 min ago: the key is revoked').click();
  await expect(page.getByRole('tab', { name: 'Keys', selected: true })).toBeVisible();
});

test('one failed request leaves the rest on the screen', async ({ app, page, world }) => {
  const account = await world.createAccount(PAID);
  await account.addHistory(3);
  await app.failCalls(`${world.url}/usage`);
  await app.signIn(account);
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await expect(app.button('Delivered 3 100.0%')).toBeVisible();

  await page.unrouteAll();
  await app.button('Try again').click();
  await expect(app.button('Sent today 3')).toBeVisible();
});

test('eight-digit counts stay whole at 320 pt', async ({ app, page, world }) => {
  const account = await world.createAccount({ ...PAID, quota: 90_000_000 });
  await account.addHistory(1);
  await world.query('UPDATE status_counts SET delivered = 4e7, complained = 4e7 WHERE account_id = $1', [
    account.id,
  ]);
  await page.setViewportSize({ width: 320, height: 640 });
  await app.signIn(account);

  const figures = page.getByText(/^[48]0,000,000( sent| \/ 90,000,000)?$/);
  await expect(figures).toHaveCount(6);
  const cutOrWrapped = await figures.evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { height, right } = element.getBoundingClientRect();
        return height > 1.5 * parseFloat(getComputedStyle(element).lineHeight) || right > innerWidth - 16;
      })
      .map((element) => element.textContent),
  );
  expect(cutOrWrapped).toEqual([]);
});
