import { PLANS } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RadioCard, RadioMark } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../utils/format';

const UNLOCKS = ['quota', 'recipients', 'domains'];

/** A paid plan and what it unlocks. With `onChoose` it is a radio button. */
export function PlanOption({ plan, price, isCurrent, isChosen, disabled, onChoose }) {
  const { t } = useTranslation('account');
  const quota = useFormat().number(PLANS[plan].monthlyQuota);

  const content = (
    <>
      <View className="mb-1 flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="heading">{PLANS[plan].name}</Text>
          {price && (
            <Text variant="title">
              {price}{' '}
              <Text variant="small" tone="muted">
                {t('upgrade.perMonth')}
              </Text>
            </Text>
          )}
        </View>
        {isCurrent && <Badge tone="good" label={t('upgrade.current')} />}
        {onChoose && <RadioMark selected={isChosen} />}
      </View>
      {UNLOCKS.map((unlock) => (
        <View key={unlock} className="flex-row gap-2">
          <Icon name="checkmark" size={18} tone="good" />
          <Text variant="small" font={unlock === 'quota' ? 'bold' : 'regular'} className="flex-1">
            {t(`unlocks.${unlock}`, { quota })}
          </Text>
        </View>
      ))}
    </>
  );

  if (!onChoose) return <Card className="gap-1.5">{content}</Card>;
  return (
    <RadioCard selected={isChosen} disabled={disabled} onPress={onChoose} className="gap-1.5">
      {content}
    </RadioCard>
  );
}
