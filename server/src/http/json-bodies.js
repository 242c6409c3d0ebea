import { from, lastValueFrom } from 'rxjs';
import { ApiError } from '../common/api-error.js';
import { BodyRoom } from './body-room.js';
import { discardRest, readUpTo } from './body-stream.js';
import { parseJson } from './parse-json.js';

export const DEFAULT_BODY_LIMIT = 16 * 1024;

const UNREAD = Symbol('unread body');

export const bodyTooLarge = (limit) =>
  new ApiError('payload_too_large', `The body is larger than ${limit / 1024} KB.`);

/** An interceptor runs after the guard, so no body is read for a caller who will be turned away. */
class JsonBodyInterceptor {
  #room = new BodyRoom();

  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    if (request.body !== UNREAD) return next.handle();
    const handle = (bytes) => {
      request.body = parseJson(bytes);
      // The request outlives its room.
      return lastValueFrom(next.handle()).finally(() => (request.body = undefined));
    };
    return from(this.#read(request, handle));
  }

  async #read({ raw, headers, routeOptions, caller }, handle) {
    const limit = routeOptions.config.bodyLimit ?? DEFAULT_BODY_LIMIT;
    const size = Number(headers['content-length'] ?? limit);
    if (size > limit) throw bodyTooLarge(limit);

    // A small body needs no room, and a client that only announces a large one takes none.
    const start = await readUpTo(raw, Math.min(size, DEFAULT_BODY_LIMIT));
    if (start.length > limit) throw bodyTooLarge(limit);
    if (start.length <= DEFAULT_BODY_LIMIT) return handle(start);

    return this.#room.forBytes(caller?.accountId, size, async () => {
      const bytes = await readUpTo(raw, size, start);
      if (bytes.length > limit) throw bodyTooLarge(limit);
      return this.#room.onHeap(bytes.length, () => handle(bytes));
    });
  }
}

/** Reads JSON bodies, up to the `bodyLimit` of a route's `@RouteConfig` or else the default. */
export function acceptJsonBodies(app) {
  const fastify = app.getHttpAdapter().getInstance();
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('application/json', (_request, _stream, done) => done(null, UNREAD));
  fastify.addHook('onSend', ({ raw, refusal }, _reply, _payload, done) => {
    if (refusal && !raw.complete) discardRest(raw).then(done);
    else done();
  });
  app.useGlobalInterceptors(new JsonBodyInterceptor());
}
