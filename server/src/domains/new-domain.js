import { generateKeyPair, randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { nextCheckAfter } from './domain-state.js';
import { seal } from './sealing.js';

/**
 * A pending domain's row. Its key and selector are its own, so only the account whose DKIM record is
 * published can verify a name, and several accounts can publish theirs side by side.
 * @param {{ accountId: string, name: string, createdAt: Date }} fields
 */
export async function newDomain(fields, secretKey) {
  const { publicKey, privateKey } = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'der' },
  });
  return {
    id: randomUUID(),
    state: 'pending',
    dkimSelector: `postlark-${randomBytes(4).toString('hex')}`,
    dkimPublicKey: publicKey.toString('base64'),
    sealedDkimKey: seal(privateKey, secretKey),
    findings: {},
    dkimLostAt: null,
    lastCheckedAt: null,
    nextCheckAt: nextCheckAfter(fields.createdAt, 'pending'),
    ...fields,
  };
}
