import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** `useQuery` that refetches whenever its screen comes into view, and asks for nothing while out of it. */
export function useScreenQuery(options) {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
