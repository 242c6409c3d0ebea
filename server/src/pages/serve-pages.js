import { join } from 'node:path';
import view from '@fastify/view';
import { Eta } from 'eta';
import { errorCodes } from 'fastify';
import { visitOf } from './page.js';

const isPage = (request) => request.routeOptions.config.isPage;

// Nest puts every route in one Fastify scope, so this parser itself turns the API's routes away.
async function parseForm(request, bytes) {
  // axios and `curl -d ''` give this type to a POST with no body.
  if (bytes.length === 0) return undefined;
  if (!isPage(request) && !request.is404) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE();
  return new URLSearchParams(bytes.toString());
}

/** Gives the routes that are marked `@Page` their views, their visit and their form bodies. */
export function servePages(fastify) {
  const root = join(import.meta.dirname, 'views');
  fastify.register(view, { engine: { eta: new Eta() }, root, production: true });
  fastify.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'buffer' }, parseForm);
  fastify.addHook('onRequest', async (request, reply) => {
    if (isPage(request)) reply.locals = visitOf(request);
  });
  fastify.addHook('preHandler', async ({ body }, reply) => {
    if (body instanceof URLSearchParams) reply.locals.typed = Object.fromEntries(body);
  });
}
