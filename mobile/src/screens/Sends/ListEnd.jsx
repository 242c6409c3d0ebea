import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { describeError } from '../../services/Api/describeError';
import { useIsOnline } from '../../services/Query/connectivity';
import { useFormat } from '../../utils/format';
import { useAnnouncement } from '../../utils/useAnnouncement';

/** What follows the last row: the next page on its way, why it is not coming, or the total. */
export function ListEnd({ hasMore, error, total, onRetry }) {
  const { t } = useTranslation('sends');
  const format = useFormat();
  const isOnline = useIsOnline();
  useAnnouncement(error && t('end.failed'));

  if (!hasMore) {
    return (
      <Text variant="caption" tone="muted" className="pt-2 text-center">
        {t('end.total', { count: total, number: format.number(total) })}
      </Text>
    );
  }
  if (!isOnline) return <Banner icon="cloud-offline" message={t('end.offline')} />;
  if (!error) return <SkeletonCards count={2} />;
  return (
    <Card className="items-center gap-1">
      <Text font="bold" role="alert" className="text-center">
        {t('end.failed')}
      </Text>
      <Text variant="small" tone="muted" className="text-center">
        {describeError(error)}
      </Text>
      <Button compact label={t('common:actions.tryAgain')} onPress={onRetry} className="mt-2" />
    </Card>
  );
}
