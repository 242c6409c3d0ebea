import { utcSpan } from '@postlark/contract';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../Account/accountQueries';
import { useStats, useUsage } from './usageQueries';

// Enough for the app's reading of the server's clock to be in the new day too.
const PAST_MIDNIGHT_MS = 4000;

/** The wait is measured from the server's own time in its answer, so a fast device clock can't ask too early. */
function useRefreshAtDayEnd({ data, dataUpdatedAt }) {
  const queryClient = useQueryClient();
  const countedAt = data?.fetchedAt;

  useEffect(() => {
    if (!countedAt) return undefined;
    const restOfDay = utcSpan('day', countedAt).until - Date.parse(countedAt);
    const wait = dataUpdatedAt + restOfDay + PAST_MIDNIGHT_MS - Date.now();
    if (wait < 0) return undefined;
    const timer = setTimeout(() => focusManager.isFocused() && queryClient.invalidateQueries(), wait);
    return () => clearTimeout(timer);
  }, [countedAt, dataUpdatedAt, queryClient]);
}

/** The Overview's queries. Each loads and fails by itself; `updatedAt` is that of the oldest counts shown. */
export function useOverview() {
  const account = useAccount();
  const usage = useUsage();
  const stats = { today: useStats('today'), month: useStats('month') };
  useRefreshAtDayEnd(usage);

  const counts = [usage, stats.today, stats.month];
  const times = counts.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean);
  return {
    account,
    usage,
    stats,
    updatedAt: times.length > 0 ? Math.min(...times) : null,
    refresh: () => Promise.all([account, ...counts].map((query) => query.refetch())),
  };
}
