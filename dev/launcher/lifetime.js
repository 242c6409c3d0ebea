import { fork } from 'node:child_process';

const END_WITH_PARENT = import.meta.resolve('./end-with-parent.js');
const GRACE_MS = 5000;

/** One run of the launcher: whatever ends it, ends every process that it started. */
export class Lifetime {
  #ending = new AbortController();
  #stops = new Set();

  /** Aborted when the run ends, with what `end` was first given as its reason. */
  signal = this.#ending.signal;

  /** @param {Error | null} failure null for an ending that was asked for */
  end = (failure) => this.#ending.abort(failure);

  /**
   * Starts a Node.js process.
   * @param {import('node:child_process').ForkOptions & { args?: string[], imports?: string[] }} options
   * @param {(how: string) => void} onDeath called if it ends without being stopped
   * @returns {{ child: import('node:child_process').ChildProcess, stop: () => Promise<void> }}
   */
  fork(file, { args = [], imports = [], ...options }, onDeath) {
    this.signal.throwIfAborted();
    const execArgv = [END_WITH_PARENT, ...imports].map((url) => `--import=${url}`);
    const child = fork(new URL(file), args, { ...options, execArgv }).on('error', this.end);
    const exited = new Promise((resolve) => child.once('exit', resolve));
    const reportDeath = (code, signal) => onDeath(signal ?? `exit code ${code}`);
    child.once('exit', reportDeath);

    async function stop() {
      child.off('exit', reportDeath).kill();
      const force = setTimeout(() => child.kill('SIGKILL'), GRACE_MS);
      await exited;
      clearTimeout(force);
    }
    this.#stops.add(stop);
    exited.then(() => this.#stops.delete(stop));
    return { child, stop };
  }

  stopChildren() {
    return Promise.all([...this.#stops].map((stop) => stop()));
  }
}
