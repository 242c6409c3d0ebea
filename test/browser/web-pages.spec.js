import { randomUUID } from 'node:crypto';
import axe from 'axe-core';
import { outcome } from '../support/api-caller.js';
import { mailedLink } from '../support/web-pages.js';
import { expect, test } from './fixtures.js';

async function submit(page, fields) {
  for (const [label, text] of Object.entries(fields)) await page.getByLabel(label).fill(text);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

/** The page says `words`, is set in Manrope, fits its window and passes axe. */
async function expectPage(page, words) {
  await expect(page.getByRole('main')).toContainText(words);
  await page.waitForLoadState();
  await page.evaluate(axe.source);
  const seen = await page.evaluate(async () => ({
    fonts: [...(await document.fonts.ready)].map(({ family, status }) => `${family} ${status}`),
    hasLogo: document.images[0].naturalWidth > 0,
    overflow: document.documentElement.scrollWidth - document.documentElement.clientWidth,
    violations: (await window.axe.run()).violations.map(({ id }) => id),
  }));
  expect(seen).toEqual({ fonts: ['Manrope loaded'], hasLogo: true, overflow: 0, violations: [] });
}

const signIn = (world, email, password) => outcome(world.as().post('/session', { email, password }));

test.use({ viewport: { width: 320, height: 568 } });

test('a stranger signs up, and deletes the account again', async ({ page, world }) => {
  const email = `${randomUUID().replaceAll('-', '')}@engineering.example.com`;
  await page.goto(`${world.url}/signup`);
  await expectPage(page, 'Create your account');
  await submit(page, { Email: 'ops.example.com' });
  await expectPage(page, 'Enter an email address such as');
  await expect(page.getByLabel('Email')).toHaveValue('ops.example.com');
  await submit(page, { Email: email });
  await expectPage(page, 'Check your email');

  const link = await mailedLink(world, email);
  await page.goto(link);
  await expectPage(page, email);
  await submit(page, { Password: 'a long phrase' });
  await expectPage(page, 'Your account is ready');
  expect(await signIn(world, email, 'a long phrase')).toBe('200');
  await page.goto(link);
  await expectPage(page, 'This link no longer works');
  await page.getByRole('link', { name: 'Get a new link' }).click();
  await expect(page).toHaveURL(`${world.url}/signup`);

  await page.goto(`${world.url}/delete-account`);
  await submit(page, { Email: email, Password: 'a long phrase' });
  await expectPage(page, 'Account deleted');
  expect(await signIn(world, email, 'a long phrase')).toBe('401 invalid_credentials');
});

test.describe('in French, in the dark', () => {
  test.use({ locale: 'fr-FR', colorScheme: 'dark' });

  test('an owner who has forgotten the password resets it', async ({ page, world }) => {
    const { email } = await world.createAccount();
    await page.goto(`${world.url}/delete-account`);
    await submit(page, { 'E-mail': email, 'Mot de passe': 'oublié' });
    await expectPage(page, 'E-mail ou mot de passe incorrect.');
    await page.getByRole('link', { name: 'Mot de passe oublié' }).click();
    await expectPage(page, 'Réinitialisez votre mot de passe');
    await submit(page, { 'E-mail': email });

    await page.goto(await mailedLink(world, email));
    await submit(page, { 'Mot de passe': 'court' });
    await expectPage(page, 'Utilisez un mot de passe de 8 caractères au moins.');
    await submit(page, { 'Mot de passe': 'une phrase très sûre' });
    await expectPage(page, 'Mot de passe modifié');
    expect(await signIn(world, email, 'une phrase très sûre')).toBe('200');
  });
});
