import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { isActive } from '../../features/Keys/keyRules';
import { useFormat } from '../../utils/format';
import { LastUsed } from './LastUsed';

/** A key's card in the list. An active one leaves its top right corner free for a button. */
export function KeySummary({ apiKey, isStranded, onPress }) {
  const { t } = useTranslation('keys');
  const format = useFormat();
  const { name, prefix, permission, createdAt, revokedAt } = apiKey;
  const active = isActive(apiKey);
  const tone = active ? 'text' : 'muted';

  return (
    <Card onPress={onPress} faded={!active} className="gap-2">
      <Text font="bold" tone={tone} className={active ? 'pr-9' : ''}>
        {name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="small" font="mono" tone={tone}>
          {prefix}…
        </Text>
        <Badge
          label={t(`permission.${permission}`)}
          tone={active && permission === 'full' ? 'good' : 'neutral'}
        />
        {isStranded && <Badge tone="warning" label={t('list.stranded')} />}
        {!active && <Badge label={t('list.revoked', { date: format.date(revokedAt) })} />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Text variant="caption" tone="muted">
          {t('list.created', { date: format.date(createdAt) })}
        </Text>
        <LastUsed apiKey={apiKey} variant="caption" />
      </View>
    </Card>
  );
}
