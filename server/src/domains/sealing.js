import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_END = 12;
const TAG_END = NONCE_END + 16;

const cipherKey = (secretKey) => Buffer.from(hkdfSync('sha256', secretKey, '', 'postlark dkim keys', 32));

/** Encrypts bytes under SECRET_KEY, as nonce, tag and ciphertext. */
export function seal(bytes, secretKey) {
  const nonce = randomBytes(NONCE_END);
  const cipher = createCipheriv(CIPHER, cipherKey(secretKey), nonce);
  const ciphertext = Buffer.concat([cipher.update(bytes), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function unseal(sealed, secretKey) {
  const decipher = createDecipheriv(CIPHER, cipherKey(secretKey), sealed.subarray(0, NONCE_END));
  decipher.setAuthTag(sealed.subarray(NONCE_END, TAG_END));
  return Buffer.concat([decipher.update(sealed.subarray(TAG_END)), decipher.final()]);
}
