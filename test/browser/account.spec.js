import { outcome } from '../support/api-caller.js';
import { expect, test } from './fixtures.js';

test('Account shows the plan and the version, and links to deletion', async ({ app, page, world }) => {
  await app.signIn(await world.createAccount({ plan: 'paid_tier_2', quota: null }));
  await app.openTab('Account');
  await expect(app.heading('Growth')).toBeVisible();
  await expect(page.getByText(/^Emails a month\s*Unlimited$/)).toBeVisible();
  await expect(page.getByText(/^Postlark \d+\.\d+\.\d+$/)).toBeVisible();
  await page.getByRole('link', { name: 'Delete account' }).click();
  await expect(page).toHaveURL(`${world.url}/delete-account`);
});

test('signing out offline wipes the device, and ends the token on reconnecting', async ({ app, world }) => {
  await app.signIn(await world.createAccount());
  const { accessToken } = await app.session();
  const tokenState = () => outcome(world.as(accessToken).get('/account'));
  await app.openTab('Account');
  await expect(app.heading('Free')).toBeVisible();

  await app.goOffline();
  await app.button('Sign out').click();
  await expect.poll(app.stored).toEqual({ 'dev/tokens-to-end': JSON.stringify([accessToken]) });
  await app.restart();
  await expect(app.heading('Sign in')).toBeVisible();
  expect(await tokenState()).toBe('200');

  await app.goOnline();
  await expect.poll(tokenState).toBe('401 invalid_token');
  await expect.poll(app.stored).toEqual({});
});

test('a second user sees nothing of the first', async ({ app, page, world }) => {
  const first = await world.createAccount({ plan: 'paid_tier_1' });
  await first.addHistory(1, { recipient: 'first-customer@example.org' });
  const traces = {
    Sends: 'first-customer',
    Domains: first.domain,
    Keys: first.key.prefix,
    Account: first.email,
  };
  await app.signIn(first);
  for (const [tab, trace] of Object.entries(traces)) {
    await app.openTab(tab);
    await expect(page.locator('body')).toContainText(trace);
  }
  await app.button('Sign out').click();

  // With no read answered, whatever was left behind would stay in view.
  await page.route(`${world.url}/**`, (route) => route.request().method() === 'GET' || route.continue());
  const second = await world.createAccount();
  await app.submitSignIn(second);
  for (const tab of Object.keys(traces)) await app.openTab(tab);
  await expect(page.locator('body')).toContainText(second.email);

  const onDevice = (await page.content()) + JSON.stringify(await app.stored());
  for (const trace of [...Object.values(traces), first.userId]) expect(onDevice).not.toContain(trace);
});
