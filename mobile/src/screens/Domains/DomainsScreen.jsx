import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useDomains } from '../../services/Domains/domainQueries';

export function DomainsScreen() {
  const { t } = useTranslation('domains');
  const domains = useDomains();
  return (
    <Screen header={<TabHeader title={t('title')} />} onRefresh={domains.refetch}>
      <OfflineBanner />
      <QueryView query={domains}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="globe-outline" message={t('empty')} />
          ) : (
            items.map((domain) => (
              <Card key={domain.id} className="items-start gap-1">
                <Text font="bold">{domain.name}</Text>
              </Card>
            ))
          )
        }
      </QueryView>
      <LastUpdated at={domains.dataUpdatedAt} onRefresh={domains.refetch} />
    </Screen>
  );
}
