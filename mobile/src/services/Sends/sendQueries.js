import { MINUTE_MS, SENDS_PAGE_SIZE } from '@postlark/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { boundsOf } from '../../features/Calendar/periods';
import { useScreenQuery } from '../Query/useScreenQuery';

export const REFRESH_MS = MINUTE_MS;
const SEARCH_KEPT_MS = 5 * MINUTE_MS;

const toParams = ({ status, cause, period, search }) => ({
  status: status === 'all' ? undefined : status,
  cause: cause ?? undefined,
  q: search || undefined,
  ...boundsOf(period),
  limit: SENDS_PAGE_SIZE,
});

export const isSlowSearch = (error) => Boolean(error?.fields?.q);

/** The first page is a query of its own, so that a refresh costs one page however many were read. */
export function useNewestSends(filter, { enabled }) {
  const { api } = useServices();
  const params = toParams(filter);
  return useScreenQuery({
    queryKey: ['sends', params],
    queryFn: ({ signal }) => api.listSends(params, { signal }),
    enabled,
    refetchInterval: ({ state }) => !isSlowSearch(state.error) && REFRESH_MS,
    ...(filter.search
      ? { gcTime: SEARCH_KEPT_MS, meta: { showsError: isSlowSearch } }
      : { meta: { keepOffline: true } }),
  });
}

/**
 * The pages that follow one answer of `useNewestSends`. They load only through `fetchNextPage`, and are
 * dropped with that answer, so they always join it with no gap.
 */
export function useOlderSends(filter, { page, fetchedAt }) {
  const { api } = useServices();
  const params = toParams(filter);
  return useInfiniteQuery({
    queryKey: ['olderSends', params, page?.nextCursor, fetchedAt],
    queryFn: ({ pageParam, signal }) => api.listSends({ ...params, cursor: pageParam }, { signal }),
    initialPageParam: page?.nextCursor,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: false,
    gcTime: 0,
    meta: { showsError: () => true },
  });
}

export function useSendCounts(period, options) {
  const { api } = useServices();
  const bounds = boundsOf(period);
  return useScreenQuery({
    queryKey: ['sendCounts', bounds],
    queryFn: ({ signal }) => api.getSendCounts(bounds, { signal }),
    meta: { keepOffline: true },
    ...options,
  });
}
