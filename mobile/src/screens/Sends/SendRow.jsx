import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SEND_STATUS_TONES } from '../../constants/tones';
import { describeCause } from '../../features/Sends/describeCause';

export const SendRow = memo(function SendRow({ send, age, onOpen }) {
  const { t } = useTranslation('sends');
  const tone = SEND_STATUS_TONES[send.status];
  return (
    <Card
      testID="send-row"
      padded={false}
      onPress={() => onOpen(send)}
      className="mx-4 mb-2 gap-0.5 px-4 py-3"
    >
      <View className="flex-row items-center gap-2">
        <Text font="bold" numberOfLines={1} ellipsizeMode="middle" className="flex-1 text-left">
          {send.to}
        </Text>
        <Badge tone={tone} label={t(`common:status.${send.status}`)} />
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="small" numberOfLines={1} className="flex-1 text-left">
          {send.subject}
        </Text>
        <Text variant="caption" tone="muted">
          {age}
        </Text>
      </View>
      {send.cause && (
        <Text variant="caption" font="bold" tone={tone}>
          {describeCause(send, t)}
        </Text>
      )}
    </Card>
  );
});
