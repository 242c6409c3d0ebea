import { Pressable } from 'react-native';
import { Icon } from './Icon';

/** A card that is one choice of several. Its children place a `RadioMark`. */
export function RadioCard({ selected, className, ...props }) {
  // The thicker edge takes its point from the padding, so that nothing moves.
  const edge = selected ? 'border-2 border-good p-[15px]' : 'border border-line p-4';
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      className={`rounded-card bg-card active:opacity-70 ${edge} ${className}`}
      {...props}
    />
  );
}

export function RadioMark({ selected }) {
  return (
    <Icon
      name={selected ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      tone={selected ? 'good' : 'outline'}
    />
  );
}
