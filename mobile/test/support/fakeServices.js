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
  tokenStore: memoryTokenStore(session),
});
