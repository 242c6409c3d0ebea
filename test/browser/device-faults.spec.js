import { DAY_MS } from '@postlark/contract';
import { expect, test } from './fixtures.js';

let account;
test.beforeEach(async ({ world }) => {
  account = await world.createAccount({ plan: 'paid_tier_1' });
});

async function findDomain(app) {
  await app.openTab('Domains');
  const row = app.buttonWith(account.domain);
  await expect(row).toBeVisible();
  return row;
}

test('a corrupt cache is passed over, and filled again', async ({ app, page }) => {
  await app.signIn(account);
  await findDomain(app);
  await app.goOffline();
  await page.evaluate(() => {
    const spoil = [
      (text) => text.slice(0, 40),
      (text) => JSON.stringify({ ...JSON.parse(text), payload: { items: [{}] } }),
    ];
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('cache/'))
      .forEach(([key, text], index) => localStorage.setItem(key, spoil[index % spoil.length](text)));
  });

  await app.restart();
  await expect(page.getByText('Not saved on this phone').first()).toBeVisible();
  await app.goOnline();
  await findDomain(app);
});

test('a full store costs only the offline copy', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await app.signIn(account);
  await findDomain(app);
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(Object.keys(await app.stored())).toEqual(['filler']);
});

test('a captive portal’s page, sent as a success, is not taken for one', async ({ app, page, world }) => {
  await app.signIn(account);
  await (await findDomain(app)).click();
  await page.route(`${world.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi</h1>' }),
  );
  await app.button('Remove domain').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(account.domain);
  await dialog.getByRole('button', { name: 'Remove domain' }).click();
  await expect(dialog.getByRole('alert')).toContainText('This network may need you to sign in');

  await app.restart();
  await findDomain(app);
});

for (const days of [-400, 400]) {
  test(`ages and the countdown are right on a device whose clock is ${days} days out`, async ({
    app,
    page,
  }) => {
    await page.clock.setSystemTime(Date.now() + days * DAY_MS);
    await app.signIn(account);
    await (await findDomain(app)).click();
    await app.button('Check now').click();
    await expect(app.button(/^Check again in [45]\d s$/)).toBeVisible();
    await expect(page.getByText('Checked just now')).toBeVisible();
  });
}
