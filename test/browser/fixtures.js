import { test as base, expect } from '@playwright/test';
import { startWorld } from '../support/world.js';
import { driveApp } from './app-driver.js';
import { serveApp } from './serve-app.js';

export { expect };

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, use) => {
      const site = await serveApp();
      await use(site.url);
      site.stop();
    },
    { scope: 'worker' },
  ],

  /** The real server, shared by a worker's tests. Each test makes accounts of its own. */
  world: [
    async ({ appUrl }, use) => {
      const world = await startWorld({ settings: { CORS_ORIGINS: appUrl } });
      await use(world);
      await world.close();
    },
    { scope: 'worker' },
  ],

  async page({ page, world }, use) {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await page.addInitScript((apiUrl) => {
      globalThis.postlarkDev = { ...globalThis.postlarkDev, apiUrl };
    }, world.url);
    await use(page);
    world.clock.reset();
    expect(uncaught, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page, appUrl }, use) => use(driveApp(page, appUrl)),
});
