import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { TINTS } from '../../constants/tones';

/** A card that does one thing. With `role="link"` it shows that it leaves the app. */
export function ActionRow({ icon, tone = 'good', title, detail, role = 'button', busy, disabled, onPress }) {
  const iconTone = disabled ? 'neutral' : tone;
  return (
    <Card
      role={role}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-xl ${TINTS[iconTone]}`}>
        {busy ? <Spinner tone={iconTone} /> : <Icon name={icon} tone={iconTone} />}
      </View>
      <View className="flex-1">
        <Text font="bold" tone={disabled ? 'muted' : 'text'}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
      {role === 'link' && !disabled && <Icon name="open-outline" size={18} tone="muted" />}
    </Card>
  );
}
