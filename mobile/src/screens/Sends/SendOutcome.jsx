import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SEND_STATUS_TONES } from '../../constants/tones';
import { describeCause } from '../../features/Sends/describeCause';

/** A send's status, what that means, and its cause in plain words and in the mail server's own. */
export function SendOutcome({ send }) {
  const { t } = useTranslation('sends');
  return (
    <Card className="gap-2">
      <Badge
        tone={SEND_STATUS_TONES[send.status]}
        label={t(`common:status.${send.status}`)}
        className="self-start"
      />
      {send.cause && <Text variant="heading">{describeCause(send, t)}</Text>}
      <Text variant="small" tone="muted">
        {t(`meaning.${send.status}`)}
      </Text>
      {Boolean(send.bounceReason) && (
        <View className="mt-1 gap-1 rounded-xl bg-page p-3">
          <Text variant="caption" tone="muted">
            {t(send.status === 'bounced' ? 'detail.bounceReason' : 'detail.latestReason')}
          </Text>
          <Text selectable variant="small" font="mono">
            {send.bounceReason}
          </Text>
        </View>
      )}
    </Card>
  );
}
