import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CopyButton } from '../../components/CopyButton';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { VerificationBadge } from './VerificationBadge';

// A DKIM key runs to 400 characters, which would push the other records off the screen.
const FOLD_ABOVE = 160;

function RecordPart({ record, part }) {
  const { t } = useTranslation('domains');
  const [isUnfolded, setUnfolded] = useState(false);
  const purpose = t(`purpose.${record.purpose}`);
  const text = record[part];
  const isLong = text.length > FOLD_ABOVE;
  const isFolded = isLong && !isUnfolded;

  return (
    <View className="flex-row rounded-2xl bg-page py-1.5 pl-3 pr-1">
      <View className="flex-1 justify-center py-1">
        <Text variant="caption" tone="muted">
          {t(`record.${part}`)}
        </Text>
        <Text selectable={!isFolded} variant="small" font="mono" numberOfLines={isFolded ? 3 : undefined}>
          {text}
        </Text>
      </View>
      <View>
        <CopyButton text={text} label={t(`record.copy.${part}`, { purpose })} />
        {isLong && (
          <IconButton
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            size={20}
            tone="muted"
            label={t('record.showAll')}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
          />
        )}
      </View>
    </View>
  );
}

export function RecordCard({ record }) {
  const { t } = useTranslation('domains');
  const { purpose, type, priority, status, problem } = record;
  return (
    <Card className="gap-2">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text font="bold">{t(`purpose.${purpose}`)}</Text>
          <Text variant="small" tone="muted">
            {t(priority === null ? 'record.type' : 'record.typeWithPriority', { type, priority })}
          </Text>
        </View>
        <VerificationBadge state={status} />
      </View>
      {status === 'failed' && problem && (
        <Text variant="small" tone="danger">
          {t(`problem.${problem}`)}
        </Text>
      )}
      {status === 'verified' && purpose === 'dmarc' && (
        <Text variant="small" tone="muted">
          {t('record.policyInForce')}
        </Text>
      )}
      <RecordPart record={record} part="host" />
      <RecordPart record={record} part="value" />
    </Card>
  );
}
