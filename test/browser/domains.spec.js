import { MINUTE_MS } from '@postlark/contract';
import { ok } from '../support/api-caller.js';
import { expect, test } from './fixtures.js';

let account, domain;
test.beforeEach(async ({ world }) => {
  account = await world.createAccount({ plan: 'paid_tier_1' });
  domain = await ok(account.api.post('/domains', { name: `mail-${account.id.slice(0, 8)}.example.org` }));
});

async function openFromList(app, name, login = account) {
  await app.signIn(login);
  await app.openTab('Domains');
  await app.buttonWith(name).click();
}

async function submitName({ app, page }, name) {
  await page.getByLabel('Domain name').fill(name);
  await app.button('Add domain').click();
}

test('6. Pending domain → tap copy on the DKIM value → the clipboard equals the value exactly and a toast appears', async ({
  app,
  page,
}) => {
  const { host, value } = domain.records.find(({ purpose }) => purpose === 'dkim');
  await openFromList(app, `${domain.name} Pending`);
  await app.button('Copy DKIM value').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await app.clipboard()).toBe(value);

  await app.button('Copy DKIM host').click();
  await expect.poll(app.clipboard).toBe(host);
});

test('9. Add domain form → enter "https://example.com/x" → validation error, and nothing is sent', async ({
  app,
  page,
}) => {
  await openFromList(app, 'Add domain');
  const sent = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.postDataJSON()));
  await submitName({ app, page }, 'https://example.com/x');
  await expect(page.getByRole('alert')).toContainText('no https:// and no path');

  await submitName({ app, page }, ` ${domain.name.toUpperCase()} `);
  await expect(page.getByRole('alert')).toHaveText('Domain already added');
  expect(sent).toEqual([{ name: domain.name }]);

  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(app.heading('Domains')).toBeVisible();
});

test('a domain is added, published and verified', async ({ app, page, world }) => {
  const name = `new.${domain.name}`;
  await openFromList(app, 'Add domain');
  await submitName({ app, page }, name);
  await expect(page.getByText('Waiting for DNS')).toBeVisible();

  const { items } = await ok(account.api.get('/domains'));
  world.dns.publish(items.find((item) => item.name === name).records);
  await app.button('Check now').click();
  await expect(page.getByText('DNS is set up')).toBeVisible();
  await app.button('Back').click();
  await expect(app.buttonWith(name)).toContainText('Verified');
});

test('the countdown outlives its screen, and ends after a minute', async ({ app, page }) => {
  await page.clock.install();
  await openFromList(app, domain.name);
  await app.button('Check now').click();
  const countdown = app.button(/^Check again in \d+ s$/);
  await expect(countdown).toBeDisabled();

  // Unanswered from here on, since an answer would set the app's clock back to the server's.
  await page.route('**', () => {});
  await app.button('Back').click();
  await app.buttonWith(domain.name).click();
  await expect(countdown).toBeDisabled();
  await page.clock.fastForward(MINUTE_MS);
  await expect(app.button('Check now')).toBeEnabled();
});

test('a check made elsewhere starts the countdown from what the server says is left', async ({
  app,
  page,
  world,
}) => {
  world.clock.set(Date.now());
  await ok(account.api.post(`/domains/${domain.id}/check`));
  world.clock.advance(31_000);
  await openFromList(app, domain.name);
  await app.button('Check now').click();
  await expect(page.getByRole('alert')).toContainText('Too many requests, try again in 29 s');
  await expect(app.button(/^Check again in [12]\d s$/)).toBeDisabled();
});

test('a domain is removed only once its name is typed', async ({ app, page }) => {
  await openFromList(app, domain.name);
  await app.button('Remove domain').click();
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', { name: 'Remove domain' });
  await expect(dialog).toContainText('Its queued mail will fail');
  await dialog.getByRole('textbox').fill(domain.name.slice(1));
  await expect(confirm).toBeDisabled();

  await dialog.getByRole('textbox').fill(`${domain.name.toUpperCase()} `);
  await confirm.click();
  await expect(app.buttonWith(account.domain)).toBeVisible();
  await expect(app.buttonWith(domain.name)).toHaveCount(0);
  expect((await ok(account.api.get('/domains'))).items).toHaveLength(1);
});

test('a member is told that only the owner removes a domain', async ({ app, page }) => {
  await openFromList(app, domain.name, await account.addMember());
  await expect(page.getByText('Only the account’s owner can remove a domain.')).toBeVisible();
  await expect(app.button('Remove domain')).toBeDisabled();
});

test('offline, records can be copied and nothing can be changed', async ({ app }) => {
  await openFromList(app, domain.name);
  await app.goOffline();
  await app.restart();
  await app.openTab('Domains');
  await expect(app.button('Add domain')).toBeDisabled();

  await app.buttonWith(domain.name).click();
  await expect(app.button('Check now')).toBeDisabled();
  await expect(app.button('Remove domain')).toBeDisabled();
  await app.button('Copy SPF host').click();
  await expect.poll(app.clipboard).toBe(`send.${domain.name}`);
});
