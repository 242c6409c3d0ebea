import pino from 'pino';

/** Injects the pino logger. */
export const LOG = Symbol('log');

// A database error carries its query's parameters, and a mail error its recipients: list what may be logged.
const describeError = ({ name, message, code, stack }) => ({ type: name, message, code, stack });

/** @param {import('node:stream').Writable} [destination] standard output by default */
export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
