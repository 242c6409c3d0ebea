import { TINTS } from '../constants/tones';
import { useAnnouncement } from '../utils/useAnnouncement';
import { NoticeRow } from './NoticeRow';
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
  return (
    <NoticeRow
      icon={icon}
      tone={tone}
      role={announce ? 'alert' : undefined}
      onPress={onPress}
      className={`rounded-card py-3 ${TINTS[tone]}`}
    >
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
    </NoticeRow>
  );
}
