import { apiKeySchema } from '@postlark/contract';
import { randomUUID } from 'expo-crypto';
import { isSameForm } from '../../features/Keys/keyAttempts';
import { isActive, isNameTaken, isSameName } from '../../features/Keys/keyRules';
import { serverNow } from '../Clock/serverClock';

// The server gives these only after it has looked for an earlier key, unlike a 429, say.
const FINAL_REFUSALS = ['key_name_taken', 'validation_error'];

/**
 * Makes keys over a connection that can lose any request or answer. An attempt is noted before it is
 * sent, and is settled before another begins. After a rejection, the same call is safe to repeat.
 * @param {object} parts
 * @param {import('../Api/apiClient').ApiClient} parts.api
 * @param {{ read: () => object, update: (changes: object) => void }} parts.attempts as in `keyAttemptsSchema`
 * @param {(key: object) => void} parts.onKey hears of each key that is made, found or revoked
 * @param {(secret: string) => void} parts.onSecret the only way out for a secret
 */
export function createKeyMaker({ api, attempts, onKey, onSecret }) {
  const drop = (attempt) => attempts.update({ open: null, dropped: [...attempts.read().dropped, attempt] });

  async function post({ form, idempotencyKey }) {
    const answer = await api.createKey(form, { idempotencyKey }).catch((error) => {
      if (error.name !== 'key_already_created') throw error;
      return { key: apiKeySchema.parse(error.details.key) };
    });
    onKey(answer.key);
    return answer;
  }

  async function send(attempt) {
    const isRepeat = attempts.read().open !== null;
    attempts.update({ open: attempt });
    const { key, secret } = await post(attempt).catch((error) => {
      if (!isRepeat && !error.isTransient) attempts.update({ open: null });
      else if (FINAL_REFUSALS.includes(error.name)) drop(attempt);
      throw error;
    });

    if (secret) {
      onSecret(secret);
      const dropped = attempts.read().dropped.filter(({ form }) => !isSameName(form.name, key.name));
      attempts.update({ open: null, dropped });
      return key;
    }
    attempts.update({ open: isActive(key) ? { ...attempt, key } : null });
    return isActive(key) ? null : begin(attempt.form);
  }

  const begin = (form) => send({ form, idempotencyKey: randomUUID(), startedAt: serverNow() });

  /** Asks the list first, since repeating a request that never arrived would make the key. */
  async function findKeyOf(attempt) {
    const { items } = await api.listKeys();
    if (!isNameTaken(attempt.form.name, items)) return null;
    // The key of that name could be a teammate's. Only the repeat can tell.
    const { key } = await post(attempt).catch((error) => {
      if (!FINAL_REFUSALS.includes(error.name)) throw error;
      return {};
    });
    return key && isActive(key) ? key : null;
  }

  /** Notes the open attempt's live key and gives it, or drops the attempt if it has none. */
  async function investigate(attempt) {
    const key = await findKeyOf(attempt);
    if (key) attempts.update({ open: { ...attempt, key } });
    else drop(attempt);
    return key;
  }

  async function revoke({ id }) {
    onKey(await api.revokeKey(id));
    attempts.update({ open: null });
  }

  return {
    /**
     * Resolves to the new key, or to null on finding that an earlier try made one. The next call
     * replaces that one.
     */
    async make(form) {
      const { open } = attempts.read();
      if (open?.key) await revoke(open.key);
      else if (open && isSameForm(open.form, form)) return send(open);
      else if (open && (await investigate(open))) return null;
      return begin(form);
    },

    /** Ends the open attempt, and revokes its key if it made one. */
    async giveUp() {
      const { open } = attempts.read();
      const key = open.key ?? (await investigate(open));
      if (key) await revoke(key);
    },
  };
}
