import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { randomUUID } from 'node:crypto';
import { addMs, DAY_MS, PLANS } from '@postlark/contract';
import { writeLocalReceipt } from '../../dev/local-receipts.js';
import { createLocalVerifier } from '../../dev/server/local-verifier.js';
import { ok } from './api-caller.js';
import { startWorld } from './world.js';

/** The web pages and their files, which are open and are no part of the JSON API. */
export const isPage = (route) => /^\w+ \/(signup|reset-password|delete-account|assets)\b/.test(route);

/** A world that also lists `routes`: all that its Fastify instance was given, each as "GET /sends/:id". */
export async function startWorldWithRoutes(options) {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', watch);
  const world = await startWorld({ purchaseVerifier: createLocalVerifier(), ...options });
  unsubscribe('fastify.initialization', watch);
  return Object.assign(world, { routes: routes.filter((route) => !/^(HEAD|OPTIONS) /.test(route)) });
}

const newDomain = () => ({ name: `${randomUUID()}.example.com` });
const aDomain = async ({ api }) => ({ id: (await ok(api.post('/domains', newDomain()))).id });

function purchase() {
  const { productId } = PLANS.paid_tier_1;
  const expiresAt = addMs(Date.now(), DAY_MS);
  return { productId, receipt: writeLocalReceipt({ subscriptionId: randomUUID(), productId, expiresAt }) };
}

const SAMPLES = {
  'POST /session': ({ email, password }) => ({ body: { email, password } }),
  'GET /stats': () => ({ query: '?period=today' }),
  'GET /sends/:id': (account) => ok(account.send()),
  'POST /domains': () => ({ body: newDomain() }),
  'POST /domains/:id/check': aDomain,
  'DELETE /domains/:id': aDomain,
  'POST /keys': () => ({ body: { name: randomUUID(), permission: 'full' } }),
  'DELETE /keys/:id': (account) => account.createKey(),
  'POST /purchases': () => ({ body: purchase() }),
  'POST /emails': (account) => ({ body: account.mail() }),
};

/** A request that the route grants to a paid account, as the arguments of an API caller's `call`. */
export async function sampleRequest(route, account) {
  const [method, path] = route.split(' ');
  const { id, query = '', body } = (await SAMPLES[route]?.(account)) ?? {};
  return [method, path.replace(':id', id) + query, body];
}
