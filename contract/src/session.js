import { z } from 'zod';
import { INPUT_MESSAGES } from './errors.js';
import { id, time } from './fields.js';

export const ACCESS_TOKEN_START = 'pl_session_';

/** A user's address: trimmed, and the same in any letter case. */
export const userEmailSchema = z
  .string(INPUT_MESSAGES.emailRequired)
  .trim()
  .toLowerCase()
  .min(1, { error: INPUT_MESSAGES.emailRequired, abort: true })
  .max(254, { error: INPUT_MESSAGES.emailInvalid, abort: true })
  .regex(z.regexes.html5Email, INPUT_MESSAGES.emailInvalid);

export const signInSchema = z.object({
  email: userEmailSchema,
  password: z.string(INPUT_MESSAGES.passwordRequired).min(1, INPUT_MESSAGES.passwordRequired),
});

export const sessionSchema = z.object({
  userId: id,
  email: z.string(),
  accessToken: z.string(),
  expiresAt: time,
});

export const signedOutSchema = z.object({ signedOut: z.literal(true) });
