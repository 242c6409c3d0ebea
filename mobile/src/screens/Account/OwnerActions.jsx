import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCheckout } from '../../services/Account/purchaseQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { openLink } from '../../utils/openLink';
import { ActionRow } from './ActionRow';
import { CheckoutNotice } from './CheckoutNotice';

export function OwnerActions({ account }) {
  const { t } = useTranslation('account');
  const { api } = useServices();
  const checkout = useCheckout();
  const isOnline = useIsOnline();
  const isOwner = account.role === 'owner';
  const disabled = !isOwner || !isOnline;

  return (
    <>
      <CheckoutNotice account={account} checkout={checkout} />
      <ActionRow
        icon="receipt-outline"
        title={t('restore.title')}
        detail={t(isOwner ? 'restore.detail' : 'ownerOnly')}
        busy={checkout.isRestoring}
        disabled={disabled}
        onPress={checkout.restore}
      />
      <ActionRow
        role="link"
        icon="trash-outline"
        tone="danger"
        title={t('delete.title')}
        detail={t(isOwner ? 'delete.detail' : 'ownerOnly')}
        disabled={disabled}
        onPress={() => openLink(`${api.baseUrl}/delete-account`)}
      />
    </>
  );
}
