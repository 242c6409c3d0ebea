import { useServices } from '../../context/ServicesContext';
import { useScreenQuery } from '../Query/useScreenQuery';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount() {
  const { api } = useServices();
  return useScreenQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({ signal }) => api.getAccount({ signal }),
    meta: { keepOffline: true },
  });
}
