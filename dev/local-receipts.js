// What the local store issues and the local verifier reads. Nothing is signed, so anyone can write one.
const FORMAT = /^local:([\w-]{1,100}):([\w.]+):(\d{1,14})$/;

/**
 * @param {object} purchase
 * @param {string} purchase.subscriptionId letters, digits, `_` and `-`; unique, and kept by each renewal
 * @param {string} purchase.productId
 * @param {Date} purchase.expiresAt
 */
export const writeLocalReceipt = ({ subscriptionId, productId, expiresAt }) =>
  `local:${subscriptionId}:${productId}:${expiresAt.getTime()}`;

/** Gives what {@link writeLocalReceipt} was given, or null for any other text. */
export function readLocalReceipt(receipt) {
  const [matched, subscriptionId, productId, expiresAtMs] = FORMAT.exec(receipt) ?? [];
  return matched ? { subscriptionId, productId, expiresAt: new Date(Number(expiresAtMs)) } : null;
}
