import { Pressable, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { fitFigures } from '../../features/Overview/layout';
import { changeOf } from '../../features/Overview/rates';
import { periodAround } from '../../features/Calendar/periods';
import { useOpenSends } from '../../services/Sends/useOpenSends';
import { Quota } from './Quota';
import { useWording } from './useWording';

const ROW = { columns: 2, spacing: 91, variants: ['display', 'title'] };
const LABEL_WIDTHS = { plain: 110, dated: 135 };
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
  const { sentToday, sentMonth, comparisons, fetchedAt } = usage;
  const day = periodAround('day', fetchedAt);
  const month = periodAround('month', fetchedAt);
  const labelWidth = isOver(day) ? LABEL_WIDTHS.dated : LABEL_WIDTHS.plain;
  const layout = fitFigures(useWindowDimensions(), { ...ROW, labelWidth, largest: sentMonth });

  const dayNote = (
    <Text variant="caption" tone="muted" className={layout.stacked ? 'mb-3' : 'mt-2'}>
      {t('dayStart', { time: isOver(day) ? format.dayTime(day.start) : format.time(day.start) })}
    </Text>
  );

  return (
    <Card>
      <View className={layout.stacked ? '' : 'flex-row gap-3'}>
        <SentCount count={sentToday} comparison={comparisons.today} period={day} layout={layout} />
        {layout.stacked ? dayNote : <View className="w-px bg-line" />}
        <SentCount count={sentMonth} comparison={comparisons.month} period={month} layout={layout} />
      </View>
      {!layout.stacked && dayNote}
      <View className="my-3 h-px bg-line" />
      <Quota usage={usage} month={month} />
    </Card>
  );
}
