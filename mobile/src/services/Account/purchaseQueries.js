import { PLANS } from '@postlark/contract';
import { skipToken, useMutation, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useServices } from '../../context/ServicesContext';
import { exceedsPlan } from '../../features/Account/plans';
import { showToast } from '../../utils/toast';
import { useScreenQuery } from '../Query/useScreenQuery';
import { ACCOUNT_QUERY_KEY } from './accountQueries';
import { buyProduct, restorePurchase } from './checkout';

/** The store's prices by product id, and whether both it and the server are ready to sell. */
export function useShop() {
  const { api, purchases } = useServices();

  async function load({ signal }) {
    const [products, { purchasesAvailable }] = await Promise.all([
      purchases.getProducts(),
      api.getEntitlement({ signal }),
    ]);
    return {
      prices: Object.fromEntries(products.map(({ productId, price }) => [productId, price])),
      isOpen: purchasesAvailable && products.length > 0,
    };
  }

  return useScreenQuery({
    queryKey: ['shop'],
    ...(purchases ? { queryFn: load } : { queryFn: skipToken, initialData: { prices: {}, isOpen: false } }),
  });
}

/** Whether the store holds a running subscription to more than this owner's account has. */
export function useHasUnclaimedPurchase({ role, plan }) {
  const { purchases } = useServices();
  const { data: held } = useScreenQuery({
    queryKey: ['storeEntitlement'],
    queryFn: purchases && role === 'owner' ? () => purchases.getEntitlement() : skipToken,
    // It only adds a hint, so its failure is not worth a toast.
    meta: { showsError: () => true },
  });
  return Boolean(held?.active) && exceedsPlan(held.productId, plan);
}

/** Buys or restores, one at a time. `onConfirmed` is called only while the screen is still there. */
export function useCheckout(onConfirmed) {
  const services = useServices();
  const queryClient = useQueryClient();

  const { mutate, data, isPending, variables } = useMutation({
    mutationFn: ({ run, productId }) => run(services, productId),
    async onSuccess({ account }) {
      if (!account) return;
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      showToast(t('account:confirmed', { plan: PLANS[account.plan].name }));
    },
  });
  const start = (order) => mutate(order, { onSuccess: ({ account }) => account && onConfirmed?.() });

  return {
    buy: (productId) => start({ run: buyProduct, productId }),
    restore: () => start({ run: restorePurchase }),
    isBuying: isPending && variables.run === buyProduct,
    isRestoring: isPending && variables.run === restorePurchase,
    outcome: data?.outcome,
  };
}
