import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useDomains, useRemoveDomain } from '../../services/Domains/domainQueries';
import { CheckNowButton } from './CheckNowButton';
import { DomainSummary } from './DomainSummary';
import { RecordList } from './RecordList';
import { RemoveDomain } from './RemoveDomain';

export function DomainDetailScreen({ route }) {
  const { t } = useTranslation('domains');
  const { id } = route.params;
  const domains = useDomains();
  // Held here, since its button and dialog go away with the domain.
  const removal = useRemoveDomain(id);
  const domain = domains.data?.items.find((item) => item.id === id);

  return (
    <Screen
      header={<StackHeader title={domain?.name ?? t('detail.title')} />}
      footer={domain && <CheckNowButton domain={domain} />}
      onRefresh={domains.refetch}
    >
      <OfflineBanner savedAt={domains.dataUpdatedAt} />
      <QueryView query={domains}>
        {() =>
          domain ? (
            <>
              <DomainSummary domain={domain} />
              <RecordList domain={domain} />
              <RemoveDomain name={domain.name} removal={removal} />
              <LastUpdated at={domains.dataUpdatedAt} onRefresh={domains.refetch} />
            </>
          ) : (
            removal.isIdle && (
              <EmptyState
                icon="globe-outline"
                tone="neutral"
                title={t('gone.title')}
                message={t('gone.message')}
              />
            )
          )
        }
      </QueryView>
    </Screen>
  );
}
