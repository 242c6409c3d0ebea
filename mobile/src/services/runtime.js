import { createStore } from '../store/store';
import { watchRenewals } from './Account/renewals';
import { createSession } from './Auth/session';
import { createTokensToEnd } from './Auth/tokensToEnd';
import { syncClock } from './Clock/serverClock';
import { scrubError } from './Crash/scrubError';
import { dropSecret } from './Keys/heldSecret';
import { watchConnectivity } from './Query/connectivity';
import { createQueryClient } from './Query/queryClient';

/**
 * Joins the services that were handed in to the app's own state.
 * @param {import('../context/ServicesContext').Services} services
 */
export function createRuntime(services, { onPlanRequired }) {
  const { api, tokenStore, crashReporter, purchases } = services;
  const store = createStore();
  const queryClient = createQueryClient({ onUnauthorized: () => session.expire(), onPlanRequired });
  const tokensToEnd = createTokensToEnd({ api, tokenStore });
  const session = createSession({ api, tokenStore, tokensToEnd, store, queryClient });

  return {
    store,
    queryClient,
    services: { ...services, session },
    /** @returns {() => void} stops it */
    start() {
      crashReporter.recordUncaught(scrubError);
      api.onServerTime(syncClock);
      session.restore();
      const stops = [watchConnectivity(api.baseUrl), tokensToEnd.keepTrying()];
      if (purchases) stops.push(watchRenewals({ api, purchases, queryClient }));
      return () => stops.forEach((stop) => stop());
    },
    /** A cached answer could crash its screen again, and a new key's secret has lost its screen. */
    resetAfterCrash() {
      queryClient.clear();
      dropSecret();
    },
  };
}
