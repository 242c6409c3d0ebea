import { deviceLock } from '../../../dev/mobile/browser/deviceLock';
import { screenGuard } from '../../../dev/mobile/browser/screenGuard';
import { createFakeClient } from '../../../dev/mobile/fakeClient';
import { session } from '../../../dev/mobile/fakeRecords';

function memoryTokenStore(saved) {
  return {
    load: async () => saved,
    async save(next) {
      saved = next;
    },
    async clear() {
      saved = null;
    },
  };
}

export const fakeServices = () => ({
  api: createFakeClient(),
  deviceLock,
  screenGuard,
  tokenStore: memoryTokenStore(session),
});
