import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/Query/connectivity';
import { useFormat } from '../utils/format';
import { Banner } from './Banner';

/** Nothing while online. A screen that reads passes its query's `dataUpdatedAt`, and a form a `message`. */
export function OfflineBanner({ savedAt, message }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (useIsOnline()) return null;
  const usual = savedAt ? t('offline.saved', { time: format.dayTime(savedAt) }) : t('offline.readOnly');
  return (
    <Banner
      announce
      tone="warning"
      icon="cloud-offline"
      title={t('offline.title')}
      message={message ?? usual}
    />
  );
}
