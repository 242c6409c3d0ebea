import { View } from 'react-native';
import { Text } from './Text';

/** A tab's large title, with an `eyebrow` line above it, an `action` beside it and children below. */
export function TabHeader({ title, eyebrow, action, children }) {
  return (
    <View className="gap-3 px-5 py-4">
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          {eyebrow && (
            <Text variant="small" numberOfLines={1}>
              {eyebrow}
            </Text>
          )}
          <Text variant="title" role="heading">
            {title}
          </Text>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
