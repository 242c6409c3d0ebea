import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { REFUSAL_REASONS } from '@postlark/contract';
import { LOG } from '../common/log.js';
import { bearerOf } from '../common/tokens.js';
import { KeyAuthenticator } from '../keys/key-authenticator.js';
import { RefusalsService } from '../usage/refusals.service.js';

/**
 * Counts each refused `POST /emails` against its key's account, before the refusal is sent. It is a
 * Fastify hook because a body of the wrong type is refused before any of Nest's handling.
 */
@Injectable()
@Dependencies(HttpAdapterHost, KeyAuthenticator, RefusalsService, LOG)
export class RefusalCounter {
  constructor(adapterHost, keys, refusals, log) {
    Object.assign(this, { adapterHost, keys, refusals, log });
  }

  onModuleInit() {
    this.adapterHost.httpAdapter.getInstance().addHook('onSend', (request, _reply, _payload, done) => {
      if (!request.refusal || !request.routeOptions.config.countsRefusals) return done();
      this.#count(request)
        .catch((err) => this.log.warn({ err }, 'a refused request was not counted'))
        .finally(done);
    });
  }

  async #count(request) {
    if (request.refusal.statusCode >= 500) return;
    const key = request.caller ?? (await this.keys.identify(bearerOf(request)));
    const reason = key?.revokedAt ? 'key_revoked' : request.refusal.name;
    if (key && REFUSAL_REASONS.includes(reason)) await this.refusals.count(key.accountId, reason);
  }
}
