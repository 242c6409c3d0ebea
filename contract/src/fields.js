import { z } from 'zod';

export const id = z.uuid();
export const count = z.int().nonnegative();
export const time = z.iso.datetime();

/** A lower-case enum that also takes its words in capitals, or with spaces around them. */
export const anyCase = (schema) =>
  z.preprocess((value) => (typeof value === 'string' ? value.trim().toLowerCase() : value), schema);
