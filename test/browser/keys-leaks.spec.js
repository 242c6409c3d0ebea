import { randomUUID } from 'node:crypto';
import { ok } from '../support/api-caller.js';
import { appInternals } from './app-internals.js';
import { expect, test } from './keys-driver.js';
import { watchForLeaks } from './leak-search.js';

test('a secret is only ever on the screen, and after Done it is nowhere', async ({
  app,
  keys,
  page,
  world,
}) => {
  const account = await keys.open();
  const placesHolding = await watchForLeaks(page, world);
  const secret = await keys.reveal();
  const pastThePrefix = secret.slice(12);
  await app.button('Copy key').click();
  await world.as(secret).post('/emails', account.mail(), { 'Idempotency-Key': randomUUID() });
  await world.as(secret).get('/keys');
  // A notice for each of the account's two keys, and the test mail.
  await expect.poll(() => world.mailTo(account.email)).toHaveLength(3);
  expect(await placesHolding(pastThePrefix)).toEqual(['screen']);

  await keys.finish();
  await expect(keys.row('ci-deploy')).toBeVisible();
  expect(await placesHolding(pastThePrefix)).toEqual([]);
});

test('the search finds a leak that is planted in any of its places', async ({ keys, page, world }) => {
  const account = await keys.open();
  const placesHolding = await watchForLeaks(page, world);
  const internals = await appInternals(page);
  const inApp = (plant) => (leak) => internals.evaluate(plant, leak);

  const plants = {
    storage: inApp((_, leak) => localStorage.setItem('planted', leak)),
    store: inApp(({ store }, leak) => store.dispatch({ type: 'sendFilter/searched', payload: leak })),
    'query cache': inApp(({ queryClient }, leak) => queryClient.setQueryData(['planted'], { leak })),
    'mutation cache': inApp(({ queryClient }, leak) =>
      queryClient
        .getMutationCache()
        .build(queryClient, { mutationFn: async () => ({ leak }) })
        .execute(),
    ),
    'navigation state': inApp(({ navigation }, leak) => navigation.setParams({ leak })),
    console: inApp((_, leak) => console.debug({ answer: { body: { leak } } })),
    'crash reports': inApp((_, leak) =>
      globalThis.postlarkDev.services.crashReporter.record(new Error(leak)),
    ),
    'server log': (leak) => world.app.getHttpAdapter().getInstance().log.debug({ leak }),
    mail: (leak) => ok(account.send({ text: leak })),
    'public.api_keys': (leak) =>
      world.query('UPDATE api_keys SET name = $1 WHERE id = $2', [leak, account.key.id]),
    'pgboss.planted': (leak) =>
      world.query(`CREATE TABLE pgboss.planted AS SELECT '${leak}'::bytea AS bytes`),
  };

  for (const [place, plant] of Object.entries(plants)) {
    const leak = randomUUID();
    await plant(leak);
    await expect.poll(() => placesHolding(leak)).toContain(place);
  }
  await world.query('DROP TABLE pgboss.planted');
});
