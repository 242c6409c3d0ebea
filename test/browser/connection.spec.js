import { expect, test } from './fixtures.js';

test.beforeEach(async ({ app, page, world }) => {
  await page.clock.install();
  await app.signIn(await world.createAccount());
  await expect(page.getByText(/Last updated/)).toBeVisible();
});

test('offline, saved data outlives a restart and the rest loads on reconnecting', async ({ app, page }) => {
  await app.goOffline();
  await app.restart();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText(/Last updated .*\d\d:\d\d/)).toBeVisible();

  await app.openTab('Keys');
  await expect(page.getByText('Not saved on this phone').last()).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('production', { exact: true })).toBeVisible();
});

test('a network that leads nowhere is offline until the server answers again', async ({
  app,
  page,
  world,
}) => {
  await page.route(`${world.url}/**`, (route) => route.abort());
  await app.refresh();
  await expect(page.getByText('You’re offline')).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(16_000);
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a captive portal signs nobody out and spoils no saved data', async ({ app, page, world }) => {
  await page.route(`${world.url}/**`, (route) =>
    route.fulfill({ status: 401, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await app.refresh();
  await expect(page.getByRole('alert')).toContainText('The answer could not be read');
  await app.restart();
  await expect(page.getByText(/Last updated/)).toBeVisible();
});
