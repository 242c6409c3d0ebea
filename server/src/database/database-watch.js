import { Socket } from 'node:net';
import { Dependencies, Injectable } from '@nestjs/common';
import pg from 'pg';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';

// Quiet is counted in ticks, so that a stall of this process is not taken for one of the database.
const TICK_MS = 250;
const TICKS_BEFORE_PROBE = 4;
const TICKS_BEFORE_AWAY = 14;
const PROBE_TIMEOUT_MS = 3000;
const ONE_CONNECTION_SILENCE_MS = 10_000;

/**
 * Notices a database that has gone without a word, as in a network split. Once no connection has heard
 * from it for a few seconds, and nor has a probe, every query fails at once until it answers again.
 */
@Injectable()
@Dependencies(Settings, LOG)
export class DatabaseWatch {
  #bytesHeard = new Map();
  #quietTicks = 0;
  #isProbing = false;
  #timer;

  /** Options for a pg pool whose connections are watched. */
  poolOptions = {
    application_name: 'postlark',
    stream: () => this.#openSocket(),
    // Also the longest wait for a place in a busy pool.
    connectionTimeoutMillis: ONE_CONNECTION_SILENCE_MS,
    idleTimeoutMillis: ONE_CONNECTION_SILENCE_MS / 2,
    // Frees an account's lock if the process that holds it is cut off, before those who wait give up.
    idle_in_transaction_session_timeout: ONE_CONNECTION_SILENCE_MS - 2000,
  };

  constructor(settings, log) {
    this.log = log;
    this.probes = new pg.Pool({
      connectionString: settings.DATABASE_URL,
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    }).on('error', () => {});
  }

  onModuleInit() {
    this.#timer = setInterval(() => this.#tick(), TICK_MS);
  }

  async onApplicationShutdown() {
    clearInterval(this.#timer);
    if (!this.probes.ending) await this.probes.end();
  }

  get #isAway() {
    return this.#quietTicks >= TICKS_BEFORE_AWAY;
  }

  #openSocket() {
    const socket = new Socket().on('close', () => this.#bytesHeard.delete(socket));
    this.#bytesHeard.set(socket, 0);
    if (this.#isAway) setImmediate(() => socket.destroy());
    // pg's own query_timeout would hand the connection back to the pool with its transaction still open.
    return socket.setTimeout(ONE_CONNECTION_SILENCE_MS, () => socket.destroy());
  }

  #tick() {
    for (const [socket, bytes] of this.#bytesHeard) {
      if (socket.bytesRead > bytes) this.#heard();
      this.#bytesHeard.set(socket, socket.bytesRead);
    }
    this.#quietTicks += 1;
    if (this.#quietTicks >= TICKS_BEFORE_PROBE && !this.#isProbing) this.#probe();
    if (this.#quietTicks !== TICKS_BEFORE_AWAY) return;
    this.log.error('the database does not answer');
    for (const socket of this.#bytesHeard.keys()) socket.destroy();
  }

  async #probe() {
    this.#isProbing = true;
    // A refusal such as "too many clients" is an answer too.
    const hasAnswered = await this.probes
      .query('SELECT 1')
      .catch((error) => error instanceof pg.DatabaseError);
    this.#isProbing = false;
    if (hasAnswered) this.#heard();
  }

  #heard() {
    if (this.#isAway) this.log.info('the database answers again');
    this.#quietTicks = 0;
  }
}
