import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../services/Account/accountQueries';
import { useSignOut } from '../../services/Auth/authQueries';
import { CurrentPlanCard } from './CurrentPlanCard';
import { OwnerActions } from './OwnerActions';
import { UserCard } from './UserCard';

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const query = useAccount();
  const signOut = useSignOut();

  return (
    <Screen overlap header={<TabHeader title={t('title')} />} onRefresh={query.refetch}>
      <UserCard account={query.data} />
      <OfflineBanner savedAt={query.dataUpdatedAt} />
      <QueryView query={query} skeleton={<SkeletonCards count={3} />}>
        {(account) => (
          <>
            <CurrentPlanCard account={account} onUpgrade={() => navigation.navigate(ROUTES.Upgrade)} />
            {/* A new plan clears what the last restore said. */}
            <OwnerActions key={account.plan} account={account} />
          </>
        )}
      </QueryView>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={signOut}
        className="mt-1"
      />
      <View>
        <LastUpdated at={query.dataUpdatedAt} onRefresh={query.refetch} />
        <Text variant="caption" tone="muted" className="text-center">
          {t('version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}
