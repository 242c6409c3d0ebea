import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { watch } from 'chokidar';

const ROOT = join(import.meta.dirname, '../..');
const WATCHED = [
  'server/src',
  'contract/src',
  'dev/server/main.js',
  'dev/server/local-verifier.js',
  'dev/server/seed',
];
const EDITOR_FILE = /[\\/][.#][^\\/]*$|~$/;
const ENTRY = import.meta.resolve('../server/main.js');
const COMPILER = import.meta.resolve('../server/compile/register.js');
const QUIET_MS = 150;

/** Calls `reload` once for each burst of changes, and never while an earlier call is under way. */
function onSourceChange(reload, onError) {
  let timer;
  let reloading = Promise.resolve();
  watch(WATCHED, { cwd: ROOT, ignoreInitial: true })
    .on('error', onError)
    .on('all', (_event, path) => {
      if (EDITOR_FILE.test(path)) return;
      clearTimeout(timer);
      timer = setTimeout(() => (reloading = reloading.then(reload).catch(onError)), QUIET_MS);
    });
}

/**
 * Runs the development server, and restarts it when its source changes. Its death ends the run, except
 * where an edit keeps it from starting: the next edit may mend that.
 * @param {import('./lifetime.js').Lifetime} lifetime
 * @returns {Promise<void>} settled once it is seeded and answers
 */
export async function startReloadingServer(lifetime, { settings, dns }) {
  const options = { env: { ...process.env, DEV_SETTINGS: JSON.stringify(settings) }, imports: [COMPILER] };
  const events = new EventEmitter();

  function start(onFailedStart) {
    let onDeath = onFailedStart;
    const { child, stop } = lifetime.fork(ENTRY, options, (how) =>
      onDeath(new Error(`The server stopped (${how}).`)),
    );
    child.on('message', (message) => {
      if (message === 'ready') {
        onDeath = lifetime.end;
        events.emit('ready');
      } else {
        dns.publish(message.records);
        // With a callback, a server that has just been stopped is no error.
        child.send('published', () => {});
      }
    });
    return stop;
  }

  let stop = start(lifetime.end);
  onSourceChange(async () => {
    await stop();
    stop = start(() => console.error('The server could not start. It tries again at the next change.'));
  }, lifetime.end);

  await once(events, 'ready');
  events.on('ready', () => console.log('The server has reloaded.'));
}
