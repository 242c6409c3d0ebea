import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useHasUnclaimedPurchase } from '../../services/Account/purchaseQueries';

// A confirmed purchase gets a toast instead, and a cancelled one needs no word.
const NOTICES = {
  pending: { tone: 'warning', icon: 'time' },
  unconfirmed: { tone: 'warning' },
  unclaimed: { tone: 'warning', icon: 'receipt' },
  failed: { tone: 'danger' },
  inUse: { tone: 'danger' },
  rejected: { tone: 'danger' },
  storeAway: { tone: 'danger' },
  unavailable: { tone: 'neutral' },
  nothing: { tone: 'neutral' },
};

/** How the last purchase or restore ended, or else that the store holds one to restore. */
export function CheckoutNotice({ account, checkout }) {
  const { t } = useTranslation('account');
  const isUnclaimed = useHasUnclaimedPurchase(account) && !checkout.isBuying;
  const notice = checkout.outcome ?? (isUnclaimed ? 'unclaimed' : null);
  if (!NOTICES[notice]) return null;
  return (
    <Banner
      announce
      {...NOTICES[notice]}
      title={t(`notice.${notice}.title`)}
      message={t(`notice.${notice}.message`)}
    />
  );
}
