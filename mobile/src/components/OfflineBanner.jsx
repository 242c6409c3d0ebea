import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/Query/connectivity';
import { Banner } from './Banner';

/** Nothing while online. A form passes a `message` of its own. */
export function OfflineBanner({ message }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      announce
      tone="warning"
      icon="cloud-offline"
      title={t('offline.title')}
      message={message ?? t('offline.banner')}
    />
  );
}
