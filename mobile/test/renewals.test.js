import { PLANS } from '@postlark/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import * as records from '../../dev/mobile/fakeRecords';
import { accountQuery } from '../src/services/Account/accountQueries';
import { ApiError } from '../src/services/Api/apiError';
import { pauseBackgroundCalls } from '../src/services/Query/connectivity';
import { createRuntime } from '../src/services/runtime';
import { fakeServices } from './support/fakeServices';

const { productId } = PLANS.paid_tier_1;
const RENEWED = { productId, active: true, expiresAt: '2027-03-04T09:00:00.000Z', receipt: 'march' };
const LAPSED = { plan: 'free', renewsAt: null };

// The stand-ins answer with no timer, so one turn of the event loop ends their work.
const settle = () => new Promise(setImmediate);

async function comeToFront() {
  focusManager.setFocused(false);
  await settle();
  focusManager.setFocused(true);
  await settle();
}

let stop;
async function launch({ account, held = RENEWED, known, report } = {}) {
  stop?.();
  const services = fakeServices();
  const api = Object.assign(services.api, {
    getAccount: async () => ({ ...records.account, ...account }),
    getEntitlement: jest.fn(async () => ({ ...records.entitlement, ...known })),
    reportPurchase: jest.fn(report ?? services.api.reportPurchase),
  });
  const purchases = { getEntitlement: jest.fn(async () => held) };
  const runtime = createRuntime({ ...services, purchases }, {});
  stop = runtime.start();
  await settle();
  await runtime.queryClient.query(accountQuery(api));
  await settle();
  return { ...runtime.services, queryClient: runtime.queryClient };
}

function expectNoRequest({ getEntitlement, reportPurchase }) {
  expect(getEntitlement).not.toHaveBeenCalled();
  expect(reportPurchase).not.toHaveBeenCalled();
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => stop());

test.each([
  ['still runs', {}],
  ['has lapsed', LAPSED],
])('a renewal is reported once at launch when the plan %s', async (_state, account) => {
  const { api, queryClient } = await launch({ account });
  expect(queryClient.getQueryState(['account']).isInvalidated).toBe(true);
  await comeToFront();
  expect(api.reportPurchase.mock.calls).toEqual([[{ productId, receipt: 'march' }]]);
});

test.each([
  ['the account shows the same period', { held: { ...RENEWED, expiresAt: records.account.renewsAt } }],
  ['the store holds nothing', { held: null }],
  ['the subscription has ended', { held: { ...RENEWED, active: false }, account: LAPSED }],
  ['a member is signed in', { account: { role: 'member' } }],
])('nothing is asked when %s', async (_when, state) => {
  const { api } = await launch(state);
  await comeToFront();
  expectNoRequest(api);
});

test('a renewal is reported on coming to the front, but not while a key is revealed', async () => {
  const { api, purchases } = await launch({ held: null });
  purchases.getEntitlement.mockResolvedValue(RENEWED);
  const endReveal = pauseBackgroundCalls();
  await comeToFront();
  endReveal();
  expectNoRequest(api);

  await comeToFront();
  expect(api.reportPurchase).toHaveBeenCalledTimes(1);
});

test('a lost report is made again', async () => {
  const { api } = await launch({ report: () => Promise.reject(new ApiError('timeout')) });
  await comeToFront();
  expect(api.reportPurchase).toHaveBeenCalledTimes(2);
});

test('a refused receipt is not offered again, even after a restart', async () => {
  const { api } = await launch({
    report: () => Promise.reject(new ApiError('receipt_in_use', { status: 409 })),
  });
  expect(api.reportPurchase).toHaveBeenCalledTimes(1);
  expectNoRequest((await launch()).api);
});

test('an account that never had a paid plan does not take the store’s subscription unasked', async () => {
  const { api } = await launch({ account: LAPSED, known: { productId: null } });
  expect(api.reportPurchase).not.toHaveBeenCalled();
});

test('a sign-out while the store is answering leaves the receipt unsent', async () => {
  const { api, purchases, session } = await launch({ held: null });
  purchases.getEntitlement.mockImplementation(() => session.signOut().then(() => RENEWED));
  await comeToFront();
  expectNoRequest(api);
});
