import { Pressable, View } from 'react-native';

const CARD = 'rounded-card border border-line bg-card';

/** With `onPress`, the whole card is a button. */
export function Card({ onPress, padded = true, className = '', ...props }) {
  const classes = `${CARD} ${padded ? 'p-4' : 'overflow-hidden'} ${className}`;
  if (!onPress) return <View className={classes} {...props} />;
  return <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`} {...props} />;
}
