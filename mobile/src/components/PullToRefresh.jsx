import { RefreshControl } from 'react-native';
import { useRefresh } from '../services/Query/useRefresh';
import { useColors } from '../utils/useColors';

/** A list's `refreshControl`. It spins until the promise from `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }) {
  const colors = useColors();
  const { refreshing, refresh } = useRefresh(onRefresh);
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.text}
      colors={[colors.good]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
