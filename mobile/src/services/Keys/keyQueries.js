import { useServices } from '../../context/ServicesContext';
import { useScreenQuery } from '../Query/useScreenQuery';

export const KEYS_QUERY_KEY = ['keys'];

export function useKeys() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: KEYS_QUERY_KEY,
    queryFn: ({ signal }) => api.listKeys({ signal }),
    meta: { keepOffline: true },
  });
}
