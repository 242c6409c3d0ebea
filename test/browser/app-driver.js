import { expect } from '@playwright/test';

/** What a person does with the app on any screen. It works in either language. */
export function driveApp(page, appUrl) {
  const TABS = ['Overview', 'Sends', 'Domains', 'Keys', 'Account'];
  const appFiles = `${appUrl}/**`;

  const app = {
    open: () => page.goto(appUrl),

    async submitSignIn({ email, password }) {
      await page.getByLabel(/^E-?mail$/).fill(email);
      await page.getByLabel(/^(Password|Mot de passe)$/).fill(password);
      await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
    },

    /** Opens the app, signs in and waits for the tabs. */
    async signIn(login) {
      await app.open();
      await app.submitSignIn(login);
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    openTab: (name) => page.getByRole('tab').nth(TABS.indexOf(name)).click(),

    /** A browser has no pull to refresh, so this presses "Last updated". */
    refresh: () => page.getByRole('button', { name: /^(Last updated|Mis à jour)/ }).click(),

    goOffline: () => page.context().setOffline(true),
    goOnline: () => page.context().setOffline(false),

    /** Works offline too, as a phone has the app's own files. */
    async restart() {
      await page.route(appFiles, async (route) => route.fulfill({ response: await route.fetch() }));
      await page.reload();
      await page.getByRole('heading').first().waitFor();
      await page.unroute(appFiles);
    },

    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
  return app;
}
