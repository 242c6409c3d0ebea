import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { ROUTES } from '../../constants/routes';
import { describeWhomToAsk } from '../../features/Account/plans';
import { useUpgradeOffer } from '../../services/Account/useUpgradeOffer';

export function QuotaUsedUp({ title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canBuy, whomToAsk } = useUpgradeOffer();
  return (
    <View className="gap-0.5">
      <Text font="bold" tone="danger">
        {title}
      </Text>
      {message && <Text variant="small">{message}</Text>}
      {canBuy ? (
        <Button
          compact
          label={t('actions.upgrade')}
          className="mt-2"
          onPress={() => navigation.navigate(ROUTES.Upgrade)}
        />
      ) : (
        <Text selectable variant="small" tone="muted">
          {describeWhomToAsk(whomToAsk, t)}
        </Text>
      )}
    </View>
  );
}
