import { Pressable, View } from 'react-native';

const CARD = 'rounded-card border border-line';

/** With `onPress`, the whole card is a button. A `faded` one sinks into the page. */
export function Card({ onPress, padded = true, faded = false, className = '', ...props }) {
  const classes = `${CARD} ${faded ? 'bg-page' : 'bg-card'} ${padded ? 'p-4' : 'overflow-hidden'} ${className}`;
  if (!onPress) return <View className={classes} {...props} />;
  return <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`} {...props} />;
}
