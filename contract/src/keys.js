import { z } from 'zod';
import { INPUT_MESSAGES } from './errors.js';
import { anyCase, id, time } from './fields.js';
import { characterCount, isSingleLine } from './text.js';

export const KEY_SECRET_START = 'sk_live_';
export const KEY_NAME_MAX = 50;
export const MAX_ACTIVE_KEYS = 100;
export const KEY_PERMISSIONS = ['sending', 'full'];

// Soft hyphens, zero-width spaces and direction marks come along with pasted text.
const UNSEEN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;

/** A key's name as it is stored and counted. Two names clash when `foldCase` makes them equal. */
export const normalizeKeyName = (name) =>
  name.replace(UNSEEN, '').normalize('NFC').replace(/\s+/g, ' ').trim();

export const newKeySchema = z.object({
  name: z
    .string(INPUT_MESSAGES.keyNameRequired)
    .overwrite(normalizeKeyName)
    .min(1, INPUT_MESSAGES.keyNameRequired)
    .refine((name) => characterCount(name) <= KEY_NAME_MAX, INPUT_MESSAGES.keyNameTooLong)
    .refine(isSingleLine, INPUT_MESSAGES.keyNameNotPlain)
    .describe(`1 to ${KEY_NAME_MAX} characters, unique among active keys in any letter case`),
  permission: anyCase(z.enum(KEY_PERMISSIONS)),
});

export const apiKeySchema = z.object({
  id,
  name: z.string(),
  prefix: z.string().describe('The secret’s first 12 characters'),
  permission: z.enum(KEY_PERMISSIONS),
  createdAt: time,
  lastUsedAt: time.nullable().describe('Right to the minute'),
  revokedAt: time.nullable(),
});

export const keyListSchema = z.object({
  items: z.array(apiKeySchema).describe('Active keys first, then revoked ones; newest first in each'),
});

export const newKeyResultSchema = z.object({
  key: apiKeySchema,
  secret: z.string().describe('Given this once, and stored nowhere'),
});
