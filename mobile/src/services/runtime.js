import { createStore } from '../store/store';
import { createSession } from './Auth/session';
import { syncClock } from './Clock/serverClock';
import { watchConnectivity } from './Query/connectivity';
import { createQueryClient } from './Query/queryClient';

/**
 * Joins the services that were handed in to the app's own state.
 * @param {import('../context/ServicesContext').Services} services
 */
export function createRuntime(services, { onPlanRequired }) {
  const { api, tokenStore } = services;
  const store = createStore();
  const queryClient = createQueryClient({ onUnauthorized: () => session.expire(), onPlanRequired });
  const session = createSession({ api, tokenStore, store, queryClient });

  return {
    store,
    queryClient,
    services: { ...services, session },
    /** @returns {() => void} stops it */
    start() {
      api.onServerTime(syncClock);
      session.restore();
      return watchConnectivity(api.baseUrl);
    },
  };
}
