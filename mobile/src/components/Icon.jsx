import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../utils/useColors';

/** Decoration only: the control or text beside it carries the name. `tone` is a colour's name. */
export function Icon({ name, size = 20, tone = 'text' }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
