import { PLANS } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { ROUTES } from '../../constants/routes';
import { useIsOnline } from '../../services/Query/connectivity';
import { useOverview } from '../../services/Usage/useOverview';
import { Delivery } from './Delivery';
import { FreePlanCard } from './FreePlanCard';
import { GettingStarted } from './GettingStarted';
import { Notices } from './Notices';
import { SummarySkeleton } from './Skeletons';
import { SummaryCard } from './SummaryCard';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation('overview');
  const { account, usage, stats, updatedAt, refresh } = useOverview();
  const plan = PLANS[account.data?.plan];
  const isOnline = useIsOnline();
  // With no counts at all, and none on their way, the summary's explanation is enough.
  const showsDelivery = updatedAt !== null || (isOnline && usage.isLoading);

  const hasRoomForPlan = useWindowDimensions().fontScale <= 1.4;
  const planButton = plan && hasRoomForPlan && (
    <Button
      compact
      variant="onHeader"
      label={plan.name}
      aria-label={t('plan', { name: plan.name })}
      onPress={() => navigation.navigate(ROUTES.Account)}
    />
  );

  return (
    <Screen
      overlap
      header={<TabHeader eyebrow={account.data?.email} title={t('title')} action={planButton} />}
      onRefresh={refresh}
    >
      <QueryView query={usage} skeleton={<SummarySkeleton />}>
        {(summary) => <SummaryCard usage={summary} />}
      </QueryView>
      <OfflineBanner savedAt={updatedAt} />
      <Notices usage={usage.data} today={stats.today.data} month={stats.month.data} />
      {usage.data?.hasSent === false && <GettingStarted account={account.data} />}
      {plan === PLANS.free && <FreePlanCard account={account.data} updatedAt={account.dataUpdatedAt} />}
      {showsDelivery && <Delivery queries={stats} />}
      <LastUpdated at={updatedAt} onRefresh={refresh} />
    </Screen>
  );
}
