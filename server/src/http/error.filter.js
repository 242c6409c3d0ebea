import { Catch, HttpException } from '@nestjs/common';
import { ApiError, notFound } from '../common/api-error.js';
import { isDatabaseAway } from '../database/availability.js';
import { bodyTooLarge } from './json-bodies.js';

const notJson = () =>
  new ApiError('validation_error', 'Send JSON, with the header "Content-Type: application/json".');

function fromFramework(exception, request) {
  switch (exception.getStatus()) {
    case 404:
      return notFound('route');
    case 413:
      // Fastify itself reads only forms.
      return request.routeOptions.config.isPage ? bodyTooLarge(request.routeOptions.bodyLimit) : notJson();
    case 415:
      return notJson();
    default:
      return new ApiError('validation_error', exception.message);
  }
}

function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException) return fromFramework(error, request);
  if (isDatabaseAway(error)) {
    return new ApiError('unavailable', 'Postlark is unavailable for the moment. Try again.', {
      retryAfterMs: 5000,
    });
  }
  return new ApiError('internal_error', 'Something went wrong on our side.');
}

export const sendError = (reply, { statusCode, headers, body }) =>
  reply.status(statusCode).headers(headers).send(body);

/** Gives every failure the one error shape, and logs those that are not the caller's doing. */
@Catch()
export class ErrorFilter {
  constructor(log) {
    this.log = log;
  }

  catch(err, host) {
    const request = host.switchToHttp().getRequest();
    request.refusal = toApiError(err, request);
    if (request.refusal.statusCode >= 500)
      this.log.error({ err, route: request.routeOptions.url }, 'a request failed');
    // A web page's route brings its own way to show a refusal.
    const send = request.routeOptions.config.sendError ?? sendError;
    send(host.switchToHttp().getResponse(), request.refusal);
  }
}
