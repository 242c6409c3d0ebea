import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { EXPORT_FOLDER } from './export-app.js';

/** Serves the exported app on a free loopback port. */
export async function serveApp() {
  const server = createServer(sirv(EXPORT_FOLDER)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
