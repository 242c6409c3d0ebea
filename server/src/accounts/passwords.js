import { hash, verify } from '@node-rs/argon2';
import { characterCount } from '@postlark/contract';
import { z } from 'zod';

export const NEW_PASSWORD_MESSAGES = {
  passwordMissing: 'Choose a password.',
  passwordTooLong: 'Use a password of at most 1,024 characters.',
  passwordTooShort: 'Use a password of 8 characters or more.',
};

export const newPasswordSchema = z
  .string(NEW_PASSWORD_MESSAGES.passwordMissing)
  .max(1024, NEW_PASSWORD_MESSAGES.passwordTooLong)
  .refine((password) => characterCount(password) >= 8, NEW_PASSWORD_MESSAGES.passwordTooShort);

// Keyboards differ in how they encode an accent, and the password is the same.
const canonical = (password) => password.normalize('NFKC');

/** Argon2id at the library's defaults, which are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password) => hash(canonical(password));

/** With no hash to check against it takes as long, so that timing doesn't tell who has an account. */
export async function isPasswordRight(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}
