import { View } from 'react-native';
import { Text } from './Text';

/** A label over its `value`, or over its children. */
export function Fact({ label, value, className = '', children }) {
  return (
    <View className={`gap-0.5 ${className}`}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children ?? (
        <Text selectable className="text-left">
          {value}
        </Text>
      )}
    </View>
  );
}
