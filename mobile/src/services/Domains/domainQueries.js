import { DOMAIN_CHECK_INTERVAL_SECONDS } from '@postlark/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { checkPutOff } from '../../features/Domains/domainCheckSlice';
import { serverNow } from '../Clock/serverClock';
import { useScreenQuery } from '../Query/useScreenQuery';

const DOMAINS_QUERY_KEY = ['domains'];

export function useDomains() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: DOMAINS_QUERY_KEY,
    queryFn: ({ signal }) => api.listDomains({ signal }),
    meta: { keepOffline: true },
  });
}

function useEditList() {
  const queryClient = useQueryClient();
  return async (edit) => {
    // A read that began before the change would undo it.
    await queryClient.cancelQueries({ queryKey: DOMAINS_QUERY_KEY });
    queryClient.setQueryData(DOMAINS_QUERY_KEY, (list) => list && { items: edit(list.items) });
  };
}

const without = (domains, id) => domains.filter((domain) => domain.id !== id);

/** @param {(error: Error) => boolean} showsError which refusals the form shows itself */
export function useAddDomain(showsError) {
  const { api } = useServices();
  const editList = useEditList();
  return useMutation({
    mutationFn: (form) => api.addDomain(form),
    onSuccess: (added) => editList((domains) => [added, ...without(domains, added.id)]),
    meta: { showsError },
  });
}

export function useCheckDomain(id) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const editList = useEditList();
  const putOff = (seconds) => dispatch(checkPutOff({ id, until: serverNow() + seconds * 1000 }));

  return useMutation({
    mutationFn: () => api.checkDomain(id),
    onSuccess(checked) {
      putOff(DOMAIN_CHECK_INTERVAL_SECONDS);
      return editList((domains) => domains.map((domain) => (domain.id === id ? checked : domain)));
    },
    onError(error) {
      // Someone else may have checked it, or removed it, a moment ago.
      if (error.retryAfter) putOff(error.retryAfter);
      if (error.name === 'not_found') editList((domains) => without(domains, id));
    },
  });
}

function unlessAlreadyGone(error) {
  if (error.name !== 'not_found') throw error;
}

export function useRemoveDomain(id) {
  const { api } = useServices();
  const editList = useEditList();
  return useMutation({
    mutationFn: () => api.removeDomain(id).catch(unlessAlreadyGone),
    onSuccess: () => editList((domains) => without(domains, id)),
    meta: { showsError: () => true },
  });
}
