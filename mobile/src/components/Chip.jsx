import { Pressable } from 'react-native';
import { Text } from './Text';

// A third of a small screen has no room for large text, and a count must never be cut short.
const FITTED = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 };

/** One choice of several, with any `count` under its label. Put the chips in a view with `role="radiogroup"`. */
export function Chip({ label, count, selected, className, ...props }) {
  const tone = selected ? 'card' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={`min-h-[46px] items-center justify-center rounded-sheet p-1 active:opacity-70 ${selected ? 'bg-text' : 'bg-card/60'} ${className}`}
      {...props}
    >
      <Text variant={count ? 'caption' : 'small'} font="bold" tone={tone} {...FITTED}>
        {label}
      </Text>
      {count && (
        <Text variant="small" font="extrabold" tone={tone} {...FITTED}>
          {count}
        </Text>
      )}
    </Pressable>
  );
}
