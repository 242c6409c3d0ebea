import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { breaksRule } from '../../features/Overview/rates';
import { useWording } from './useWording';

const TALLEST = 69;
// One send, or one bounce, among thousands must still show.
const SHORTEST = { sent: 3, bounced: 2 };
const FILLS = { even: 'bg-brand opacity-90', chosen: 'bg-good', dimmed: 'bg-brand opacity-50' };

/** `bar` is missing for an hour or day still to come. A dot marks one whose bounce rate is too high. */
function Bar({ bar = { total: 0, bounced: 0 }, pointsPerSend, fill }) {
  const { total, bounced } = bar;
  const sized = (count, shortest) => ({ height: Math.max(shortest, count * pointsPerSend) });
  return (
    <View className="mx-[1.5px] flex-1 gap-[3px]">
      {breaksRule(bar, 'bounced') && <View className="h-1.5 w-1.5 self-center rounded-full bg-danger" />}
      <View className="gap-px overflow-hidden rounded-b-[1px] rounded-t-[3px]">
        {total === 0 && <View className={`h-[3px] ${fill === 'chosen' ? 'bg-text' : 'bg-line'}`} />}
        {total > bounced && <View className={FILLS[fill]} style={sized(total - bounced, SHORTEST.sent)} />}
        {bounced > 0 && <View className="bg-danger" style={sized(bounced, SHORTEST.bounced)} />}
      </View>
    </View>
  );
}

function Axis({ slots }) {
  const { nameOf } = useWording();
  const ticks = useWindowDimensions().fontScale > 1.1 ? 2 : 4;
  const step = Math.floor(slots.length / ticks);
  return (
    <View aria-hidden className="flex-row pt-1.5">
      {Array.from({ length: ticks }, (_, tick) => (
        <Text
          key={tick}
          variant="caption"
          tone="muted"
          className="select-none"
          style={{ width: `${(100 * step) / slots.length}%` }}
        >
          {nameOf(slots[tick * step])}
        </Text>
      ))}
    </View>
  );
}

export function Bars({ bars, slots, chosen }) {
  const pointsPerSend = TALLEST / Math.max(...bars.map(({ total }) => total));
  const others = chosen < 0 ? 'even' : 'dimmed';
  return (
    <>
      <View className="h-20 flex-row items-end">
        {slots.map(({ start }, index) => (
          <Bar
            key={start}
            bar={bars[index]}
            pointsPerSend={pointsPerSend}
            fill={index === chosen ? 'chosen' : others}
          />
        ))}
      </View>
      <Axis slots={slots} />
    </>
  );
}
