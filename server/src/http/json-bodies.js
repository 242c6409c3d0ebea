import { ApiError } from '../common/api-error.js';

export const DEFAULT_BODY_LIMIT = 16 * 1024;

// Fatal, so that text in another encoding is refused and not mailed out garbled.
const utf8 = new TextDecoder('utf-8', { fatal: true });

async function parseJson(_request, bytes) {
  // Clients send a JSON content type with no body on DELETE.
  if (bytes.length === 0) return undefined;
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch {
    // JSON.parse's own message quotes the body, which may hold a password.
    throw new ApiError('validation_error', 'The body is not valid JSON in UTF-8.');
  }
}

/** Reads JSON bodies, up to the `bodyLimit` of a route's `@RouteConfig` or else the default. */
export function acceptJsonBodies(fastify) {
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJson);
  fastify.addHook('onRoute', (route) => {
    route.bodyLimit = route.config?.bodyLimit;
  });
}
