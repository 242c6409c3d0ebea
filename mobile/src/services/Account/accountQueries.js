import { useServices } from '../../context/ServicesContext';
import { useScreenQuery } from '../Query/useScreenQuery';

export const ACCOUNT_QUERY_KEY = ['account'];

export const accountQuery = (api) => ({
  queryKey: ACCOUNT_QUERY_KEY,
  queryFn: ({ signal }) => api.getAccount({ signal }),
  meta: { keepOffline: true },
});

export const useAccount = () => useScreenQuery(accountQuery(useServices().api));
