import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectReplacedAt } from '../../features/Sends/sendFilterSlice';
import { findNews, mergeRows } from '../../features/Sends/sendRows';
import { useIsOnline } from '../Query/connectivity';
import { useOpenedSends } from './openedSends';
import { REFRESH_MS, useNewestSends, useOlderSends, useSendCounts } from './sendQueries';

/** A count tapped on another tab is newer than what is cached here, which shows only if no answer comes. */
function useFreshAnswer(query) {
  const isOutdated = Math.max(query.dataUpdatedAt, query.errorUpdatedAt) < useSelector(selectReplacedAt);
  const isComing = useIsOnline() && (query.isFetching || !query.isEnabled);
  return isOutdated && isComing ? { refetch: query.refetch } : query;
}

/** The latest first page or, for as long as `hold` is set, the one that was there when it was set. */
function useFirstPage(filter, { data, dataUpdatedAt }, hold) {
  const [held, setHeld] = useState(null);
  const latest = { filter, page: data, fetchedAt: dataUpdatedAt };
  if (hold && held?.filter === filter) return held;

  if (hold && data) setHeld(latest);
  else if (held) setHeld(null);
  return latest;
}

/** The counts know nothing of a search, so there are none during one. */
function useFilterCounts({ period, search }, { enabled }) {
  const counts = useFreshAnswer(
    useSendCounts(period, { enabled: enabled && !search, refetchInterval: REFRESH_MS }),
  );
  return search ? null : counts;
}

/**
 * A filter's rows and counts.
 * @param {import('../../features/Sends/sendFilterSlice').SendFilter} filter
 * @param {{ hold: boolean }} options while `hold` is set, a refresh moves no row and gives `news` instead
 */
export function useSendList(filter, { hold }) {
  // A new filter first draws what is cached. Then its rows and the counts are both fetched, so that they agree.
  const isSettled = useDeferredValue(filter) === filter;
  const newest = useFreshAnswer(useNewestSends(filter, { enabled: isSettled }));
  const { page, fetchedAt } = useFirstPage(filter, newest, hold);
  const older = useOlderSends(filter, { page, fetchedAt });
  const counts = useFilterCounts(filter, { enabled: isSettled });
  const opened = useOpenedSends();

  const pages = useMemo(() => (page ? [page, ...(older.data?.pages ?? [])] : []), [page, older.data]);
  const rows = useMemo(() => mergeRows(pages, opened, filter), [pages, opened, filter]);
  const hasMore = Boolean(pages.at(-1)?.nextCursor);

  return {
    rows,
    /** False while a new filter is drawn for the first time. */
    isSettled,
    counts: counts?.data,
    /** The first page's query, for its time and for why there are no rows. */
    newest,
    news: newest.data && newest.data !== page ? findNews(page, newest.data, opened, filter) : null,
    hasMore,
    pageError: older.isFetching ? null : older.error,
    loadMore() {
      if (hasMore) older.fetchNextPage({ cancelRefetch: false });
    },
    refresh: () => Promise.all([newest.refetch(), counts?.refetch()]),
  };
}
