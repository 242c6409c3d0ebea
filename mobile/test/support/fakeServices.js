import { deviceLock } from '../../../dev/mobile/browser/deviceLock';
import { screenGuard } from '../../../dev/mobile/browser/screenGuard';
import { createFakeClient } from '../../../dev/mobile/fakeClient';
import { session } from '../../../dev/mobile/fakeRecords';

function memoryTokenStore(saved) {
  let tokensToEnd = [];
  return {
    load: async () => saved,
    async save(next) {
      saved = next;
    },
    async clear() {
      saved = null;
    },
    loadTokensToEnd: async () => tokensToEnd,
    async saveTokensToEnd(tokens) {
      tokensToEnd = tokens;
    },
  };
}

export const fakeServices = () => ({
  api: createFakeClient(),
  deviceLock,
  screenGuard,
  crashReporter: { record: jest.fn(), recordUncaught: jest.fn() },
  tokenStore: memoryTokenStore(session),
});
