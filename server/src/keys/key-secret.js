import { randomInt } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { KEY_SECRET_START } from '@postlark/contract';

const BASE62 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const RANDOM_LENGTH = 43;
const CHECKSUM_LENGTH = 6;
const PREFIX_LENGTH = 12;
const SHAPE = new RegExp(`^${KEY_SECRET_START}([${BASE62}]{${RANDOM_LENGTH}})(.{${CHECKSUM_LENGTH}})$`);

const base62Digits = (length, digitAt) =>
  Array.from({ length }, (_, index) => BASE62[digitAt(index)]).join('');

function checksumOf(random) {
  const crc = crc32(random);
  return base62Digits(CHECKSUM_LENGTH, (index) => Math.floor(crc / 62 ** (CHECKSUM_LENGTH - 1 - index)) % 62);
}

/** `sk_live_`, 256 random bits in base62, and their CRC-32 in base62. */
export function generateSecret() {
  const random = base62Digits(RANDOM_LENGTH, () => randomInt(62));
  return KEY_SECRET_START + random + checksumOf(random);
}

/** False for a key that was cut short or mistyped. */
export function isWholeSecret(text) {
  const parts = SHAPE.exec(text);
  return parts !== null && checksumOf(parts[1]) === parts[2];
}

export const prefixOf = (secret) => secret.slice(0, PREFIX_LENGTH);
