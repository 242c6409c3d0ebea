import { inspect } from 'node:util';
import PostalMime from 'postal-mime';
import { appInternals } from './app-internals.js';

const asText = (value) => inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });

/** Runs in the page. It keeps every state that it sees, so that a passing leak is found too. */
function recordStates({ store, queryClient, navigation }) {
  const record = (subscribe, read) => {
    const states = new Set();
    const withErrorFields = (_, value) =>
      value instanceof Error ? { ...value, text: value.stack + value.message } : value;
    const note = () => read().forEach((state) => states.add(JSON.stringify(state, withErrorFields)));
    note();
    subscribe(note);
    return states;
  };
  const recordCache = (cache) =>
    record(cache.subscribe, () => cache.getAll().map(({ queryKey, state, meta }) => [queryKey, state, meta]));

  return {
    store: record(store.subscribe, () => [store.getState()]),
    queries: recordCache(queryClient.getQueryCache()),
    mutations: recordCache(queryClient.getMutationCache()),
    navigation: record(
      (note) => navigation.addListener('state', note),
      () => [navigation.getRootState(), location.href, history.state],
    ),
  };
}

async function tablesHolding(world, text) {
  const tables = await world.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const names = [];
  for (const { name } of tables) {
    // A bytea column reads as hex.
    const rows = await world.query(
      `SELECT FROM ${name} AS entry WHERE strpos(entry::text, $1) > 0 OR strpos(entry::text, $2) > 0 LIMIT 1`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rows.length > 0) names.push(name);
  }
  return names;
}

/**
 * Starts watching the running app and its server.
 * @returns {Promise<(text: string) => Promise<string[]>>} names the places and tables where a text has been
 */
export async function watchForLeaks(page, world) {
  const states = await (await appInternals(page)).evaluateHandle(recordStates);
  const recorded = (name) => () => states.evaluate((all, key) => [...all[key]], name);
  const earlierMails = world.smtp.inbox.length;
  const logged = [];
  page.on('console', (message) =>
    logged.push(message.text(), ...message.args().map((arg) => arg.jsonValue())),
  );

  const places = {
    screen: () => page.content(),
    storage: () =>
      Promise.all([
        page.context().storageState({ indexedDB: true }),
        page.evaluate(() => ({ ...sessionStorage })),
      ]),
    store: recorded('store'),
    'query cache': recorded('queries'),
    'mutation cache': recorded('mutations'),
    'navigation state': recorded('navigation'),
    console: () => Promise.all(logged),
    'crash reports': () => page.evaluate(() => globalThis.postlarkDev.services.crashReporter.reports),
    'server log': () => world.logLines,
    mail: () => Promise.all(world.smtp.inbox.slice(earlierMails).map(({ raw }) => PostalMime.parse(raw))),
  };

  return async (text) => {
    const found = [];
    for (const [name, read] of Object.entries(places)) {
      if (asText(await read()).includes(text)) found.push(name);
    }
    return [...found, ...(await tablesHolding(world, text))];
  };
}
