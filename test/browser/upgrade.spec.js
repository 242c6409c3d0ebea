import { ok } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';
import { expect, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const planOf = async (account) => (await ok(account.api.get('/account'))).plan;

async function openUpgrade({ app, page }, login) {
  await app.signIn(login);
  await app.openTab('Account');
  await button(page, /^Upgrade$/).click();
}

async function buyStarter(page, outcome) {
  await page.evaluate((value) => (globalThis.postlarkDev.services.purchases.outcome = value), outcome);
  await button(page, 'Buy Starter').click();
}

async function expectNoSale(page, reason, whomToAsk) {
  await expect(button(page, reason)).toContainText(whomToAsk);
  await expect(page.getByText('100,000 emails a month')).toBeVisible();
  await expect(button(page, /^Buy /)).toHaveCount(0);
}

test('11. Free account → buy the paid plan in Upgrade → Account shows the paid plan, and Add domain opens the form', async ({
  app,
  page,
  world,
}) => {
  await app.signIn(await world.createAccount());
  await app.openTab('Domains');
  await expect(button(page, 'See plans')).toBeVisible();
  await button(page, 'Add domain').click();
  await expect(page.getByText(/renews monthly.*Cancel at any time/)).toBeVisible();
  await page.getByRole('radio', { name: 'Growth $49.99 a month' }).click();
  await button(page, 'Buy Growth').click();
  await expect(heading(page, 'Domains')).toBeVisible();

  await app.openTab('Account');
  await expect(heading(page, 'Growth')).toBeVisible();
  await expect(page.getByText(/^Renewal date\d+ \w+ \d{4}$/)).toBeVisible();
  await app.openTab('Domains');
  await button(page, 'Add domain').click();
  await expect(page.getByLabel('Domain name')).toBeVisible();
});

test('a failed or pending purchase changes nothing, and an approved one is restored', async ({
  app,
  page,
  world,
}) => {
  const account = await world.createAccount();
  await openUpgrade({ app, page }, account);
  for (const outcome of ['failed', 'pending']) {
    await buyStarter(page, outcome);
    await expect(page.getByRole('alert')).toContainText(`Purchase ${outcome}`);
  }
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('Nothing to restore');
  expect(await planOf(account)).toBe('free');

  await page.evaluate(() => globalThis.postlarkDev.services.purchases.approvePending());
  await button(page, 'Restore purchases').click();
  await expect(heading(page, 'Starter')).toBeVisible();
});

test('a purchase whose report was lost is restored after a restart, for one account only', async ({
  app,
  page,
  world,
}) => {
  await openUpgrade({ app, page }, await world.createAccount());
  await page.route('**/purchases', (route) => route.abort(), { times: 1 });
  await buyStarter(page, 'purchased');
  await expect(page.getByRole('alert')).toContainText('Paid, but not confirmed yet');
  await expect(button(page, 'Buy Starter')).toBeDisabled();

  await app.restart();
  await app.openTab('Account');
  await expect(heading(page, 'Free')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The store has a subscription for you');
  await button(page, 'Restore purchases').click();
  await expect(heading(page, 'Starter')).toBeVisible();

  await button(page, 'Sign out').click();
  await app.signIn(await world.createAccount());
  await app.openTab('Account');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('It belongs to another Postlark account');
});

test('a member is told before paying that only the owner can buy', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await openUpgrade({ app, page }, await account.addMember());
  await expectNoSale(page, 'Only the account’s owner can buy a plan', account.email);
});

test('a build with no purchases lists the plans and says whom to ask', async ({ app, page, world }) => {
  await page.addInitScript(() => {
    globalThis.postlarkDev = { ...globalThis.postlarkDev, services: { purchases: undefined } };
  });
  await openUpgrade({ app, page }, await world.createAccount());
  await expectNoSale(page, 'Buying in the app is not available', world.environment.SUPPORT_EMAIL);
});

test('a server with no verifier is known before paying', async ({ app, appUrl, page }) => {
  const world = await startWorld({ purchaseVerifier: undefined, settings: { CORS_ORIGINS: appUrl } });
  try {
    await page.addInitScript((apiUrl) => (globalThis.postlarkDev = { apiUrl }), world.url);
    await openUpgrade({ app, page }, await world.createAccount());
    await expectNoSale(page, 'Buying in the app is not available', world.environment.SUPPORT_EMAIL);
  } finally {
    await world.close();
  }
});

test('a renewal reaches the server at launch, with no tap', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await openUpgrade({ app, page }, account);
  await buyStarter(page, 'purchased');
  await expect(heading(page, 'Starter')).toBeVisible();
  const paidUntil = async () => Date.parse((await ok(account.api.get('/account'))).renewsAt);
  const firstEnd = await paidUntil();

  await page.evaluate(() => globalThis.postlarkDev.services.purchases.renew());
  await app.restart();
  await expect.poll(paidUntil).toBeGreaterThan(firstEnd);
});
