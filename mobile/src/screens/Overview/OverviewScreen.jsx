import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/Account/accountQueries';
import { useUsage } from '../../services/Usage/usageQueries';
import { useFormat } from '../../utils/format';

export function OverviewScreen() {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const account = useAccount();
  const usage = useUsage();
  return (
    <Screen
      overlap
      header={<TabHeader eyebrow={account.data?.email} title={t('title')} />}
      onRefresh={usage.refetch}
    >
      <QueryView query={usage}>
        {(counts) => (
          <Card className="flex-row gap-4">
            {['sentToday', 'sentMonth'].map((name) => (
              <View key={name} className="flex-1">
                <Text variant="small" tone="muted">
                  {t(name)}
                </Text>
                <Text variant="display">{format.number(counts[name])}</Text>
              </View>
            ))}
          </Card>
        )}
      </QueryView>
      <OfflineBanner />
      <LastUpdated at={usage.dataUpdatedAt} onRefresh={usage.refetch} />
    </Screen>
  );
}
