import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';
import { LOOPBACK } from './ports.js';

// RFC 1918. A home network's range is first, since the other two are often a VPN's or a container's.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This computer's address, as a phone on the same network reaches it. */
export function findLanAddress({ LAN_ADDRESS }, interfaces = networkInterfaces()) {
  const own = Object.values(interfaces).flatMap((entries) => entries.map(({ address }) => address));
  const [found] = PRIVATE_RANGES.flatMap((range) => own.filter((address) => range.test(address)));
  const address = LAN_ADDRESS?.trim() || found;
  if (!address) {
    throw new Error(
      'This computer is on no private network. Join the phone’s, or set LAN_ADDRESS to its IPv4 address there.',
    );
  }
  return address;
}

/** Opens one loopback port at `address` too. The server's own HOST would open its returned-mail port as well. */
export async function forwardToLoopback(address, port) {
  const server = createServer((socket) => pipeline(socket, connect(port, LOOPBACK), socket, () => {}));
  await once(server.listen(port, address), 'listening').catch(({ code }) => {
    throw new Error(
      `Port ${port} cannot be opened at ${address} (${code}). Set LAN_ADDRESS to this computer’s IPv4 address on the phone’s network.`,
    );
  });
}
