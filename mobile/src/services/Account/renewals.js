import { planOfProduct } from '@postlark/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import { mayCallUnasked } from '../Query/connectivity';
import { ACCOUNT_QUERY_KEY } from './accountQueries';
import { RECEIPT_REFUSALS } from './checkout';

// The last entitlement that was dealt with. The account alone would not show one that was refused.
const SETTLED_KEY = 'settled-entitlement';

const accountShows = ({ plan, renewsAt }, { productId, expiresAt }) =>
  plan === planOfProduct(productId) && (renewsAt === null || new Date(renewsAt) >= new Date(expiresAt));

/**
 * Reports a subscription's renewal, of which the server hears in no other way. It looks when the app comes
 * to the front or online, and when the account has loaded, as it does at launch.
 * @returns {() => void} stops looking
 */
export function watchRenewals({ api, purchases, queryClient }) {
  const currentAccount = () => queryClient.getQueryData(ACCOUNT_QUERY_KEY);
  // A write under way may be a purchase, which reports itself, or a key that is about to be revealed.
  const mayCallFor = ({ id }) => mayCallUnasked() && !queryClient.isMutating() && currentAccount()?.id === id;

  async function reportRenewal(account) {
    const held = await purchases.getEntitlement();
    if (!held?.active || accountShows(account, held)) return;
    const { productId, expiresAt, receipt } = held;
    const mark = [account.id, productId, expiresAt].join();
    if (mark === (await AsyncStorage.getItem(SETTLED_KEY)) || !mayCallFor(account)) return;

    const known = await api.getEntitlement();
    if (!known.purchasesAvailable || !mayCallFor(account)) return;
    // A first report ties the subscription to this account for good, so that one is left to the owner.
    if (known.productId !== null) {
      await api.reportPurchase({ productId, receipt }).then(
        () => queryClient.invalidateQueries(),
        (error) => {
          if (!RECEIPT_REFUSALS[error.name]) throw error;
        },
      );
    }
    await AsyncStorage.setItem(SETTLED_KEY, mark);
  }

  let isLooking = false;
  async function look() {
    const account = currentAccount();
    if (isLooking || account?.role !== 'owner' || !mayCallFor(account)) return;
    isLooking = true;
    // Nobody asked, so a failure is not shown. The next look tries again.
    await reportRenewal(account).catch(() => {});
    isLooking = false;
  }

  const subscriptions = [
    focusManager.subscribe(look),
    onlineManager.subscribe(look),
    queryClient.getQueryCache().subscribe(({ query, action }) => {
      const isFetched = action?.type === 'success' && !action.manual;
      if (isFetched && matchQuery({ queryKey: ACCOUNT_QUERY_KEY }, query)) look();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
