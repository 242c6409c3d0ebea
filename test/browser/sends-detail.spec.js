import { expect, test } from './sends-driver.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

test('a send shows its facts, its cause and its key, and copies its message ID', async ({
  app,
  page,
  sends,
}) => {
  const reply = '552 5.2.2 <b>Over</b> quota';
  const [id] = await sends.addSends('full', 1, {
    status: 'bounced',
    subject: 'Reset your password',
    reply,
    lastEventAt: new Date('2027-03-17T12:21:07Z'),
  });
  await sends.open();
  await sends.rows.click();

  for (const text of [
    'full-0@example.org',
    sends.account.sender,
    'Reset your password',
    'Bounced',
    /will not be tried again/,
    'Mailbox full · 5.2.2',
    reply,
    '17 Mar 2027, 12:20:00 UTC',
    '17 Mar 2027, 12:21:07 UTC',
    'production',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await app.button('Copy message ID').click();
  await expect(page.getByRole('alert')).toContainText('Copied');
  expect(await app.clipboard()).toBe(id);
});

test('what a send’s detail learns shows in the list, also with no connection', async ({
  app,
  page,
  sends,
}) => {
  const [id] = await sends.addSends('slow', 2, { status: 'queued' });
  await sends.open();
  await sends.chip('Queued').click();
  await expect(sends.rows).toHaveCount(2);
  await sends.record(id, { status: 'delivered' });

  await sends.rows.first().click();
  await expect(shown(page, /no bounce has come back/)).toBeVisible();
  await app.goOffline();
  await app.button('Back').click();
  await expect(sends.rows).toHaveText([/^slow-1.*Queued/]);
  await sends.chip('All').click();
  await expect(sends.rows).toHaveText([/^slow-0.*Delivered/, /^slow-1.*Queued/]);

  await sends.rows.last().click();
  await expect(shown(page, sends.account.sender)).toBeVisible();
  await expect(shown(page, 'Not loaded')).toBeVisible();
});
