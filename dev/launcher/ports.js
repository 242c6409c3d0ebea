import { once } from 'node:events';
import { connect } from 'node:net';

export const LOOPBACK = '127.0.0.1';

const PORTS = {
  api: { setting: 'PORT', usual: 3000, use: 'the API' },
  app: { setting: 'APP_PORT', usual: 8081, use: 'the app' },
  inbox: { setting: 'INBOX_PORT', usual: 8025, use: 'the inbox' },
  returns: { setting: 'RETURNS_PORT', usual: 2525, use: 'returned mail' },
};

async function answersAt(port, host) {
  const socket = connect(port, host);
  const answers = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return answers;
}

// A browser tries ::1 first for "localhost", so a program that listens only there is in the way too.
const isTaken = async (port) => (await answersAt(port, LOOPBACK)) || answersAt(port, '::1');

/**
 * @returns {Promise<{ api: number, app: number, inbox: number, returns: number }>}
 * @throws {Error} naming a port that is taken, and the setting that moves it
 */
export async function choosePorts(environment) {
  const ports = {};
  for (const [name, { setting, usual, use }] of Object.entries(PORTS)) {
    const port = Number(environment[setting]?.trim() || usual);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
      throw new Error(`${setting} must be a whole number from 1 to 65535.`);
    }
    if (Object.values(ports).includes(port) || (await isTaken(port))) {
      throw new Error(
        `Port ${port}, for ${use}, is already in use. Stop what uses it, or set ${setting} to another port in the environment or in .env.`,
      );
    }
    ports[name] = port;
  }
  return ports;
}
