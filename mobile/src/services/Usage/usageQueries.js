import { useServices } from '../../context/ServicesContext';
import { useScreenQuery } from '../Query/useScreenQuery';

export const USAGE_QUERY_KEY = ['usage'];

export function useUsage() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: ({ signal }) => api.getUsage({ signal }),
    meta: { keepOffline: true },
  });
}

/** @param {'today' | 'month'} period */
export function useStats(period) {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: ['stats', period],
    queryFn: ({ signal }) => api.getStats(period, { signal }),
    meta: { keepOffline: true },
  });
}
