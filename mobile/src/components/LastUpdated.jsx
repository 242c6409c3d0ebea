import { MINUTE_MS } from '@postlark/contract';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useNow } from '../services/Clock/serverClock';
import { useIsOnline } from '../services/Query/connectivity';
import { useRefresh } from '../services/Query/useRefresh';
import { useFormat } from '../utils/format';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

/**
 * When the data was fetched, as a button that fetches it again. `at` is a query's `dataUpdatedAt`. That is
 * by the device's clock, as is the time in the status bar that people compare it with.
 */
export function LastUpdated({ at, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const { refreshing, refresh } = useRefresh(onRefresh);
  // So that the date appears once midnight has passed.
  useNow(MINUTE_MS);
  if (!at) return null;

  const label = t('lastUpdated', { time: isToday(at) ? format.time(at) : format.dayTime(at) });
  return (
    <Pressable
      role="button"
      aria-label={`${label}. ${t('actions.refresh')}`}
      aria-busy={refreshing}
      disabled={!isOnline}
      onPress={refresh}
      className="min-h-11 shrink flex-row items-center gap-1 self-center px-1 active:opacity-50"
    >
      <Text variant="caption" tone="muted" className="shrink text-right">
        {label}
      </Text>
      {isOnline && (
        <View className="w-5 items-center">
          {refreshing ? <Spinner tone="muted" /> : <Icon name="refresh" size={15} tone="muted" />}
        </View>
      )}
    </Pressable>
  );
}
