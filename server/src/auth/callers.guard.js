import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS_TOKEN_START } from '@postlark/contract';
import { ApiError } from '../common/api-error.js';
import { CALLERS, Callers } from '../common/endpoint.js';
import { Settings } from '../common/settings.js';
import { bearerOf } from '../common/tokens.js';
import { RateLimits } from '../database/rate-limits.js';
import { KeyAuthenticator } from '../keys/key-authenticator.js';
import { SessionsService } from '../sessions/sessions.service.js';

/** Stands before every route: finds out who is calling, and whether the route admits them. */
@Injectable()
@Dependencies(Reflector, SessionsService, KeyAuthenticator, RateLimits, Settings)
export class CallersGuard {
  constructor(reflector, sessions, keys, rateLimits, settings) {
    Object.assign(this, { reflector, sessions, keys });
    this.limitRate = rateLimits.limiter('requests', { limit: settings.REQUESTS_PER_MINUTE, seconds: 60 });
  }

  async canActivate(context) {
    const admitted = this.reflector.get(CALLERS, context.getHandler());
    if (!admitted) throw new ApiError('forbidden', 'This route is closed.');
    if (admitted === Callers.anyone) return true;

    const request = context.switchToHttp().getRequest();
    const caller = await this.#authenticate(bearerOf(request), admitted);
    if (!admitted.kinds.includes(caller.kind)) {
      throw new ApiError('forbidden', `Only ${admitted.description} can do this.`);
    }
    if (!admitted.unlimited) await this.limitRate(caller.id);
    request.caller = caller;
    return true;
  }

  #authenticate(bearer, admitted) {
    if (bearer.startsWith(ACCESS_TOKEN_START)) return this.sessions.authenticate(bearer);
    const isMeantAsKey = bearer.startsWith('sk_') || admitted === Callers.senders;
    if (bearer && isMeantAsKey) return this.keys.authenticate(bearer);
    const message = `This route is for ${admitted.description}, named in the header "Authorization: Bearer …".`;
    throw new ApiError(isMeantAsKey ? 'invalid_api_key' : 'invalid_token', message);
  }
}
