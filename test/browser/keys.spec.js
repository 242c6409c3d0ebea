import { MAX_ACTIVE_KEYS } from '@postlark/contract';
import { outcome } from '../support/api-caller.js';
import { expect, newKeys, test } from './keys-driver.js';

const colourOf = (locator) => locator.evaluate((element) => getComputedStyle(element).color);

test('7. Keys list → create "ci-deploy" → the secret is shown once. After Done, reopening the key shows only the prefix', async ({
  app,
  keys,
  page,
  world,
}) => {
  const account = await keys.open();
  await keys.fillForm('ci-deploy');
  await expect(page.getByRole('radio', { name: /^Sending only/ })).toBeChecked();
  await app.button('Create key').click();

  const secret = await keys.secret.textContent();
  await expect(page.getByText(/cannot be shown again.*screenshot/)).toBeVisible();
  await app.button('Copy key').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect(await app.clipboard()).toBe(secret);
  expect((await world.as(secret).post('/emails', account.mail())).body).toHaveProperty('id');

  await expect(app.button('Done')).toBeDisabled();
  await keys.finish();
  await expect(keys.row('ci-deploy')).toContainText(/Sending only.*Created \d+ \w+ \d{4}/);
  await keys.row('ci-deploy').click();
  await expect(app.heading('API key')).toBeVisible();
  await expect(page.getByText(/sk_live_/).filter({ visible: true })).toHaveText(`${secret.slice(0, 12)}…`);
  expect(await page.content()).not.toContain(secret.slice(0, 13));
});

test('8. Active key → revoke and confirm → the row is greyed out with a date, and an API call with that key returns 401', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  const name = keys.row('production').getByText('production');
  const grey = await colourOf(keys.row('production').getByText(/^Created/));
  await expect(name).not.toHaveCSS('color', grey);

  await app.button('Actions for production').click();
  await app.button('Revoke').click();
  await expect(page.getByRole('dialog')).toContainText(
    'fail immediately. Mail already accepted still goes out',
  );
  await expect(page.getByRole('dialog')).not.toContainText('last full-access key');
  await app.button('Revoke key').click();

  await expect(keys.row('production')).toContainText(/Revoked \d+ \w+ \d{4}/);
  await expect(name).toHaveCSS('color', grey);
  await expect(app.button('Actions for production')).toHaveCount(0);
  expect(await outcome(account.send())).toBe('401 invalid_api_key');
});

test('10. Airplane mode after one load → open Keys → cached list, offline banner, "New key" disabled', async ({
  app,
  keys,
  page,
}) => {
  await keys.open();
  await app.goOffline();
  await app.restart();
  await app.openTab('Keys');

  await expect(keys.row('production')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'You’re offline' })).toBeVisible();
  await expect(app.button(/^Last updated .*\d\d:\d\d/)).toBeVisible();
  await expect(app.button('New key')).toBeDisabled();
  await keys.row('production').click();
  await expect(app.button('Revoke')).toBeDisabled();
});

test('a swipe offers Revoke, which warns of the last full-access key and survives a lost answer', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  await account.createKey({ name: 'dashboard', permission: 'full' });
  await app.refresh();
  const { x, y, width, height } = await keys.row('dashboard').boundingBox();
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.4, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await app.button('Revoke').click();
  await expect(page.getByRole('dialog')).toContainText('This is your last full-access key');

  await keys.loseAnswer('DELETE', '/keys/*');
  await app.button('Revoke key').click();
  await expect(page.getByRole('dialog')).toContainText('No connection');
  await app.button('Revoke key').click();
  await expect(keys.row('dashboard')).toContainText('Revoked');
});

test('the name is checked as it is typed, and the server’s refusals are explained', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  await keys.fillForm('𠮷'.repeat(51));
  await expect(page.getByText('51 / 50')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('Use 50 characters or fewer.');
  await keys.nameField.fill('  PRODUCTION ');
  await expect(page.getByText('10 / 50')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveText('An active key already has this name.');
  await keys.nameField.fill('   ');
  await app.button('Create key').click();
  await expect(page.getByRole('alert')).toHaveText('Give the key a name.');
  expect(keys.posts).toEqual([]);

  await account.createKey({ name: 'staging' });
  await keys.nameField.fill('Staging');
  await app.button('Create key').click();
  await expect(page.getByRole('alert')).toHaveText('An active key already has this name.');

  for (let active = 2; active < MAX_ACTIVE_KEYS; active += 1) await account.createKey();
  await keys.nameField.fill('one too many');
  await app.button('Create key').click();
  await expect(page.getByRole('alert')).toContainText('100 active keys. Revoke one first.');

  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.heading('Keys')).toBeVisible();
  await expect(page.getByText('is unfinished')).toHaveCount(0);
});

test('a cancelled unlock and a spell offline make no key, and a double tap makes one', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  const setLockOpens = (opens) =>
    page.evaluate((value) => Object.assign(globalThis.postlarkDev.services.deviceLock, value).opens, {
      opens,
    });
  await setLockOpens(false);
  await keys.submitForm();
  await expect(page.getByRole('alert')).toContainText('Unlock your phone');
  await setLockOpens(true);

  await app.goOffline();
  await expect(app.button('Create key')).toBeDisabled();
  await keys.nameField.press('Enter');
  await app.goOnline();
  await expect(app.button('Create key')).toBeEnabled();
  await expect(keys.nameField).toHaveValue('ci-deploy');
  await page.getByRole('radio', { name: /^Full access/ }).click();
  expect(keys.posts).toEqual([]);

  // Both in one task, so that the second comes before the button can be drawn as busy.
  await app.button('Create key').evaluate((button) => [button.click(), button.click()]);
  await keys.finish();
  expect(keys.posts).toHaveLength(1);
  expect(await newKeys(account)).toMatchObject([{ name: 'ci-deploy', permission: 'full' }]);
});
