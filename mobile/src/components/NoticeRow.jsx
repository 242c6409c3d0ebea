import { Pressable, View } from 'react-native';
import { Icon } from './Icon';

/** An icon beside some lines of text. With `onPress` it is a button that leads somewhere. */
export function NoticeRow({ icon, tone, chevronTone = tone, role, onPress, className, children }) {
  const classes = `min-h-11 flex-row items-center gap-3 px-4 ${className}`;
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">{children}</View>
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`}>
      {content}
      <Icon name="chevron-forward" tone={chevronTone} />
    </Pressable>
  ) : (
    <View accessible role={role} className={classes}>
      {content}
    </View>
  );
}
