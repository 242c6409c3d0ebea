import { spawnSync } from 'node:child_process';
import { HOUR_MS } from '@postlark/contract';
import { expect, runCommand, test } from './keys-driver.js';

const SHELLS = ['sh', ...['bash', 'zsh'].filter((shell) => !spawnSync(shell, ['-c', ':']).error)];

test('the command works as copied, and the user is told that it replaced the key', async ({
  app,
  keys,
  page,
  world,
}) => {
  const email = "o'ops@example.com";
  await keys.open({ email });
  const secret = await keys.reveal();
  const warning = page.getByText('The clipboard no longer holds the key');

  await app.button('Copy command').click();
  await expect(page.getByText('Copied')).toBeVisible();
  await expect(warning).toBeHidden();
  const command = await app.clipboard();
  expect(command).not.toContain(secret);
  for (const shell of SHELLS) expect(await runCommand(shell, command, secret), shell).toHaveProperty('id');
  const testMails = async () =>
    (await world.mailTo(email)).filter(({ subject }) => subject === 'Hello from Postlark');
  await expect.poll(testMails).toHaveLength(SHELLS.length);

  await app.button('Copy key').click();
  await expect.poll(app.clipboard).toBe(secret);
  await app.button('Copy command').click();
  await expect(warning).toBeVisible();
  await app.button('Copy key').click();
  await expect(warning).toBeHidden();
});

test('a failed copy says so, and the whole secret can be selected on a small phone', async ({
  app,
  keys,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await keys.open();
  const secret = await keys.reveal();
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Not allowed'));
    document.execCommand = () => {
      throw new Error('Not allowed');
    };
  });
  await app.button('Copy key').click();
  await expect(page.getByText('Could not copy')).toBeVisible();
  await expect(page.getByText('Copied')).toHaveCount(0);

  await expect(keys.secret).toBeInViewport({ ratio: 1 });
  expect(await keys.secret.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await keys.secret.dblclick();
  expect(await page.evaluate(() => getSelection().toString())).toBe(secret);
});

test('the secret is drawn only under the screen guard and in front, and Back asks first', async ({
  app,
  keys,
  page,
}) => {
  await keys.open();
  const guard = await page.evaluateHandle(() => {
    const { screenGuard } = globalThis.postlarkDev.services;
    const { raise } = screenGuard;
    screenGuard.raise = () => new Promise((resolve) => (screenGuard.letRise = resolve)).then(raise);
    return screenGuard;
  });
  await keys.submitForm();
  await expect(page.getByText(/^sk_live_•+$/)).toBeVisible();
  await expect(keys.secret).toHaveCount(0);
  await guard.evaluate(({ letRise }) => letRise());
  const secret = await keys.secret.textContent();

  await app.toBackground();
  await expect(keys.secret).toHaveCount(0);
  await app.toForeground();
  await expect(keys.secret).toHaveText(secret);

  await app.systemBack();
  await app.button('Not yet').click();
  await expect(keys.secret).toHaveText(secret);
  expect(await guard.evaluate(({ isRaised }) => isRaised)).toBe(true);
  await app.systemBack();
  await app.button('Yes, I have stored it').click();
  await expect(keys.row('ci-deploy')).toBeVisible();
  await expect.poll(() => guard.evaluate(({ isRaised }) => isRaised)).toBe(false);

  await app.systemBack();
  await expect(app.heading('Overview')).toBeVisible();
  await expect(keys.secret).toHaveCount(0);
});

test('nothing is requested during the reveal, not even a probe that was due', async ({
  app,
  keys,
  page,
  world,
}) => {
  await page.clock.install();
  await keys.open();
  for (const tab of ['Sends', 'Domains', 'Account', 'Keys']) await app.openTab(tab);
  await keys.loseRequest('POST', '/keys');
  const probe = page.waitForResponse(`${world.url}/health`);
  await keys.submitForm();
  await probe;
  await app.button('Try again').click();
  await expect(keys.secret).toBeVisible();

  const requests = [];
  page.on('request', (request) => request.url().startsWith(world.url) && requests.push(request.url()));
  await page.clock.fastForward(HOUR_MS);
  await app.toBackground();
  await app.toForeground();
  await app.goOffline();
  await app.goOnline();
  await page.clock.fastForward(HOUR_MS);
  await keys.tick.click();
  expect(requests).toEqual([]);

  await app.button('Done').click();
  await expect.poll(() => requests).toContain(`${world.url}/keys`);
});

test('a late 401 clears the session at once, and Sign-in follows Done', async ({
  app,
  keys,
  page,
  world,
}) => {
  const account = await keys.open({ plan: 'paid_tier_1' });
  let slowCall;
  await keys.onNext('POST', '/domains/*/check', (route) => (slowCall = route));
  await app.openTab('Domains');
  await app.buttonWith(account.domain).click();
  await app.button('Check now').click();
  await app.button('Back').click();
  await app.openTab('Keys');
  const secret = await keys.reveal();

  await world.query(`UPDATE sessions SET expires_at = 'epoch' WHERE user_id = $1`, [account.userId]);
  await slowCall.continue();
  await expect(page.getByText('Your session has ended, but this key works')).toBeVisible();
  await expect.poll(app.stored).toEqual({});
  await expect(keys.secret).toHaveText(secret);
  await expect(app.button('Copy command')).toBeVisible();

  await keys.finish();
  await expect(app.heading('Sign in')).toBeVisible();
  await app.submitSignIn(account);
  await expect(app.heading('Overview')).toBeVisible();
  await expect(keys.secret).toHaveCount(0);
});
