import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { eventually } from './eventually.js';

/**
 * A TCP proxy on loopback that a test can break. `cut` drops every connection and refuses new ones.
 * `blackHole` tells neither end anything, and loses whatever they send. `restore` ends either.
 * @param {import('node:net').NetConnectOpts} target
 */
export async function startFaultyLink(target) {
  const sockets = new Set();
  let isBlackHole = false;

  function track(socket) {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forward(from, to) {
    from.on('data', (bytes) => isBlackHole || to.write(bytes));
    from.on('close', () => isBlackHole || to.end());
  }

  const server = createServer({ noDelay: true }, (client) => {
    track(client).resume();
    if (isBlackHole) return;
    const upstream = track(connect({ ...target, noDelay: true }));
    forward(client, upstream);
    forward(upstream, client);
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  function cut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  return {
    port,
    cut,
    blackHole: () => (isBlackHole = true),
    restore() {
      cut();
      isBlackHole = false;
      // The system may have lent the port to an outgoing connection meanwhile.
      return eventually(() => listen(port));
    },
  };
}
