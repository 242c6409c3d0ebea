import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { describeWhomToAsk } from '../../features/Account/plans';
import { useUpgradeOffer } from '../../services/Account/useUpgradeOffer';
import { openLink } from '../../utils/openLink';

// An address may hold `?` or `&`, which would otherwise add fields to the mail.
const mailLink = (address) => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;

/** Why nothing can be bought here, and whom to write to. */
export function ObstacleNotice({ obstacle }) {
  const { t } = useTranslation('account');
  const { whomToAsk } = useUpgradeOffer();
  return (
    <Banner
      title={t(`obstacle.${obstacle}`)}
      message={describeWhomToAsk(whomToAsk, t)}
      onPress={whomToAsk && (() => openLink(mailLink(whomToAsk)))}
    />
  );
}
