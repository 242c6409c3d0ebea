import { useState } from 'react';
import { useIsOnline } from './connectivity';

/**
 * Tracks a refresh that the user asked for, so that background ones show no spinner.
 * @param {() => Promise<unknown>} refetch
 */
export function useRefresh(refetch) {
  const [pending, setPending] = useState(false);
  const isOnline = useIsOnline();

  async function refresh() {
    setPending(true);
    try {
      await refetch();
    } finally {
      setPending(false);
    }
  }

  // Offline, a refetch waits for the connection, and the spinner must not wait with it.
  return { refreshing: pending && isOnline, refresh };
}
