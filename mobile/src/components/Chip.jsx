import { Pressable } from 'react-native';
import { Text } from './Text';

/** One choice of several. Put the chips in a view with `role="radiogroup"`. */
export function Chip({ label, selected, className = '', ...props }) {
  const ground = selected ? 'border-text bg-text' : 'border-line bg-card';
  const tone = selected ? 'card' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={`min-h-11 min-w-11 items-center justify-center rounded-sheet border px-3 py-1 active:opacity-70 ${ground} ${className}`}
      {...props}
    >
      <Text variant="small" font="bold" tone={tone} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
