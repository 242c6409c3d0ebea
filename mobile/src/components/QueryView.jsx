import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/Query/connectivity';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

/** Shows `children(data)` whenever the query has data, however old, and otherwise why it has none. */
export function QueryView({ query, skeleton = <SkeletonCards />, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('offline.neverLoadedTitle')}
        message={t('offline.neverLoaded')}
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
