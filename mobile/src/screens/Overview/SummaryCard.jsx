import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { fitFigures } from '../../features/Overview/layout';
import { periodAt } from '../../features/Overview/periods';
import { changeOf } from '../../features/Overview/rates';
import { useOpenSends } from '../../services/Sends/useOpenSends';
import { Quota } from './Quota';
import { useWording } from './useWording';

const ROW = { columns: 2, spacing: 91, labelWidth: 110, variants: ['display', 'title'] };
const SIGNS = { [-1]: '−', 0: '±', 1: '+' };

function SentCount({ count, comparison, period, layout }) {
  const { format, about } = useWording();
  const openSends = useOpenSends();
  const change = changeOf(comparison);
  return (
    <Pressable
      role="button"
      onPress={() => openSends({ status: 'all', period })}
      className={`active:opacity-60 ${layout.stacked ? '' : 'flex-1'}`}
    >
      <Text variant="small" tone="muted">
        {about('sent', period)}
      </Text>
      <Text variant={layout.variant}>{format.number(count)}</Text>
      {change !== null && (
        <Text variant="caption" tone="muted">
          <Text variant="caption" font="extrabold">
            {SIGNS[Math.sign(change)] + format.percent(Math.abs(change) / 100)}
          </Text>{' '}
          {about('compared', period)}
        </Text>
      )}
    </Pressable>
  );
}

export function SummaryCard({ usage }) {
  const { t, format, isOver } = useWording();
  const layout = fitFigures(useWindowDimensions(), { ...ROW, largest: usage.sentMonth });
  const day = periodAt('day', usage.fetchedAt);
  const month = periodAt('month', usage.fetchedAt);
  const dayStart = isOver(day) ? format.dayTime(day.start) : format.time(day.start);

  return (
    <Card className="gap-3">
      <View className="gap-2">
        <View className={`gap-3 ${layout.stacked ? '' : 'flex-row'}`}>
          <SentCount
            count={usage.sentToday}
            comparison={usage.comparisons.today}
            period={day}
            layout={layout}
          />
          {!layout.stacked && <View className="w-px bg-line" />}
          <SentCount
            count={usage.sentMonth}
            comparison={usage.comparisons.month}
            period={month}
            layout={layout}
          />
        </View>
        <Text variant="caption" tone="muted">
          {t('dayStart', { time: dayStart })}
        </Text>
      </View>
      <View className="h-px bg-line" />
      <Quota usage={usage} month={month} />
    </Card>
  );
}
