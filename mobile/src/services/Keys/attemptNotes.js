import { skipToken, useQuery } from '@tanstack/react-query';
import { NO_ATTEMPTS } from '../../features/Keys/keyAttempts';

// Kept with the offline copies, so that the notes outlive a restart and go at sign-out. They hold no
// secret, and nothing is sent from them unless the user asks.
const QUERY_KEY = ['keyAttempts'];

export function useKeyAttempts() {
  return (
    useQuery({ queryKey: QUERY_KEY, queryFn: skipToken, meta: { keepOffline: true } }).data ?? NO_ATTEMPTS
  );
}

export function attemptNotes(queryClient) {
  const read = () => queryClient.getQueryData(QUERY_KEY) ?? NO_ATTEMPTS;
  return { read, update: (changes) => queryClient.setQueryData(QUERY_KEY, { ...read(), ...changes }) };
}
