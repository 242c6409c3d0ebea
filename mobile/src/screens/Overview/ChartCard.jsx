import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { chartOf } from '../../features/Overview/chart';
import { breaksRule } from '../../features/Overview/rates';
import { useOpenSends } from '../../services/Sends/useOpenSends';
import { Plot } from './Plot';
import { useWording } from './useWording';

const WEEKDAY = { timeZone: 'UTC', weekday: 'long', day: undefined, month: undefined };

function headingOf(shown, isBar, { t, format, nameOf, about }) {
  if (!shown) return { title: t('chart.title') };
  const { period, total } = shown;
  const title = period.unit === 'month' ? nameOf(period) : `${nameOf(period)} UTC`;
  if (!isBar && total === 0) return { title: t('chart.empty'), detail: about('when', period) };
  if (!isBar) return { title, detail: t('chart.hint') };
  if (period.unit === 'day') return { title, detail: format.day(period.start, WEEKDAY) };
  return { title, detail: t('chart.yourTime', { time: format.time(period.start) }) };
}

function figuresOf(shown, { t, rate }) {
  const bounced = t('chart.bounced', { count: shown.bounced });
  return [
    { status: 'all', tone: 'good', label: t('chart.sent', { count: shown.total }) },
    {
      status: 'bounced',
      tone: shown.bounced > 0 ? 'danger' : 'muted',
      label: breaksRule(shown, 'bounced') ? `${bounced} (${rate(shown, 'bounced')})` : bounced,
    },
  ];
}

function FigureLink({ label, tone, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 shrink flex-row items-center gap-0.5 active:opacity-60"
    >
      <Text variant="small" font="bold" tone={tone} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-forward" size={15} tone={tone} />
    </Pressable>
  );
}

/**
 * The figures are those of the bar that starts at `touched`, or else of the whole period. They sit above
 * the plot, where the finger that chooses a bar can't cover them.
 */
export function ChartCard({ stats, isLoading, touched, onTouch, action }) {
  const wording = useWording();
  const openSends = useOpenSends();
  const { whole, bars = [], slots } = stats ? chartOf(stats) : {};
  const chosen = bars.findIndex(({ period }) => period.start === touched);
  const shown = bars[chosen] ?? whole;
  const { title, detail } = headingOf(shown, shown !== whole, wording);
  const figures = whole?.total > 0 && figuresOf(shown, wording);
  const open = (status) => openSends({ status, period: shown.period });

  return (
    <Card padded={false} className="px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-y-2">
        <View accessible className="shrink">
          <Text font="extrabold">{title}</Text>
          {detail && (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {action}
      </View>
      {isLoading && <Skeleton className="mb-1 mt-3 h-32" />}
      {figures && (
        <>
          <View className="flex-row flex-wrap gap-x-3">
            {figures.map(({ status, ...figure }) => (
              <FigureLink key={status} {...figure} onPress={() => open(status)} />
            ))}
          </View>
          <Plot
            bars={bars}
            slots={slots}
            chosen={chosen}
            valueText={[title, ...figures.map(({ label }) => label)].join(', ')}
            onChoose={(index) => onTouch(bars[index].period.start)}
            onOpen={() => open('all')}
          />
        </>
      )}
    </Card>
  );
}
