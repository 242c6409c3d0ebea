import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { conditionOf, outstandingFirst } from '../../features/Domains/verification';
import { RecordCard } from './RecordCard';

export function RecordList({ domain }) {
  const { t } = useTranslation('domains');
  return (
    <>
      <View className="gap-1 px-1 pt-2">
        <Text font="bold" role="heading">
          {t('detail.records')}
        </Text>
        {conditionOf(domain) !== 'verified' && (
          <Text variant="small" tone="muted">
            {t('detail.hostHint')}
          </Text>
        )}
      </View>
      {outstandingFirst(domain.records).map((record) => (
        <RecordCard key={record.purpose} record={record} />
      ))}
    </>
  );
}
