import { apiKeySchema, DAY_MS, MINUTE_MS, newKeySchema } from '@postlark/contract';
import { z } from 'zod';
import { isActive } from './keyRules';

const attemptSchema = z.object({
  form: newKeySchema,
  idempotencyKey: z.string(),
  startedAt: z.number(),
  key: apiKeySchema.optional(),
});

/**
 * Tries at a new key that brought no secret, and so may have left a key that nobody holds. `open` is
 * the one still to be settled, with its `key` once that is known to exist. A `dropped` one had made
 * none when the user moved on, though its request might yet arrive.
 */
export const keyAttemptsSchema = z.object({
  open: attemptSchema.nullable(),
  dropped: z.array(attemptSchema),
});

export const NO_ATTEMPTS = { open: null, dropped: [] };

export const isSameForm = (one, other) => one.name === other.name && one.permission === other.permission;

function looksMadeBy(key, attempt) {
  const delay = Date.parse(key.createdAt) - attempt.startedAt;
  return isSameForm(key, attempt.form) && delay > -MINUTE_MS && delay < DAY_MS;
}

/** A guess from names and times: enough to warn by, but not to revoke by. */
export const seemsStranded = (key, { open, dropped }) =>
  isActive(key) &&
  !key.lastUsedAt &&
  [open, ...dropped].some((attempt) => attempt && looksMadeBy(key, attempt));
