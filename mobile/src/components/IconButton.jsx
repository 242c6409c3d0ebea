import { Pressable } from 'react-native';
import { Icon } from './Icon';

/** `label` is the name that a screen reader says. */
export function IconButton({ icon, label, tone, size = 22, disabled, className = '', ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${className}`}
      {...props}
    >
      <Icon name={icon} size={size} tone={disabled ? 'outline' : tone} />
    </Pressable>
  );
}
