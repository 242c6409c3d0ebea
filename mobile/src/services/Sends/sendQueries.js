import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useSends() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['sends'],
    queryFn: ({ pageParam, signal }) => api.listSends({ cursor: pageParam }, { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    meta: { keepOffline: true },
  });
}
