import { View } from 'react-native';
import { TINTS } from '../constants/tones';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show. `action` holds the props of a button that leads on. */
export function EmptyState({ icon, tone = 'good', title, message, action, children }) {
  return (
    <Card padded={false} className="items-center gap-2 px-5 py-8">
      <View className={`mb-2 h-16 w-16 items-center justify-center rounded-full ${TINTS[tone]}`}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      {title && (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      )}
      {message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {action && <Button compact className="mt-3" {...action} />}
      {children}
    </Card>
  );
}
