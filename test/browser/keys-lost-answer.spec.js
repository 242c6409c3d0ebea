import { expect, newKeys, test } from './keys-driver.js';

/** The account must have one new key, and it must be the one on the screen. */
async function expectOnlyRevealed(keys, account, name) {
  const secret = await keys.secret.textContent();
  expect(await newKeys(account)).toMatchObject([{ name, prefix: secret.slice(0, 12) }]);
}

test('after a lost answer, "Replace it" leaves one key, though its own answers are lost too', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  await keys.loseAnswer('POST', '/keys');
  await keys.submitForm();
  await expect(page.getByRole('alert')).toContainText('“ci-deploy” may have been created');
  await app.button('Try again').click();
  await expect(page.getByRole('alert')).toContainText('The key was made, but its secret never arrived');

  await keys.loseAnswer('DELETE', '/keys/*');
  await app.button('Replace it').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await keys.loseAnswer('POST', '/keys');
  await app.button('Replace it').click();
  await app.button('Try again').click();
  await app.button('Replace it').click();

  await expectOnlyRevealed(keys, account, 'ci-deploy');
  const [first, second, third] = new Set(keys.posts);
  expect(keys.posts).toEqual([first, first, second, second, third]);
});

test('an edited form takes a new Idempotency-Key, and the earlier try is not left behind', async ({
  app,
  keys,
  page,
}) => {
  const account = await keys.open();
  await keys.loseRequest('POST', '/keys');
  await keys.submitForm('never-arrived');
  await expect(page.getByRole('alert')).toContainText('“never-arrived” may have been created');

  await keys.loseAnswer('POST', '/keys');
  await keys.nameField.fill('never-answered');
  await app.button('Try again').click();
  await expect(page.getByText('“never-answered” may have been created')).toBeVisible();
  expect(new Set(keys.posts).size).toBe(2);

  await keys.nameField.fill('ci-deploy');
  await app.button('Try again').click();
  await expect(page.getByText('Replacing it revokes “never-answered”')).toBeVisible();
  await app.button('Replace it').click();
  await expectOnlyRevealed(keys, account, 'ci-deploy');
});

test('Back waits for a request, and a time-out is remembered past a restart', async ({ app, keys, page }) => {
  await page.clock.install();
  const account = await keys.open();
  await keys.onNext('POST', '/keys', (route) => route.fetch());
  await keys.submitForm();
  await expect.poll(() => newKeys(account)).toHaveLength(1);
  await app.button('Back').click();
  await expect(page.getByRole('alert')).toContainText('waiting for the server');

  await page.clock.fastForward(15_000);
  await expect(app.button('Try again')).toBeVisible();
  await app.button('Back').click();
  await app.button('Leave for now').click();
  await app.restart();
  await app.openTab('Keys');
  await expect(keys.row('ci-deploy')).toContainText('Secret never arrived');

  await app.buttonWith('“ci-deploy” is unfinished').click();
  await app.button('Cancel this key').click();
  await expect(keys.row('ci-deploy')).toContainText('Revoked');
  await expect(page.getByText('is unfinished')).toHaveCount(0);
  expect(await newKeys(account)).toEqual([]);
});

test('an app that is closed during the request takes it up again', async ({ app, keys }) => {
  const account = await keys.open();
  await keys.onNext('POST', '/keys', (route) => route.fetch());
  await keys.submitForm();
  await expect.poll(() => newKeys(account)).toHaveLength(1);
  await app.restart();

  await app.openTab('Keys');
  await app.button('New key').click();
  await expect(keys.nameField).toHaveValue('ci-deploy');
  expect(keys.posts).toHaveLength(1);
  await app.button('Try again').click();
  await app.button('Replace it').click();
  await expectOnlyRevealed(keys, account, 'ci-deploy');
});
