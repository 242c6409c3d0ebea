import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { SEND_STATUS_TONES } from '../../constants/tones';
import { useSends } from '../../services/Sends/sendQueries';

export function SendsScreen() {
  const { t } = useTranslation('sends');
  const sends = useSends();
  return (
    <Screen header={<TabHeader title={t('title')} />} onRefresh={sends.refetch}>
      <OfflineBanner />
      <QueryView query={sends}>
        {({ pages: [{ items }] }) =>
          items.length === 0 ? (
            <EmptyState icon="paper-plane-outline" message={t('empty')} />
          ) : (
            items.map((send) => (
              <Card key={send.id} className="items-start gap-1">
                <Text font="bold">{send.to}</Text>
                <Text variant="small">{send.subject}</Text>
                <Badge tone={SEND_STATUS_TONES[send.status]} label={t(`common:status.${send.status}`)} />
              </Card>
            ))
          )
        }
      </QueryView>
      <LastUpdated at={sends.dataUpdatedAt} onRefresh={sends.refetch} />
    </Screen>
  );
}
