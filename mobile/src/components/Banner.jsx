import { Pressable, View } from 'react-native';
import { TINTS } from '../constants/tones';
import { useAnnouncement } from '../utils/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { neutral: 'information-circle', good: 'checkmark-circle' };

/** A notice. With `onPress` it leads somewhere; with `announce` a screen reader says it as it appears. */
export function Banner({
  tone = 'neutral',
  icon = ICONS[tone] ?? 'warning',
  title,
  message,
  onPress,
  announce,
}) {
  useAnnouncement(announce && [title, message].filter(Boolean).join('. '));
  const classes = `flex-row items-center gap-3 rounded-card px-4 py-3 ${TINTS[tone]}`;
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        {title && (
          <Text variant="small" font="bold" tone={tone}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        )}
      </View>
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${classes} active:opacity-70`}>
      {content}
      <Icon name="chevron-forward" tone={tone} />
    </Pressable>
  ) : (
    <View accessible role={announce ? 'alert' : undefined} className={classes}>
      {content}
    </View>
  );
}
