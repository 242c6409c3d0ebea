import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { conditionOf, verifiedCount } from '../../features/Domains/verification';
import { VerificationBadge } from './VerificationBadge';

export function DomainRow({ domain, onPress }) {
  const { t } = useTranslation('domains');
  const isSlipping = conditionOf(domain) === 'slipping';
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <Text font="bold">{domain.name}</Text>
        <View className="flex-row items-center gap-2">
          <VerificationBadge state={domain.state} />
          <Text variant="small" tone={isSlipping ? 'warning' : 'muted'} className="flex-1">
            {isSlipping
              ? t('condition.slipping.title')
              : t('recordsFound', { found: verifiedCount(domain), total: domain.records.length })}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" tone="muted" />
    </Card>
  );
}
