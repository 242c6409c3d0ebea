import { ActivityIndicator } from 'react-native';
import { useColors } from '../utils/useColors';

/** Stands in for an `Icon` while its control is busy. */
export function Spinner({ tone }) {
  return <ActivityIndicator color={useColors()[tone]} aria-hidden />;
}
