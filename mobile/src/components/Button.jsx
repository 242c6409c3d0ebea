import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { ground: 'bg-brand', tone: 'ink' },
  secondary: { ground: 'border border-outline', tone: 'text' },
  danger: { ground: 'bg-danger', tone: 'card' },
  dangerTint: { ground: 'bg-danger-tint', tone: 'danger' },
  plain: { ground: '', tone: 'good' },
  onHeader: { ground: 'bg-ink', tone: 'brand' },
  onInk: { ground: 'border-2 border-brand', tone: 'brand' },
};
const DISABLED = { ground: 'bg-line', tone: 'muted' };

/** A `busy` button shows a spinner and takes no presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  compact,
  busy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const { ground, tone } = disabled ? DISABLED : VARIANTS[variant];
  const size = compact ? 'min-h-11 px-4' : 'min-h-[52px] px-5';
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      className={`flex-row items-center justify-center gap-2 rounded-sheet py-2 active:opacity-70 ${size} ${ground} ${className}`}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant={compact ? 'small' : 'body'} font="bold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
