import { TEST_ALLOWANCE } from '@postlark/contract';
import { outcome } from '../support/api-caller.js';
import { mailedLink } from '../support/web-pages.js';
import { MAIL_DOMAIN } from '../support/world.js';
import { expect, test } from './keys-driver.js';

test('a stranger signs up, makes a key, uses up the day’s tests, upgrades and sends on', async ({
  app,
  keys,
  page,
  world,
}) => {
  const email = 'newcomer@example.com';
  const password = 'a long phrase';
  // Stopped, so that midnight cannot bring a new day's allowance.
  world.clock.set(Date.now());

  await page.goto(`${world.url}/signup`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button').click();
  await expect(app.heading('Check your email')).toBeVisible();
  await page.goto(await mailedLink(world, email));
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button').click();
  await expect(app.heading('Your account is ready')).toBeVisible();

  await app.signIn({ email, password });
  await app.openTab('Keys');
  await keys.submitForm('first-key');
  await app.button('Copy key').click();
  await expect(page.getByText('Copied').first()).toBeVisible();
  const key = world.as(await app.clipboard());
  await keys.finish();

  const send = (subject) =>
    outcome(key.post('/emails', { from: `test@${MAIL_DOMAIN}`, to: email, subject, text: 'It works.' }));
  for (let sent = 0; sent < TEST_ALLOWANCE.perDay; sent += 1) expect(await send('A test')).toBe('200');
  expect(await send('The sixth')).toBe('429 daily_quota_exceeded');

  await app.openTab('Account');
  await expect(page.getByText(/^Used today \(UTC\)\s*5 of 5$/)).toBeVisible();
  await app.button('Upgrade').click();
  await app.button(/^Buy Starter/).click();
  await expect(app.heading('Starter')).toBeVisible();

  expect(await send('The sixth')).toBe('200');
  await expect
    .poll(() => world.mailTo(email))
    .toContainEqual(expect.objectContaining({ subject: 'The sixth' }));
});
