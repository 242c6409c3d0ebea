import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { startOfUtcMinute } from '@postlark/contract';
import { ApiError } from '../common/api-error.js';
import { Batcher } from '../common/batcher.js';
import { Clock } from '../common/clock.js';
import { sha256 } from '../common/tokens.js';
import { ApiKey } from './api-key.entity.js';
import { isWholeSecret } from './key-secret.js';

const refusal = (message) => new ApiError('invalid_api_key', message);

/** Nothing is cached, so a revocation holds on the very next call in every process. */
@Injectable()
@Dependencies(getRepositoryToken(ApiKey), Clock)
export class KeyAuthenticator {
  #lookups = new Batcher(async (callers, secretHash) => callers.fill(await this.#use(secretHash)));

  constructor(keys, clock) {
    Object.assign(this, { keys, clock });
  }

  /** @returns {Promise<import('../common/endpoint.js').Caller>} */
  async authenticate(secret) {
    const key = await this.identify(secret);
    if (key?.revokedAt) throw refusal('This API key has been revoked.');
    if (key) return { id: key.id, kind: key.permission, accountId: key.accountId };
    throw refusal(
      isWholeSecret(secret)
        ? 'This API key is not known here.'
        : 'This API key looks incomplete or mistyped. Check that all of it was copied.',
    );
  }

  /** The key that has this secret, revoked or not. A damaged secret costs no look-up. */
  async identify(secret) {
    return isWholeSecret(secret) ? this.#lookups.add(null, sha256(secret)) : undefined;
  }

  async #use(secretHash) {
    const [key] = await this.keys.query(
      `SELECT id, account_id AS "accountId", permission, last_used_at AS "lastUsedAt", revoked_at AS "revokedAt"
       FROM api_keys WHERE secret_hash = $1`,
      [secretHash],
    );
    const now = this.clock.now();
    const isFirstUseThisMinute = key && !key.revokedAt && key.lastUsedAt < startOfUtcMinute(now);
    if (isFirstUseThisMinute) await this.keys.update(key.id, { lastUsedAt: now });
    return key;
  }
}
