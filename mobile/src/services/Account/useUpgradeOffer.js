import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { upgradeOffer } from '../../features/Account/plans';
import { accountQuery } from './accountQueries';

const UNKNOWN = { canBuy: false, whomToAsk: null };

/**
 * Reads the account that a screen has loaded, and makes no request of its own.
 * @returns {{ canBuy: boolean, whomToAsk: string | null }}
 */
export function useUpgradeOffer() {
  const { api, purchases } = useServices();
  const { data: account } = useQuery({ ...accountQuery(api), enabled: false });
  return account ? upgradeOffer(account, Boolean(purchases)) : UNKNOWN;
}
