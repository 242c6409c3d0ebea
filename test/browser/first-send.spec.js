import { Resend } from 'resend';
import { ok } from '../support/api-caller.js';
import { expect, runCommand, test } from './keys-driver.js';

test('sign in, create a key, send with curl and the resend client, and see both sends', async ({
  app,
  keys,
  page,
  world,
}) => {
  // Far from midnight, so that both sends fall on one day.
  world.clock.set('2027-01-20T12:00:00Z');
  const account = await keys.open({ plan: 'paid_tier_1' });
  const secret = await keys.reveal('first key');
  await app.button('Copy command').click();
  await expect(page.getByText('Copied')).toBeVisible();
  const command = await app.clipboard();
  await keys.finish();

  expect(await runCommand('sh', command, secret)).toHaveProperty('id');
  const resend = new Resend(secret, { baseUrl: world.url });
  const { error } = await resend.emails.send(account.mail({ to: 'bounce@example.org' }));
  expect(error).toBeNull();
  await expect.poll(() => ok(account.api.get('/sends/counts'))).toMatchObject({ all: 2, queued: 0 });

  await app.openTab('Overview');
  for (const count of ['Sent today 2', 'Sent this month 2', 'Delivered 1 50.0%', 'Bounced 1 50.0%']) {
    await expect(app.button(count)).toBeVisible();
  }

  await app.openTab('Sends');
  await expect(app.buttonWith(account.email)).toContainText('Hello from Postlark');
  await expect(app.buttonWith(account.email)).toContainText('Delivered');
  await expect(app.buttonWith('bounce@example.org')).toContainText('Bounced');
});
