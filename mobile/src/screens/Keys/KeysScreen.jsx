import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useKeys } from '../../services/Keys/keyQueries';

export function KeysScreen() {
  const { t } = useTranslation('keys');
  const keys = useKeys();
  return (
    <Screen header={<TabHeader title={t('title')} />} onRefresh={keys.refetch}>
      <OfflineBanner />
      <QueryView query={keys}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="key-outline" message={t('empty')} />
          ) : (
            items.map((key) => (
              <Card key={key.id} className="items-start gap-1">
                <Text font="bold">{key.name}</Text>
                <Text variant="small" font="mono" tone="muted">
                  {key.prefix}…
                </Text>
              </Card>
            ))
          )
        }
      </QueryView>
      <LastUpdated at={keys.dataUpdatedAt} onRefresh={keys.refetch} />
    </Screen>
  );
}
