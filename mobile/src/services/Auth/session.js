import { sessionSchema } from '@postlark/contract';
import { signedIn, signedOut } from '../../features/Auth/sessionSlice';
import { mirrorToDisk, restoreDiskCache, wipeDiskCache } from '../Query/diskCache';

/** Begins and ends sessions. Only the server says that one has expired: the device's clock may be wrong. */
export function createSession({ api, tokenStore, tokensToEnd, store, queryClient }) {
  let token = null;
  let stopMirroring;

  function begin({ userId, email, accessToken }) {
    token = accessToken;
    api.setAccessToken(token);
    stopMirroring?.();
    stopMirroring = mirrorToDisk(queryClient, userId);
    store.dispatch(signedIn({ userId, email }));
  }

  async function end({ expired }) {
    stopMirroring?.();
    token = null;
    api.setAccessToken(null);
    store.dispatch(signedOut({ expired }));
    queryClient.clear();
    await Promise.allSettled([tokenStore.clear(), wipeDiskCache()]);
  }

  return {
    /** Takes up the last run's session and its cached answers, with no request. */
    async restore() {
      const saved = sessionSchema.safeParse(await tokenStore.load().catch(() => null)).data;
      if (saved) {
        await restoreDiskCache(queryClient, saved.userId);
        begin(saved);
      } else {
        store.dispatch(signedOut());
        await wipeDiskCache();
      }
    },

    async signIn(credentials) {
      const session = await api.signIn(credentials);
      // A session that cannot be saved still lasts until the app closes.
      await tokenStore.save(session).catch(() => {});
      begin(session);
    },

    /** Does not wait for the server, so that it works offline. */
    async signOut() {
      if (token) await Promise.all([tokensToEnd.add(token), end({ expired: false })]);
    },

    expire: () => end({ expired: true }),
  };
}
