import { createParamDecorator } from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';
import { invalidInput } from '../common/api-error.js';
import { sha256 } from '../common/tokens.js';

const MAX_LENGTH = 256;

/** Binds the optional Idempotency-Key header. */
export const IdempotencyKey = createParamDecorator((_, context) => {
  const key = context.switchToHttp().getRequest().headers['idempotency-key'];
  if (key?.length > MAX_LENGTH)
    throw invalidInput({ 'Idempotency-Key': `Use at most ${MAX_LENGTH} characters.` });
  return key;
});

export const ApiIdempotencyKey = (description) =>
  ApiHeader({
    name: 'Idempotency-Key',
    required: false,
    description,
    schema: { type: 'string', maxLength: MAX_LENGTH },
  });

/**
 * What tells a repeated request from a new one.
 * @param {object} body as validated, so that its fields' order and spacing make no difference
 * @returns {{ key: string, bodyHash: string } | undefined} nothing for a request with no key
 */
export const fingerprintOf = (key, body) =>
  key ? { key, bodyHash: sha256(JSON.stringify(body)) } : undefined;
