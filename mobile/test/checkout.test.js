import { PLANS } from '@postlark/contract';
import { createFakeClient } from '../../dev/mobile/fakeClient';
import { account, entitlement } from '../../dev/mobile/fakeRecords';
import { upgradeOffer } from '../src/features/Account/plans';
import { buyProduct, restorePurchase } from '../src/services/Account/checkout';
import { ApiError } from '../src/services/Api/apiError';

const { productId } = PLANS.paid_tier_2;
const failing = (name, status) => () => Promise.reject(new ApiError(name, { status }));

const services = ({ api, purchases }) => ({
  api: { ...createFakeClient(), getAccount: async () => ({ ...account, plan: 'paid_tier_2' }), ...api },
  purchases: {
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: 'receipt' })),
    restore: async () => ({ productId, receipt: 'receipt' }),
    ...purchases,
  },
});

test.each([
  ['the server reports the plan', {}, 'confirmed', 'confirmed'],
  [
    'the server still reports the old plan',
    { api: { getAccount: async () => account } },
    'unconfirmed',
    'unconfirmed',
  ],
  ['the report is lost', { api: { reportPurchase: failing('timeout') } }, 'unconfirmed', 'unconfirmed'],
  [
    'the receipt is another account’s',
    { api: { reportPurchase: failing('receipt_in_use', 409) } },
    'inUse',
    'inUse',
  ],
  [
    'the receipt is refused',
    { api: { reportPurchase: failing('validation_error', 400) } },
    'rejected',
    'rejected',
  ],
  [
    'the store is away',
    { purchases: { purchase: failing('store'), restore: failing('store') } },
    'failed',
    'storeAway',
  ],
])('buying and restoring when %s', async (_when, changes, bought, restored) => {
  expect((await buyProduct(services(changes), productId)).outcome).toBe(bought);
  expect((await restorePurchase(services(changes))).outcome).toBe(restored);
});

test.each([
  ['is away', failing('offline')],
  ['has no verifier', async () => ({ ...entitlement, purchasesAvailable: false })],
])('nobody pays while the server %s', async (_state, getEntitlement) => {
  const given = services({ api: { getEntitlement } });
  await Promise.allSettled([buyProduct(given, productId)]);
  expect(given.purchases.purchase).not.toHaveBeenCalled();
});

test('a session that ends during a purchase still signs out', async () => {
  const given = services({ api: { reportPurchase: failing('invalid_token', 401) } });
  await expect(buyProduct(given, productId)).rejects.toMatchObject({ status: 401 });
});

test.each([
  [{}, true, true, account.supportEmail],
  [{}, false, false, account.supportEmail],
  [{ plan: 'paid_tier_2' }, true, false, account.supportEmail],
  [{ role: 'member' }, true, false, account.verifiedAddress],
])('the offer to %j, with a store: %s', (changes, hasStore, canBuy, whomToAsk) => {
  expect(upgradeOffer({ ...account, ...changes }, hasStore)).toEqual({ canBuy, whomToAsk });
});
