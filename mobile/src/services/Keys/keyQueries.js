import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { seemsStranded } from '../../features/Keys/keyAttempts';
import { withKey } from '../../features/Keys/keyRules';
import { useScreenQuery } from '../Query/useScreenQuery';
import { attemptNotes } from './attemptNotes';

export const KEYS_QUERY_KEY = ['keys'];

export function useKeys() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: KEYS_QUERY_KEY,
    queryFn: ({ signal }) => api.listKeys({ signal }),
    meta: { keepOffline: true },
  });
}

/** Shows a new or changed key in the list with no request, in case the connection allows no more. */
export function putKeyInList(queryClient, key) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(KEYS_QUERY_KEY) ?? {};
  if (!data) return;
  // A read that began before the change would undo it.
  queryClient.cancelQueries({ queryKey: KEYS_QUERY_KEY });
  queryClient.setQueryData(KEYS_QUERY_KEY, { items: withKey(data.items, key) }, { updatedAt: dataUpdatedAt });
}

export function useRevokeKey() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => api.revokeKey(id),
    onSuccess(revoked, key) {
      putKeyInList(queryClient, revoked);
      const attempts = attemptNotes(queryClient);
      if (seemsStranded(key, { ...attempts.read(), dropped: [] })) attempts.update({ open: null });
    },
    meta: { showsError: () => true },
  });
}
