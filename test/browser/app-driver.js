import { expect } from '@playwright/test';

const TABS = ['Overview', 'Sends', 'Domains', 'Keys', 'Account'];

/** What a person does with the app on any screen. It works in either language. */
export function driveApp(page, appUrl) {
  const isApiCall = (url) => url.origin !== appUrl;
  let offline = false;

  function setOffline(value) {
    offline = value;
    return page.context().setOffline(value);
  }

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

    button: (name) => page.getByRole('button', { name, exact: true }),

    openTab: (name) => page.getByRole('tab').nth(TABS.indexOf(name)).click(),

    /** A browser has no pull to refresh, so this presses "Last updated". */
    refresh: () => page.getByRole('button', { name: /^(Last updated|Mis à jour)/ }).click(),

    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),

    async restart() {
      if (!offline) return page.reload();
      // A phone has the app's own files, so only they are let through while it starts.
      await page.route(isApiCall, (route) => route.abort('internetdisconnected'));
      await setOffline(false);
      await page.reload();
      await page.getByRole('heading').first().waitFor();
      await setOffline(true);
      await page.unroute(isApiCall);
    },

    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
  return app;
}
