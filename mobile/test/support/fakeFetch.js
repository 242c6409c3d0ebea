import { createFakeClient } from '../../../dev/mobile/fakeClient';

const client = createFakeClient();
const ID = /[\da-f-]{36}/;

const ROUTES = {
  'POST /session': client.signIn,
  'DELETE /session': client.signOut,
  'GET /account': client.getAccount,
  'GET /usage': client.getUsage,
  'GET /stats': ({ period }) => client.getStats(period),
  'GET /sends': client.listSends,
  'GET /sends/counts': client.getSendCounts,
  'GET /sends/:id': client.getSend,
  'GET /domains': client.listDomains,
  'GET /keys': client.listKeys,
  'POST /keys': client.createKey,
};

/** Puts the fake client's records behind `fetch`, for a test of the app with its real HTTP client. */
export async function fakeFetch(url, { method, body }) {
  const { pathname, searchParams } = new URL(url);
  const input = ID.exec(pathname)?.[0] ?? (body ? JSON.parse(body) : Object.fromEntries(searchParams));
  const answer = await ROUTES[`${method} ${pathname.replace(ID, ':id')}`](input);
  return new Response(JSON.stringify(answer));
}
