/**
 * Props for a pressable in a sticky row. React Native measures it where it would be had it scrolled away,
 * and would call off the press as soon as the finger moves at all.
 */
export const STICKY_PRESS = { pressRetentionOffset: { bottom: Infinity } };
