import { expect, test } from './fixtures.js';

const reportsOf = (page) => page.evaluate(() => globalThis.postlarkDev.services.crashReporter.reports);

const raiseUncaught = (page, message) =>
  page.evaluate((text) => dispatchEvent(new ErrorEvent('error', { error: new Error(text) })), message);

test('uncaught errors are reported without passwords, keys, tokens or addresses', async ({
  app,
  page,
  world,
}) => {
  const { email, password, token, key } = await world.createAccount();
  await app.open();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await raiseUncaught(page, `Cannot read ${password}`);
  await raiseUncaught(page, `Refused ${key.secret} for ${email} with ${token}`);

  const reports = await reportsOf(page);
  expect(reports.map(({ message }) => message)).toEqual([
    '[removed]',
    'Refused [removed] for [removed] with [removed]',
  ]);
  for (const text of [email, password, token, key.secret])
    expect(JSON.stringify(reports)).not.toContain(text);
});

test('a screen that crashes is reported, and leads back to the app', async ({ app, page, world }) => {
  await app.signIn(await world.createAccount());
  await app.crashScreen('ops@example.com');
  await expect(app.heading('Something went wrong')).toBeVisible();
  const reports = await reportsOf(page);
  expect(reports).toEqual([expect.objectContaining({ message: expect.stringContaining('[removed]') })]);
  expect(JSON.stringify(reports)).not.toContain('example.com');

  await app.button('Back to Postlark').click();
  await expect(app.heading('Overview')).toBeVisible();
  await app.openTab('Domains');
  await expect(page.getByText('Send from your own domain', { exact: true })).toBeVisible();
});
