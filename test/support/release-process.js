import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually } from './eventually.js';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 90_000;

/**
 * Runs a command in the project's root. Its `output` grows with all that it prints, and `exited`
 * gives its exit code, or the signal that ended it.
 * @param {string[]} command
 * @param {Record<string, string | undefined>} environment joins this process's own
 */
function launch([program, ...args], environment) {
  const child = spawn(program, args, { cwd: ROOT, env: { ...process.env, ...environment } });
  const launched = {
    child,
    output: '',
    exited: once(child, 'close').then(([code, signal]) => code ?? signal),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (launched.output += text));
  }
  return launched;
}

/** Runs one of the built entries to its end, with `input` as its standard input. */
export async function runReleaseEntry([entry, ...args], environment, input = '') {
  const run = launch([process.execPath, `server/dist/${entry}.js`, ...args], environment);
  run.child.stdin.end(input);
  return { code: await run.exited, output: run.output };
}

/**
 * Starts the built release entry (`npm run build` makes it) on ports of its own, and waits until it
 * listens. `stop()` sends SIGTERM and `kill()` SIGKILL; both give what `exited` does.
 * @param {Record<string, string>} environment the settings, such as a world's `environment`
 * @param {{ nodeArgs?: string[], command?: string[] }} [options]
 * @returns {Promise<{ url: string, returnsPort: number, pid: number, output: string,
 *   exited: Promise<number | string>, stop: Function, kill: Function }>}
 */
export async function startReleaseProcess(
  environment,
  { nodeArgs = [], command = [process.execPath, ...nodeArgs, 'server/dist/main.js'] } = {},
) {
  const server = launch(command, { ...environment, PORT: '0', RETURNS_PORT: '0', LOG_LEVEL: 'info' });
  const { child } = server;
  const endWith = (signal) => () => {
    child.kill(signal);
    return server.exited;
  };
  Object.assign(server, { pid: child.pid, stop: endWith('SIGTERM'), kill: endWith('SIGKILL') });

  const loggedAddresses = () => ({
    url: /listening at (http:[^"]+)"/.exec(server.output)[1],
    returnsPort: Number(/returned mail at smtp:[^"]+:(\d+)"/.exec(server.output)[1]),
  });
  const addresses = await eventually(
    () => child.exitCode === null && loggedAddresses(),
    START_TIMEOUT_MS,
  ).catch(() => false);
  if (addresses) return Object.assign(server, addresses);
  await server.kill();
  throw new Error(`The release entry did not start:\n${server.output}`);
}
