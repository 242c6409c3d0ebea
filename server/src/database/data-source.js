import { Socket } from 'node:net';
import { DefaultNamingStrategy } from 'typeorm';

const CONNECT_TIMEOUT_MS = 3000;
const SILENCE_TIMEOUT_MS = 10_000;

class SnakeCaseColumns extends DefaultNamingStrategy {
  columnName(propertyName) {
    return propertyName.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
  }
}

// pg's own query_timeout would hand the connection back to the pool with its transaction still open.
function socketThatEndsOnSilence() {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () => socket.destroy());
}

/** Options for a pg pool whose callers never wait long for a database that has gone. */
export const poolOptions = {
  application_name: 'postlark',
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  idleTimeoutMillis: SILENCE_TIMEOUT_MS - 1000,
  stream: socketThatEndsOnSilence,
  // Frees an account's lock if the process that holds it is cut off.
  idle_in_transaction_session_timeout: SILENCE_TIMEOUT_MS,
};

export const dataSourceOptions = (url) => ({
  type: 'postgres',
  url,
  namingStrategy: new SnakeCaseColumns(),
  installExtensions: false,
  parseInt8: true,
});
