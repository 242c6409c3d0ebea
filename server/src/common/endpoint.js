import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  Param,
  ParseUUIDPipe,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiDefaultResponse, ApiOperation, ApiParam, ApiResponse } from '@nestjs/swagger';
import { errorSchema } from '@postlark/contract';
import { notFound } from './api-error.js';

/**
 * @typedef {object} Caller Who made a request.
 * @property {'owner' | 'member' | 'full' | 'sending'} kind a user's role, or a key's permission
 * @property {string} id the session's or the key's
 * @property {string} accountId
 * @property {string} [email] a user's
 */

/** Who may call a route. A route that names none of these is closed. */
export const Callers = {
  anyone: { description: 'anyone' },
  users: { kinds: ['owner', 'member'], description: 'a signed-in user' },
  owner: { kinds: ['owner'], description: 'the account’s signed-in owner' },
  usersAndFullKeys: {
    kinds: ['owner', 'member', 'full'],
    description: 'a signed-in user or a full-access key',
  },
  // Sending is bounded by the quota, so it has no rate limit.
  senders: { kinds: ['full', 'sending'], description: 'an API key', unlimited: true },
};

export const CALLERS = Symbol('callers');

export const Allow = (callers) => SetMetadata(CALLERS, callers);

/** Declares who may call a JSON route, and describes it in the OpenAPI document. */
export const Endpoint = (summary, { callers, answer, status = 200 }) =>
  applyDecorators(
    Allow(callers),
    HttpCode(status),
    ApiOperation({ summary, description: `Called by ${callers.description}.` }),
    ApiResponse({ status, description: 'Success', standardSchema: answer }),
    ApiDefaultResponse({ description: 'An error', standardSchema: errorSchema }),
    ...(callers === Callers.anyone ? [] : [ApiBearerAuth()]),
  );

/** Binds the request's {@link Caller}. */
export const CurrentCaller = createParamDecorator((_, context) => context.switchToHttp().getRequest().caller);

/** Binds the path's `:id`. Nothing can have a malformed id, so that is a 404 too. */
export const IdOf = (thing) => (target, method, index) => {
  Param('id', new ParseUUIDPipe({ exceptionFactory: () => notFound(thing) }))(target, method, index);
  const describe = ApiParam({ name: 'id', description: `The ${thing}’s id`, type: 'string', format: 'uuid' });
  describe(target, method, Object.getOwnPropertyDescriptor(target, method));
};
