import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../services/Account/accountQueries';
import { useDomains } from '../../services/Domains/domainQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { DomainRow } from './DomainRow';

export function DomainsScreen({ navigation }) {
  const { t } = useTranslation('domains');
  const domains = useDomains();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isFree = account.data?.plan === 'free';

  const refresh = () => Promise.all([domains.refetch(), account.refetch()]);
  const openUpgrade = () => navigation.navigate(ROUTES.Upgrade);

  const addButton = (
    <Button
      compact
      variant="onHeader"
      icon="add"
      label={t('add.open')}
      disabled={!isOnline}
      onPress={isFree ? openUpgrade : () => navigation.navigate(ROUTES.AddDomain)}
    />
  );

  return (
    <Screen header={<TabHeader title={t('title')} action={addButton} />} onRefresh={refresh}>
      <OfflineBanner savedAt={domains.dataUpdatedAt} />
      {isFree && domains.data?.items.length > 0 && (
        <Banner
          tone="warning"
          title={t('lapsed.title')}
          message={t('lapsed.message')}
          onPress={openUpgrade}
        />
      )}
      <QueryView query={domains}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="globe-outline"
              title={t('empty.title')}
              message={t(isFree ? 'empty.free' : 'empty.paid')}
              action={isFree && { label: t('common:actions.seePlans'), onPress: openUpgrade }}
            />
          ) : (
            items.map((domain) => (
              <DomainRow
                key={domain.id}
                domain={domain}
                onPress={() => navigation.navigate(ROUTES.DomainDetail, { id: domain.id })}
              />
            ))
          )
        }
      </QueryView>
      <LastUpdated at={domains.dataUpdatedAt} onRefresh={refresh} />
    </Screen>
  );
}
