import { MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { showToast } from '../../utils/toast';
import { describeError } from '../Api/describeError';
import { confirmConnection, doubtConnection } from './connectivity';

/**
 * The one place where failed calls are handled. A query or mutation whose screen shows some errors
 * itself says which with `meta: { showsError: (error) => boolean }`. A 401 is never left to a screen.
 * @param {{ onUnauthorized: () => void, onPlanRequired: () => void }} handlers
 */
export function createQueryClient({ onUnauthorized, onPlanRequired }) {
  function handleError(error, meta, action) {
    if (error.name === 'cancelled') return;
    if (error.name === 'offline' || error.name === 'timeout') doubtConnection();

    if (error.status === 401 && error.name !== 'invalid_credentials') onUnauthorized();
    else if (meta?.showsError?.(error)) return;
    else if (error.status === 402) onPlanRequired();
    else showToast(describeError(error), { tone: 'danger', action: error.isTransient ? action : undefined });
  }

  const retryFailedReads = () =>
    queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { meta }) {
        const bannerSaysSo = error.name === 'offline' && !onlineManager.isOnline();
        if (!bannerSaysSo) handleError(error, meta, { label: t('actions.retry'), onPress: retryFailedReads });
      },
    }),
    mutationCache: new MutationCache({
      onSuccess: confirmConnection,
      onError: (error, _variables, _result, { meta }) => handleError(error, meta),
    }),
    defaultOptions: {
      queries: {
        // What was restored from disk must still be there when its screen is first opened.
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && (error.name === 'offline' || error.status >= 500),
      },
      // A write happens now or not at all, and its password or secret is not kept afterwards.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
  return queryClient;
}
