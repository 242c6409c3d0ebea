import { createRequire } from 'node:module';
import { addMs, HOUR_MS, SEND_STATUSES } from '@postlark/contract';
import { expect, test } from './fixtures.js';
import { screenFaults } from './screen-faults.js';

const require = createRequire(import.meta.url);
const NOW = '2027-01-20T14:32:00Z';

test.use({ viewport: { width: 320, height: 568 } });

/** Walks the app by its texts' keys, so in either language. */
function driveTour({ app, page }, language) {
  function t(key) {
    const [file, path] = key.split(':');
    const texts = require(`../../mobile/src/locales/${language}/${file}.json`);
    return path.split('.').reduce((branch, name) => branch[name], texts);
  }

  async function inspect(landmark) {
    await expect(landmark).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    // Until a dialog or toast has faded in, its contrast is too low.
    await expect.poll(() => screenFaults(page), { message: String(landmark) }).toEqual([]);
  }

  const press = (key) => app.button(t(key)).last().click();
  return {
    t,
    press,
    inspect,
    back: () => press('common:actions.back'),
    inspectAnnounced: (key) => inspect(page.getByRole('alert').filter({ hasText: t(key) })),
    async inspectDialog(closeWith) {
      await inspect(page.getByRole('dialog'));
      await press(closeWith);
    },
  };
}

const STOPS = {
  async Overview({ page, tour }) {
    await tour.inspect(page.getByRole('slider'));
  },

  async Sends({ app, page, tour }) {
    await page.getByRole('radio', { name: tour.t('common:statusGroup.bounced') }).click();
    await tour.inspect(app.heading(tour.t('sends:causes.bounced')));
    await app.buttonWith(tour.t('sends:period.change')).click();
    await tour.inspectDialog('common:actions.cancel');
    await page.getByTestId('send-row').first().click();
    await tour.press('sends:detail.copyId');
    await tour.inspectAnnounced('common:copy.done');
    await tour.back();
    await page.getByRole('searchbox').fill('nobody');
    await tour.inspect(app.button(tour.t('sends:empty.searchAll')));
  },

  async Domains({ app, page, tour, account }) {
    await tour.inspect(app.buttonWith(account.domain));
    await tour.press('domains:add.open');
    await page.getByRole('textbox').fill(account.domain);
    await tour.press('domains:add.submit');
    await tour.inspectAnnounced('domains:add.exists');
    await tour.back();
    await tour.inspectDialog('common:actions.stay');
    await page.getByRole('textbox').fill(`transactional.notifications.${account.domain}`);
    await tour.press('domains:add.submit');
    await tour.inspect(app.heading(tour.t('domains:detail.records')));
    await tour.press('domains:remove.action');
    await tour.inspectDialog('common:actions.cancel');
    await tour.back();
  },

  async Keys({ app, page, tour, account }) {
    await tour.inspect(app.buttonWith(account.key.prefix));
    await app.buttonWith(account.key.prefix).click();
    await tour.inspect(app.heading(tour.t('keys:detail.title')));
    await tour.press('keys:revoke.action');
    await tour.inspectDialog('common:actions.cancel');
    await tour.back();
    await tour.press('keys:new.title');
    await page.getByRole('textbox').fill('production');
    await tour.inspectAnnounced('keys:new.nameTaken');
    await tour.back();
    await tour.inspectDialog('common:actions.stay');
    await page.getByRole('textbox').fill('w'.repeat(50));
    await tour.press('keys:new.create');
    await tour.inspectAnnounced('keys:reveal.onceTitle');
    await app.systemBack();
    await tour.inspectDialog('keys:reveal.back.confirm');
    await app.goOffline();
    await tour.inspectAnnounced('common:offline.title');
    await app.goOnline();
  },

  async Account({ app, tour }) {
    await tour.inspect(app.heading('Starter'));
    await tour.press('common:actions.upgrade');
    await app.setPurchaseOutcome('failed');
    await app.buttonWith('Growth').click();
    await tour.inspectAnnounced('account:notice.failed.title');
    await tour.back();
    await app.failCalls('**/account');
    await app.refresh();
    await tour.inspectAnnounced('common:errors.server');
  },
};

for (const [colorScheme, locale] of [
  ['light', 'en'],
  ['dark', 'fr'],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({ colorScheme, locale });

    test('every screen and dialog suits a thumb, a screen reader and 320 pt', async ({
      app,
      page,
      world,
    }) => {
      test.slow();
      const tour = driveTour({ app, page }, locale);
      world.clock.set(NOW);
      const account = await world.createAccount({ plan: 'paid_tier_1', quota: 12 });
      await account.addHistory(10, (index) => ({
        status: SEND_STATUSES[index % SEND_STATUSES.length],
        createdAt: addMs(NOW, -HOUR_MS),
      }));

      await app.open();
      await app.submitSignIn({ email: account.email, password: 'not the password' });
      await tour.inspectAnnounced('auth:wrongCredentials');
      await app.submitSignIn(account);
      for (const [tab, visit] of Object.entries(STOPS)) {
        await app.openTab(tab);
        await test.step(tab, () => visit({ app, page, tour, account }));
      }

      await app.crashScreen();
      await tour.inspect(app.heading(tour.t('common:crash.title')));
    });
  });
}

test('the inspection finds each kind of fault that is planted', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <div tabindex="0" role="tab" style="width: 40px; height: 44px"></div>
    <div tabindex="0" style="width: 330px; height: 44px">Wide</div>
    <div dir="auto" style="width: 20px; overflow: hidden">Overlong</div>
    <p style="color: #bbb">Faint</p>`);
  const kinds = (await screenFaults(page)).map((fault) => fault.split(':')[0]);
  expect(kinds).toEqual(
    expect.arrayContaining(['color-contrast', 'no name', 'too small', 'off the side', 'no role', 'cut off']),
  );
});
