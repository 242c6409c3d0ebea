import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { ok } from '../support/api-caller.js';
import { test as base, expect } from './fixtures.js';

export { expect };

const WHOLE_SECRET = /^sk_live_[0-9A-Za-z]{49}$/;

/** The active keys besides the one that every test account starts with. */
export async function newKeys(account) {
  const { items } = await ok(account.api.get('/keys'));
  return items.filter(({ id, revokedAt }) => !revokedAt && id !== account.key.id);
}

/** Runs a copied command as its user would, and gives the API's answer. */
export async function runCommand(shell, command, secret) {
  const env = { PATH: process.env.PATH, API_KEY: secret };
  return JSON.parse((await promisify(execFile)(shell, ['-c', command], { env })).stdout);
}

function driveKeys(page, app, world) {
  const keys = {
    row: (name) => app.button(new RegExp(`^${name} sk_live_`)),
    nameField: page.getByRole('textbox', { name: 'Name' }),
    secret: page.getByText(WHOLE_SECRET),
    tick: page.getByRole('checkbox', { name: 'I have stored this key' }),

    /** Signs a new account in and opens its keys. */
    async open(options) {
      const account = await world.createAccount(options);
      await app.signIn(account);
      await app.openTab('Keys');
      await expect(keys.row('production')).toBeVisible();
      return account;
    },
    async fillForm(name = 'ci-deploy') {
      await app.button('New key').click();
      await keys.nameField.fill(name);
    },
    async submitForm(name) {
      await keys.fillForm(name);
      await app.button('Create key').click();
    },
    async reveal(name) {
      await keys.submitForm(name);
      return keys.secret.textContent();
    },
    async finish() {
      await keys.tick.click();
      await app.button('Done').click();
    },

    /** Hands the next such call to `handle`, as a Playwright route. */
    onNext(method, path, handle) {
      let isSpent = false;
      return page.route(world.url + path, (route) => {
        if (isSpent || route.request().method() !== method) return route.fallback();
        isSpent = true;
        return handle(route);
      });
    },
    loseRequest: (method, path) => keys.onNext(method, path, (route) => route.abort()),
    loseAnswer: (method, path) =>
      keys.onNext(method, path, (route) => route.fetch().then(() => route.abort())),
    /** The Idempotency-Key of each POST /keys so far. */
    posts: [],
  };
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url() === `${world.url}/keys`) {
      keys.posts.push(request.headers()['idempotency-key']);
    }
  });
  return keys;
}

export const test = base.extend({ keys: ({ page, app, world }, use) => use(driveKeys(page, app, world)) });
