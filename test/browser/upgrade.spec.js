import { ok } from '../support/api-caller.js';
import { startWorld } from '../support/world.js';
import { expect, test } from './fixtures.js';

const planOf = async (account) => (await ok(account.api.get('/account'))).plan;

async function openUpgrade(app, login) {
  await app.signIn(login);
  await app.openTab('Account');
  await app.button(/^Upgrade$/).click();
}

async function buyStarter(app, outcome) {
  await app.setPurchaseOutcome(outcome);
  await app.buttonWith('Buy Starter').click();
}

async function expectNoSale({ app, page }, reason, whomToAsk) {
  await expect(app.buttonWith(reason)).toContainText(whomToAsk);
  await expect(page.getByText('100,000 emails a month')).toBeVisible();
  await expect(app.button(/^Buy /)).toHaveCount(0);
}

test('11. Free account → buy the paid plan in Upgrade → Account shows the paid plan, and Add domain opens the form', async ({
  app,
  page,
  world,
}) => {
  await app.signIn(await world.createAccount());
  await app.openTab('Domains');
  await expect(app.button('See plans')).toBeVisible();
  await app.button('Add domain').click();
  await expect(page.getByText(/renews monthly.*Cancel at any time/)).toBeVisible();
  await page.getByRole('radio', { name: 'Growth $49.99 a month' }).click();
  await app.buttonWith('Buy Growth').click();
  await expect(app.heading('Domains')).toBeVisible();

  await app.openTab('Account');
  await expect(app.heading('Growth')).toBeVisible();
  await expect(page.getByText(/^Renewal date\d+ \w+ \d{4}$/)).toBeVisible();
  await app.openTab('Domains');
  await app.button('Add domain').click();
  await expect(page.getByLabel('Domain name')).toBeVisible();
});

test('a failed or pending purchase changes nothing, and an approved one is restored', async ({
  app,
  page,
  world,
}) => {
  const account = await world.createAccount();
  await openUpgrade(app, account);
  for (const outcome of ['failed', 'pending']) {
    await buyStarter(app, outcome);
    await expect(page.getByRole('alert')).toContainText(`Purchase ${outcome}`);
  }
  await app.buttonWith('Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('Nothing to restore');
  expect(await planOf(account)).toBe('free');

  await page.evaluate(() => globalThis.postlarkDev.services.purchases.approvePending());
  await app.buttonWith('Restore purchases').click();
  await expect(app.heading('Starter')).toBeVisible();
});

test('a purchase whose report was lost is restored after a restart, for one account only', async ({
  app,
  page,
  world,
}) => {
  await openUpgrade(app, await world.createAccount());
  await page.route('**/purchases', (route) => route.abort(), { times: 1 });
  await buyStarter(app, 'purchased');
  await expect(page.getByRole('alert')).toContainText('Paid, but not confirmed yet');
  await expect(app.buttonWith('Buy Starter')).toBeDisabled();

  await app.restart();
  await app.openTab('Account');
  await expect(app.heading('Free')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The store has a subscription for you');
  await app.buttonWith('Restore purchases').click();
  await expect(app.heading('Starter')).toBeVisible();

  await app.button('Sign out').click();
  await app.signIn(await world.createAccount());
  await app.openTab('Account');
  await app.buttonWith('Restore purchases').click();
  await expect(page.getByRole('alert')).toContainText('It belongs to another Postlark account');
});

test('a member is told before paying that only the owner can buy', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await openUpgrade(app, await account.addMember());
  await expectNoSale({ app, page }, 'Only the account’s owner can buy a plan', account.email);
});

test('a build with no purchases lists the plans and says whom to ask', async ({ app, page, world }) => {
  await page.addInitScript(() => {
    globalThis.postlarkDev = { ...globalThis.postlarkDev, services: { purchases: undefined } };
  });
  await openUpgrade(app, await world.createAccount());
  await expectNoSale({ app, page }, 'Buying in the app is not available', world.environment.SUPPORT_EMAIL);
});

test('a server with no verifier is known before paying', async ({ app, appUrl, page }) => {
  const world = await startWorld({ purchaseVerifier: undefined, settings: { CORS_ORIGINS: appUrl } });
  try {
    await page.addInitScript((apiUrl) => (globalThis.postlarkDev = { apiUrl }), world.url);
    await openUpgrade(app, await world.createAccount());
    await expectNoSale({ app, page }, 'Buying in the app is not available', world.environment.SUPPORT_EMAIL);
  } finally {
    await world.close();
  }
});

test('a renewal reaches the server at launch, with no tap', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await openUpgrade(app, account);
  await buyStarter(app, 'purchased');
  await expect(app.heading('Starter')).toBeVisible();
  const paidUntil = async () => Date.parse((await ok(account.api.get('/account'))).renewsAt);
  const firstEnd = await paidUntil();

  await page.evaluate(() => globalThis.postlarkDev.services.purchases.renew());
  await app.restart();
  await expect.poll(paidUntil).toBeGreaterThan(firstEnd);
});
