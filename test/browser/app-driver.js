import { expect } from '@playwright/test';
import { appInternals } from './app-internals.js';

const TABS = ['Overview', 'Sends', 'Domains', 'Keys', 'Account'];
const SERVER_ERROR = { statusCode: 500, name: 'internal_error', message: 'Broken' };

/** What a person does with the app on any screen. It works in either language. */
export function driveApp(page, appUrl) {
  const isApiCall = (url) => url.origin !== appUrl;
  let offline = false;

  function setOffline(value) {
    offline = value;
    return page.context().setOffline(value);
  }

  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, state);

  const app = {
    open: () => page.goto(appUrl),

    async submitSignIn({ email, password }) {
      await page.getByLabel(/^E-?mail$/).fill(email);
      await page.getByLabel(/^(Password|Mot de passe)$/).fill(password);
      await app.button(/^(Sign in|Se connecter)$/).click();
    },

    /** Opens the app, signs in and waits for the tabs. */
    async signIn(login) {
      await app.open();
      await app.submitSignIn(login);
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    button: (name) => page.getByRole('button', { name, exact: true }),
    /** A row or card, whose name is all of its text, by a part of that. */
    buttonWith: (text) => page.getByRole('button', { name: text }),
    heading: (name) => page.getByRole('heading', { name, exact: true }),

    openTab: (name) => page.getByRole('tab').nth(TABS.indexOf(name)).click(),

    /** A browser has no pull to refresh, so this presses "Last updated". */
    refresh: () => app.button(/^(Last updated|Mis à jour)/).click(),

    /** As a phone's back gesture or button would. */
    systemBack: async () => (await appInternals(page)).evaluate(({ navigation }) => navigation.goBack()),

    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),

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
    stored: () => page.evaluate(() => ({ ...localStorage })),
    session: () => page.evaluate(() => globalThis.postlarkDev.services.tokenStore.load()),

    failCalls: (url) => page.route(url, (route) => route.fulfill({ status: 500, json: SERVER_ERROR })),

    setPurchaseOutcome: (outcome) =>
      page.evaluate((value) => (globalThis.postlarkDev.services.purchases.outcome = value), outcome),

    /** Opens Domains with a name that React cannot draw: an object, whose key its error quotes. */
    async crashScreen(quoted = 'name') {
      await page.evaluate((key) => {
        const { api } = globalThis.postlarkDev.services;
        const { listDomains } = api;
        api.listDomains = async () => {
          api.listDomains = listDomains;
          return { items: [{ id: '1', name: { [key]: 1 }, state: 'pending', records: [] }] };
        };
      }, quoted);
      await app.openTab('Domains');
    },
  };
  return app;
}
