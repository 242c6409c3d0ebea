import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { account, sends } from '../../dev/mobile/fakeRecords';
import { ApiError } from '../src/services/Api/apiError';
import { createRuntime } from '../src/services/runtime';
import { showToast } from '../src/utils/toast';
import { fakeServices } from './support/fakeServices';

jest.mock('../src/utils/toast');

const onPlanRequired = jest.fn();
const meta = { keepOffline: true };

async function launch() {
  const { queryClient, store, services } = createRuntime(fakeServices(), { onPlanRequired });
  await services.session.restore();
  const read = (options) =>
    queryClient
      .query({ queryKey: ['account'], queryFn: services.api.getAccount, meta, retry: false, ...options })
      .catch((error) => error);
  const write = (error, options) =>
    new MutationObserver(queryClient, { mutationFn: () => Promise.reject(error), ...options })
      .mutate()
      .catch(() => {});
  return { ...services, queryClient, store, read, write };
}

const restored = async (queryKey) => (await launch()).queryClient.getQueryState(queryKey);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});

describe('the disk cache', () => {
  test('restores an answer with its time, also after a failed refresh', async () => {
    const { api, read, queryClient } = await launch();
    await read();
    const { dataUpdatedAt } = queryClient.getQueryState(['account']);
    api.failWith(500);
    await read();
    expect(await restored(['account'])).toMatchObject({ data: account, dataUpdatedAt });
  });

  test('keeps only listed resources whose query opts in', async () => {
    const { read } = await launch();
    await read({ meta: undefined });
    await read({ queryKey: ['unlisted'] });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('keeps only a list’s first page', async () => {
    const page = { items: sends, nextCursor: 'next' };
    const { read } = await launch();
    await read({ queryKey: ['sends'], queryFn: () => page });
    await read({ queryKey: ['olderSends'], queryFn: () => page });
    expect((await restored(['sends'])).data).toEqual(page);
    expect(await restored(['olderSends'])).toBeUndefined();
  });

  test.each(['{"cut', 'null', '7', '{"queryKey":["account"],"payload":{},"fetchedAt":1}'])(
    'passes over the entry %s',
    async (text) => {
      await (await launch()).read();
      const [storageKey] = await AsyncStorage.getAllKeys();
      await AsyncStorage.setItem(storageKey, text);
      expect(await restored(['account'])).toBeUndefined();
    },
  );

  test('does not fail a read when it is full', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    expect(await (await launch()).read()).toEqual(account);
  });
});

test('signing out offline leaves nothing, not even a late answer', async () => {
  const { api, session, tokenStore, queryClient, store, read } = await launch();
  await read();
  let answer;
  const late = read({ queryFn: () => new Promise((resolve) => (answer = resolve)) });
  api.failWith('offline');
  await session.signOut();
  answer(account);
  await late;

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await tokenStore.load()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(store.getState().session).toEqual({ status: 'signedOut', user: null });
});

describe('a write', () => {
  test('opens Upgrade on a 402', async () => {
    await (await launch()).write(new ApiError('plan_required', { status: 402 }));
    expect(onPlanRequired).toHaveBeenCalledTimes(1);
  });

  test('fails at once while offline, with no Retry', async () => {
    onlineManager.setOnline(false);
    await (await launch()).write(new ApiError('offline'));
    expect(showToast).toHaveBeenCalledWith(expect.stringMatching(/^No connection/), { tone: 'danger' });
  });

  test('can show its own errors, but a 401 still signs out', async () => {
    const { write, store } = await launch();
    const options = { meta: { showsError: () => true } };
    await write(new ApiError('key_name_taken', { status: 409 }), options);
    expect(showToast).not.toHaveBeenCalled();
    await write(new ApiError('invalid_token', { status: 401 }), options);
    expect(store.getState().session.status).toBe('expired');
  });
});
