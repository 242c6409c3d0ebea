import helmet from '@fastify/helmet';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { MINUTE_MS } from '@postlark/contract';
import { LogController } from 'fastify';
import { ApiError, notFound } from '../common/api-error.js';
import { ErrorFilter, sendError } from './error.filter.js';
import { acceptJsonBodies, DEFAULT_BODY_LIMIT } from './json-bodies.js';
import { serveOpenApi } from './openapi.js';
import { validationPipe } from './validation.js';

const routerRefusal = ({ code }) =>
  code === 'FST_ERR_BAD_URL' ? new ApiError('validation_error', 'The URL is malformed.') : notFound('route');

/** Node itself turns away a request that it cannot read, so there is only the socket to answer on. */
function refuseUnreadable({ code }, socket) {
  const fault =
    code === 'HPE_HEADER_OVERFLOW' ? 'has over 16 KB of URL and headers' : 'is malformed or incomplete';
  const body = JSON.stringify(new ApiError('validation_error', `The request ${fault}.`).body);
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  if (socket.writable) socket.write(`HTTP/1.1 400 Bad Request\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

/** The Nest application, with everything that all routes share. */
export async function createHttpApp(rootModule, { settings, clock, log }) {
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    // Fastify would log each URL, and those carry mailed links' tokens and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: ['loopback', ...settings.TRUSTED_PROXIES],
    bodyLimit: DEFAULT_BODY_LIMIT,
    // This includes a large body's wait for room.
    requestTimeout: 5 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, routerRefusal(error)),
    clientErrorHandler: refuseUnreadable,
  });
  const app = await NestFactory.create(rootModule, adapter, {
    logger: false,
    abortOnError: false,
    bodyParser: false,
  });
  const fastify = adapter.getInstance();

  await app.register(helmet);
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Date'],
    maxAge: 7200,
  });
  fastify.decorateRequest('caller', null).decorateRequest('refusal', null);
  fastify.addHook('onSend', (request, reply, _payload, done) => {
    if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
    // The app sets its own clock by Date, so it comes from the clock that dates the data.
    reply.header('Date', clock.now().toUTCString());
    log.debug(
      { method: request.method, route: request.routeOptions.url, status: reply.statusCode },
      'answered',
    );
    done();
  });

  acceptJsonBodies(app);
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter(log));
  serveOpenApi(app);
  return app;
}
