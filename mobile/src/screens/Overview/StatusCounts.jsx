import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SEND_STATUS_TONES } from '../../constants/tones';
import { fitFigures } from '../../features/Overview/layout';
import { periodOfStats } from '../../features/Overview/chart';
import { breaksRule, RATED_STATUSES } from '../../features/Overview/rates';
import { useOpenSends } from '../../services/Sends/useOpenSends';
import { useWording } from './useWording';

const ROW = { columns: 3, spacing: 114, labelWidth: 82, variants: ['title', 'heading'] };
const GROUPS = [RATED_STATUSES, ['queued', 'failed']];
const SHAPES = {
  tile: { card: 'py-3 pl-3 pr-2', figures: '' },
  line: {
    card: 'min-h-11 flex-row flex-wrap items-center gap-x-2 px-3 py-2.5',
    figures: 'shrink grow flex-row-reverse flex-wrap items-center justify-between gap-x-3',
  },
};

function StatusCount({ stats, status, layout }) {
  const { t, format, rate } = useWording();
  const openSends = useOpenSends();
  const hasRate = RATED_STATUSES.includes(status);
  const isTile = hasRate && !layout.stacked;
  const shape = isTile ? SHAPES.tile : SHAPES.line;
  const isTooHigh = breaksRule(stats, status);

  return (
    <Card
      padded={false}
      onPress={() => openSends({ status, period: periodOfStats(stats) })}
      className={`${shape.card} ${layout.stacked ? '' : 'flex-1'}`}
    >
      <Text variant="small" font="bold" tone={SEND_STATUS_TONES[status]}>
        {t(`common:statusGroup.${status}`)}
      </Text>
      <View className={shape.figures}>
        <Text variant={isTile ? layout.variant : 'body'} font="extrabold">
          {format.number(stats[status])}
        </Text>
        {hasRate && (
          <Text
            variant="small"
            font={isTooHigh ? 'extrabold' : 'regular'}
            tone={isTooHigh ? 'danger' : 'muted'}
          >
            {rate(stats, status)}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function StatusCounts({ stats }) {
  const layout = fitFigures(useWindowDimensions(), { ...ROW, largest: stats.total });
  return (
    <View className="gap-2">
      {GROUPS.map((statuses) => (
        <View key={statuses[0]} className={`gap-2 ${layout.stacked ? '' : 'flex-row'}`}>
          {statuses.map((status) => (
            <StatusCount key={status} stats={stats} status={status} layout={layout} />
          ))}
        </View>
      ))}
    </View>
  );
}
