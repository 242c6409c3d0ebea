import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { conditionOf, outstandingFirst, verifiedCount } from '../../features/Domains/verification';
import { useNow } from '../../services/Clock/serverClock';
import { useFormat } from '../../utils/format';
import { VerificationBadge } from './VerificationBadge';

const SEGMENTS = { pending: 'bg-line', verified: 'bg-good', failed: 'bg-danger' };

export function DomainSummary({ domain }) {
  const { t } = useTranslation('domains');
  const format = useFormat();
  const now = useNow();
  const { name, state, records, lastCheckedAt } = domain;
  const condition = conditionOf(domain);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="heading" className="flex-1">
          {t(`condition.${condition}.title`)}
        </Text>
        <VerificationBadge state={state} />
      </View>
      <Text variant="small" tone="muted">
        {t(`condition.${condition}.advice`, { name })}
      </Text>
      <View className="mt-1 flex-row gap-1">
        {outstandingFirst(records)
          .reverse()
          .map(({ purpose, status }) => (
            <View key={purpose} className={`h-2 flex-1 rounded-full ${SEGMENTS[status]}`} />
          ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" font="bold">
          {t('recordsFound', { found: verifiedCount(domain), total: records.length })}
        </Text>
        <Text variant="caption" tone="muted">
          {lastCheckedAt ? t('check.last', { when: format.relative(lastCheckedAt, now) }) : t('check.never')}
        </Text>
      </View>
    </Card>
  );
}
