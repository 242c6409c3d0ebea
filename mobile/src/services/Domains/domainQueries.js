import { useServices } from '../../context/ServicesContext';
import { useScreenQuery } from '../Query/useScreenQuery';

export const DOMAINS_QUERY_KEY = ['domains'];

export function useDomains() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: DOMAINS_QUERY_KEY,
    queryFn: ({ signal }) => api.listDomains({ signal }),
    meta: { keepOffline: true },
  });
}
