import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { foldCase, MAX_ACTIVE_KEYS } from '@postlark/contract';
import { IsNull } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { fingerprintOf } from '../accounts/idempotency-key.js';
import { IdempotencyService } from '../accounts/idempotency.service.js';
import { ApiError, notFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { sha256 } from '../common/tokens.js';
import { NoticesService } from '../mail/notices.service.js';
import { ApiKey } from './api-key.entity.js';
import { generateSecret, prefixOf } from './key-secret.js';
import { newKeyNotice } from './new-key-notice.js';

function present({ id, name, prefix, permission, createdAt, lastUsedAt = null, revokedAt = null }) {
  return { id, name, prefix, permission, createdAt, lastUsedAt, revokedAt };
}

@Injectable()
@Dependencies(getRepositoryToken(ApiKey), AccountsService, IdempotencyService, NoticesService, Clock)
export class KeysService {
  constructor(keys, accounts, idempotency, notices, clock) {
    Object.assign(this, { keys, accounts, idempotency, notices, clock });
  }

  async list(accountId) {
    const order = { revokedAt: { direction: 'DESC', nulls: 'FIRST' }, createdAt: 'DESC', id: 'DESC' };
    return { items: (await this.keys.find({ where: { accountId }, order })).map(present) };
  }

  /** The answer is the only place that the secret ever goes. */
  create(caller, form, idempotencyKey) {
    const fingerprint = fingerprintOf(idempotencyKey, form);
    return this.accounts.withLock(caller.accountId, async (locked) => {
      const { manager, account, now } = locked;
      const answers = await this.idempotency.open(locked, 'POST /keys', [fingerprint]);
      const earlier = answers.recall(fingerprint);
      if (earlier) throw await this.#alreadyCreated(manager, earlier.keyId);

      const secret = generateSecret();
      const key = {
        ...form,
        id: randomUUID(),
        accountId: account.id,
        foldedName: foldCase(form.name),
        prefix: prefixOf(secret),
        secretHash: sha256(secret),
        createdAt: now,
      };
      await this.#requireRoomFor(manager, key);
      await manager.insert(ApiKey, key);
      answers.remember(fingerprint, { keyId: key.id });
      await answers.save();
      await this.notices.enqueue(manager, [
        newKeyNotice({ to: account.verifiedAddress, key, madeBy: caller.email }),
      ]);
      return { key: present(key), secret };
    });
  }

  async revoke(accountId, id) {
    await this.keys.update({ id, accountId, revokedAt: IsNull() }, { revokedAt: this.clock.now() });
    const key = await this.keys.findOneBy({ id, accountId });
    if (!key) throw notFound('key');
    return present(key);
  }

  async #alreadyCreated(manager, id) {
    const message = 'This request already created a key, and its secret cannot be given again.';
    return new ApiError('key_already_created', message, {
      key: present(await manager.findOneBy(ApiKey, { id })),
    });
  }

  async #requireRoomFor(manager, { accountId, foldedName }) {
    const [{ active, taken }] = await manager.query(
      `SELECT count(*) AS active, bool_or(folded_name = $2) AS taken
       FROM api_keys WHERE account_id = $1 AND revoked_at IS NULL`,
      [accountId, foldedName],
    );
    if (taken) throw new ApiError('key_name_taken', 'An active key already has this name.');
    if (active >= MAX_ACTIVE_KEYS) {
      throw new ApiError(
        'validation_error',
        `An account can have ${MAX_ACTIVE_KEYS} active keys. Revoke one first.`,
      );
    }
  }
}
