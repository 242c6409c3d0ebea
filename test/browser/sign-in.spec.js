import { DAY_MS } from '@postlark/contract';
import { expect, test } from './fixtures.js';

test('wrong credentials are explained, and the form keeps its text', async ({ app, page, world }) => {
  const { email, password } = await world.createAccount();
  await app.open();
  await app.submitSignIn({ email, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText('Wrong email or password.');

  await app.button('Show password').click();
  await expect(page.getByLabel('Password', { exact: true })).toHaveJSProperty('type', 'text');
  await expect(page.getByLabel('Password', { exact: true })).toHaveValue('not the password');

  await app.submitSignIn({ email: ` ${email.toUpperCase()} `, password });
  await expect(app.heading('Overview')).toBeVisible();
});

test('a locked account is explained', async ({ app, page, world }) => {
  const account = await world.createAccount();
  for (let tries = 0; tries < 10; tries += 1) {
    await world.as().post('/session', { email: account.email, password: 'not the password' });
  }
  await app.open();
  await app.submitSignIn(account);
  await expect(page.getByRole('alert')).toContainText('Account locked');
});

test('signing in offline is explained, and works once back online', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await app.open();
  await expect(app.heading('Sign in')).toBeVisible();
  await app.goOffline();
  await app.submitSignIn(account);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await app.goOnline();
  await app.submitSignIn(account);
  await expect(page.getByText(/Last updated/)).toBeVisible();
});

test('the links open the web pages', async ({ app, page, world }) => {
  for (const [name, path] of [
    ['Create account on the web', '/signup'],
    ['Forgot password?', '/reset-password'],
  ]) {
    await app.open();
    await page.getByRole('link', { name }).click();
    await expect(page).toHaveURL(world.url + path);
  }
});

test('12. Expired token → any refresh → returns to Sign-in with no crash', async ({ app, page, world }) => {
  const account = await world.createAccount();
  await app.signIn(account);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await world.query(`UPDATE sessions SET expires_at = 'epoch' WHERE user_id = $1`, [account.userId]);

  await app.refresh();
  await expect(app.heading('Sign in')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Your session has ended');
  await expect.poll(app.stored).toEqual({});
});

test('a session survives a restart, whatever the device’s clock says', async ({ app, page, world }) => {
  await app.signIn(await world.createAccount());
  await page.clock.setSystemTime(Date.now() + 400 * DAY_MS);
  await app.restart();
  await expect(app.heading('Overview')).toBeVisible();
});

test('signing out ends the token and wipes the device', async ({ app, page, world }) => {
  await app.signIn(await world.createAccount());
  const { accessToken } = await app.session();
  await app.openTab('Account');
  await app.button('Sign out').click();

  await expect(app.heading('Sign in')).toBeVisible();
  await expect.poll(async () => (await world.as(accessToken).get('/account')).status).toBe(401);
  await expect.poll(app.stored).toEqual({});
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('input errors are in French', async ({ app, page }) => {
    await app.open();
    await app.submitSignIn({ email: 'ops', password: '' });
    await expect(page.getByRole('alert')).toHaveText([/^Saisissez une adresse/, /mot de passe/]);
  });
});
