import { MINUTE_MS } from '@postlark/contract';
import { LRUCache } from 'lru-cache';
import pino from 'pino';

/** Injects the pino logger. */
export const LOG = Symbol('log');

// A database error carries its query's parameters, and a mail error its recipients: list what may be logged.
const describeError = ({ name, message, code, stack }) => ({ type: name, message, code, stack });

/** In an outage every request fails alike. Each fault is logged once a minute, with the `repeats` left out. */
function withoutRepeats() {
  const faults = new LRUCache({ max: 500 });
  return function logMethod(args, write) {
    const [details, message] = args;
    if (!details?.err) return write.apply(this, args);
    const fault = `${message} ${details.err.code ?? details.err.message}`;
    const last = faults.get(fault);
    if (last && performance.now() - last.loggedAt < MINUTE_MS) {
      last.repeats += 1;
      return;
    }
    faults.set(fault, { loggedAt: performance.now(), repeats: 0 });
    write.call(this, { ...details, repeats: last?.repeats }, message);
  };
}

/** @param {import('node:stream').Writable} [destination] standard output by default */
export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError }, hooks: { logMethod: withoutRepeats() } }, destination);
