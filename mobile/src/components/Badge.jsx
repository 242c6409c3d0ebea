import { View } from 'react-native';
import { TINTS } from '../constants/tones';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', className = '' }) {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TINTS[tone]} ${className}`}>
      <Text variant="caption" font="bold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
