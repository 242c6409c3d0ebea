import { MINUTE_MS } from '@postlark/contract';
import { focusManager } from '@tanstack/react-query';
import { createTokensToEnd } from '../src/services/Auth/tokensToEnd';
import { pauseBackgroundCalls } from '../src/services/Query/connectivity';
import { fakeServices } from './support/fakeServices';

jest.useFakeTimers();

let api, tokenStore, stop;
beforeEach(async () => {
  ({ api, tokenStore } = fakeServices());
  api.failWith(500);
  await tokenStore.saveTokensToEnd(['earlier']);
  const tokensToEnd = createTokensToEnd({ api, tokenStore });
  stop = tokensToEnd.keepTrying();
  await tokensToEnd.add('latest');
});
afterEach(() => stop());

async function keptAfterAMinute() {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return tokenStore.loadTokensToEnd();
}

test.each([500, 429, 'timeout', 'offline'])(
  'tokens are kept through a %s, and ended afterwards',
  async (fault) => {
    api.failWith(fault);
    expect(await keptAfterAMinute()).toHaveLength(2);
    api.recover();
    expect(await keptAfterAMinute()).toEqual([]);
  },
);

test('a token that the server no longer knows is dropped', async () => {
  api.failWith(401);
  expect(await keptAfterAMinute()).toEqual([]);
});

test('nothing is asked from the background', async () => {
  focusManager.setFocused(false);
  api.recover();
  expect(await keptAfterAMinute()).toHaveLength(2);
  focusManager.setFocused(true);
  expect(await keptAfterAMinute()).toEqual([]);
});

test('nothing is asked while background calls are paused', async () => {
  const resume = pauseBackgroundCalls();
  api.recover();
  expect(await keptAfterAMinute()).toHaveLength(2);
  resume();
  expect(await keptAfterAMinute()).toEqual([]);
});
