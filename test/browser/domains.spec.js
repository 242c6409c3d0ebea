import { MINUTE_MS } from '@postlark/contract';
import { ok } from '../support/api-caller.js';
import { expect, test } from './fixtures.js';

const button = (page, name) => page.getByRole('button', { name });
const back = (page) => button(page, /^Back$/).click();

let account, domain;
test.beforeEach(async ({ world }) => {
  account = await world.createAccount({ plan: 'paid_tier_1' });
  domain = await ok(account.api.post('/domains', { name: `mail-${account.id.slice(0, 8)}.example.org` }));
});

async function openFromList({ app, page }, name, login = account) {
  await app.signIn(login);
  await app.openTab('Domains');
  await button(page, name).click();
}

async function submitName(page, name) {
  await page.getByLabel('Domain name').fill(name);
  await button(page, 'Add domain').click();
}

test('6. Pending domain → tap copy on the DKIM value → the clipboard equals the value exactly and a toast appears', async ({
  app,
  page,
}) => {
  const { host, value } = domain.records.find(({ purpose }) => purpose === 'dkim');
  await openFromList({ app, page }, `${domain.name} Pending`);
  await button(page, 'Copy DKIM value').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await app.clipboard()).toBe(value);

  await button(page, 'Copy DKIM host').click();
  await expect.poll(app.clipboard).toBe(host);
});

test('9. Add domain form → enter "https://example.com/x" → validation error, and nothing is sent', async ({
  app,
  page,
}) => {
  await openFromList({ app, page }, 'Add domain');
  const sent = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.postDataJSON()));
  await submitName(page, 'https://example.com/x');
  await expect(page.getByRole('alert')).toContainText('no https:// and no path');

  await submitName(page, ` ${domain.name.toUpperCase()} `);
  await expect(page.getByRole('alert')).toHaveText('Domain already added');
  expect(sent).toEqual([{ name: domain.name }]);

  await back(page);
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Domains' })).toBeVisible();
});

test('a domain is added, published and verified', async ({ app, page, world }) => {
  const name = `new.${domain.name}`;
  await openFromList({ app, page }, 'Add domain');
  await submitName(page, name);
  await expect(page.getByText('Waiting for DNS')).toBeVisible();

  const { items } = await ok(account.api.get('/domains'));
  world.dns.publish(items.find((item) => item.name === name).records);
  await button(page, 'Check now').click();
  await expect(page.getByText('DNS is set up')).toBeVisible();
  await back(page);
  await expect(button(page, name)).toContainText('Verified');
});

test('the countdown outlives its screen, and ends after a minute', async ({ app, page }) => {
  await page.clock.install();
  await openFromList({ app, page }, domain.name);
  await button(page, 'Check now').click();
  const countdown = button(page, /^Check again in \d+ s$/);
  await expect(countdown).toBeDisabled();

  // Unanswered from here on, since an answer would set the app's clock back to the server's.
  await page.route('**', () => {});
  await back(page);
  await button(page, domain.name).click();
  await expect(countdown).toBeDisabled();
  await page.clock.fastForward(MINUTE_MS);
  await expect(button(page, 'Check now')).toBeEnabled();
});

test('a check made elsewhere starts the countdown from what the server says is left', async ({
  app,
  page,
  world,
}) => {
  world.clock.set(Date.now());
  await ok(account.api.post(`/domains/${domain.id}/check`));
  world.clock.advance(31_000);
  await openFromList({ app, page }, domain.name);
  await button(page, 'Check now').click();
  await expect(page.getByRole('alert')).toContainText('Too many requests, try again in 29 s');
  await expect(button(page, /^Check again in [12]\d s$/)).toBeDisabled();
});

test('a domain is removed only once its name is typed', async ({ app, page }) => {
  await openFromList({ app, page }, domain.name);
  await button(page, 'Remove domain').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Its queued mail will fail');
  await dialog.getByRole('textbox').fill(domain.name.slice(1));
  await expect(button(dialog, 'Remove domain')).toBeDisabled();

  await dialog.getByRole('textbox').fill(`${domain.name.toUpperCase()} `);
  await button(dialog, 'Remove domain').click();
  await expect(button(page, account.domain)).toBeVisible();
  await expect(button(page, domain.name)).toHaveCount(0);
  expect((await ok(account.api.get('/domains'))).items).toHaveLength(1);
});

test('a member is told that only the owner removes a domain', async ({ app, page }) => {
  await openFromList({ app, page }, domain.name, await account.addMember());
  await expect(page.getByText('Only the account’s owner can remove a domain.')).toBeVisible();
  await expect(button(page, 'Remove domain')).toBeDisabled();
});

test('offline, records can be copied and nothing can be changed', async ({ app, page }) => {
  await openFromList({ app, page }, domain.name);
  await app.goOffline();
  await app.restart();
  await app.openTab('Domains');
  await expect(button(page, 'Add domain')).toBeDisabled();

  await button(page, domain.name).click();
  await expect(button(page, 'Check now')).toBeDisabled();
  await expect(button(page, 'Remove domain')).toBeDisabled();
  await button(page, 'Copy SPF host').click();
  await expect.poll(app.clipboard).toBe(`send.${domain.name}`);
});
