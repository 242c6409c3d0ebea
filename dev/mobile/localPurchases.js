import { DAY_MS, PLANS } from '@postlark/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { readLocalReceipt, writeLocalReceipt } from '../local-receipts';

const RECEIPT_KEY = 'dev/store/receipt';
const PENDING_KEY = 'dev/store/pending';
const PAYMENT_MS = 600;

const PRODUCTS = [
  { productId: PLANS.paid_tier_1.productId, price: '$9.99' },
  { productId: PLANS.paid_tier_2.productId, price: '$49.99' },
];

async function subscribe(productId) {
  const expiresAt = new Date(Date.now() + 30 * DAY_MS);
  const receipt = writeLocalReceipt({ subscriptionId: randomUUID(), productId, expiresAt });
  await AsyncStorage.setItem(RECEIPT_KEY, receipt);
  await AsyncStorage.removeItem(PENDING_KEY);
  return receipt;
}

/**
 * A store that charges nothing and remembers its last sale on the device. `outcome` says how purchases end:
 * `purchased`, `pending` (until `approvePending`), `failed` or `cancelled`.
 * @type {import('@postlark/mobile/src/services/Device/purchases').Purchases & { outcome: string, approvePending: Function }}
 */
export const localPurchases = {
  outcome: 'purchased',

  getProducts: async () => PRODUCTS,

  async purchase(productId) {
    await new Promise((resolve) => setTimeout(resolve, PAYMENT_MS));
    const status = localPurchases.outcome;
    if (status === 'pending') await AsyncStorage.setItem(PENDING_KEY, productId);
    return status === 'purchased' ? { status, receipt: await subscribe(productId) } : { status };
  },

  async restore() {
    const held = await localPurchases.getEntitlement();
    return held?.active
      ? { productId: held.productId, receipt: await AsyncStorage.getItem(RECEIPT_KEY) }
      : null;
  },

  async getEntitlement() {
    const sale = readLocalReceipt(await AsyncStorage.getItem(RECEIPT_KEY));
    if (!sale) return null;
    const { productId, expiresAt } = sale;
    return { productId, active: expiresAt > Date.now(), expiresAt: expiresAt.toISOString() };
  },

  async approvePending() {
    const productId = await AsyncStorage.getItem(PENDING_KEY);
    if (productId) await subscribe(productId);
  },
};
