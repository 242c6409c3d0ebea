import { HOUR_MS } from '@postlark/contract';
import { expect, test } from './fixtures.js';

const NOW = '2027-01-20T23:30:00Z';

let account;

test.beforeEach(async ({ app, page, world }) => {
  world.clock.set(NOW);
  await page.clock.install({ time: NOW });
  account = await world.createAccount({ plan: 'paid_tier_1', quota: 30 });
  for (const [moment, count] of [
    ['2026-12-20T22:59:00Z', 20],
    ['2027-01-19T09:00:00Z', 4],
    ['2027-01-20T00:00:00Z', 6],
    ['2027-01-20T23:10:00Z', 12],
  ]) {
    await account.addHistory(count, { createdAt: new Date(moment) });
  }
  await app.signIn(account);
  await expect(app.button(/^Sent today 18/)).toBeVisible();
  await expect(app.button(/^Delivered 22/)).toBeVisible();
});

for (const [timezoneId, dayStart, reset] of [
  ['America/Los_Angeles', '16:00', '31 Jan, 16:00'],
  ['Asia/Kathmandu', '05:45', '1 Feb, 05:45'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the figures are UTC’s, and only the day’s start and the reset are local', async ({ app, page }) => {
      await expect(app.button('Sent today 18 +50% on this time yesterday')).toBeVisible();
      await expect(app.button('Sent this month 22 −50% on this point last month')).toBeVisible();
      await expect(page.getByText('At this pace the quota runs out on 26 Jan')).toBeVisible();
      await page.getByRole('slider').press('End');
      await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^20 Jan UTC, 18 sent/);
      await expect(page.getByText(`UTC day, since ${dayStart} your time`)).toBeVisible();
      await expect(page.getByText(`Resets ${reset} your time`)).toBeVisible();
    });
  });
}

test('the counts refresh on request, on focus and on return to the foreground', async ({ app }) => {
  await account.send();
  await app.refresh();
  await expect(app.button(/^Sent today 19/)).toBeVisible();

  await app.openTab('Keys');
  await account.send();
  await app.openTab('Overview');
  await expect(app.button(/^Sent today 20/)).toBeVisible();

  await app.toBackground();
  await account.send();
  await app.toForeground();
  await expect(app.button(/^Sent today 21/)).toBeVisible();
});

test('today starts again by itself at the UTC day’s end', async ({ app, page, world }) => {
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(app.button(/^Delivered 18/)).toBeVisible();
  world.clock.advance(HOUR_MS);
  await page.clock.fastForward(HOUR_MS);
  await expect(app.button('Sent today 0')).toBeVisible();
  await expect(app.button('Delivered 0 —')).toBeVisible();
});

test('a saved day that is over is named by its date, and opens that day’s sends', async ({
  app,
  page,
  world,
}) => {
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(app.button(/^Delivered 18/)).toBeVisible();
  await app.goOffline();
  world.clock.advance(HOUR_MS);
  await page.clock.fastForward(HOUR_MS);
  await app.restart();
  await expect(page.getByRole('radio', { name: '20 Jan' })).toBeVisible();

  await app.button(/^Sent on 20 Jan 18/).click();
  await app.goOnline();
  await expect(page.getByRole('radio', { name: 'All 18' })).toBeChecked();
});
