import { addMs, DAY_MS, PLANS } from '@postlark/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { readLocalReceipt, writeLocalReceipt } from '../local-receipts';

const RECEIPT_KEY = 'dev/store/receipt';
const PENDING_KEY = 'dev/store/pending';
const PAYMENT_MS = 600;
const PERIOD_MS = 30 * DAY_MS;

const PRODUCTS = [
  { productId: PLANS.paid_tier_1.productId, price: '$9.99' },
  { productId: PLANS.paid_tier_2.productId, price: '$49.99' },
];

async function subscribe(productId) {
  const expiresAt = addMs(Date.now(), PERIOD_MS);
  const receipt = writeLocalReceipt({ subscriptionId: randomUUID(), productId, expiresAt });
  await AsyncStorage.setItem(RECEIPT_KEY, receipt);
  await AsyncStorage.removeItem(PENDING_KEY);
  return receipt;
}

/**
 * A store that charges nothing and remembers its last sale on the device. `outcome` says how purchases end:
 * `purchased`, `pending` (until `approvePending`), `failed` or `cancelled`.
 * @type {import('@postlark/mobile/src/services/Device/purchases').Purchases & { outcome: string, renew: Function, approvePending: Function }}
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
    return held?.active ? { productId: held.productId, receipt: held.receipt } : null;
  },

  async getEntitlement() {
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    const sale = readLocalReceipt(receipt);
    if (!sale) return null;
    const { productId, expiresAt } = sale;
    return { productId, receipt, active: expiresAt > Date.now(), expiresAt: expiresAt.toISOString() };
  },

  async renew() {
    const sale = readLocalReceipt(await AsyncStorage.getItem(RECEIPT_KEY));
    const expiresAt = addMs(sale.expiresAt, PERIOD_MS);
    await AsyncStorage.setItem(RECEIPT_KEY, writeLocalReceipt({ ...sale, expiresAt }));
  },

  async approvePending() {
    const productId = await AsyncStorage.getItem(PENDING_KEY);
    if (productId) await subscribe(productId);
  },
};
