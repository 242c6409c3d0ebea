import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { periodOfStats } from '../../features/Overview/chart';
import { useWording } from './useWording';

export function PeriodSwitch({ queries, chosen, onChoose }) {
  const { t, nameOf, isOver } = useWording();
  return (
    <View
      role="radiogroup"
      aria-label={t('period.label')}
      className="shrink flex-row flex-wrap rounded-sheet bg-page"
    >
      {Object.entries(queries).map(([choice, { data }]) => {
        const period = data && periodOfStats(data);
        const selected = choice === chosen;
        return (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={selected}
            onPress={() => onChoose(choice)}
            className="min-h-11 justify-center p-1 active:opacity-70"
          >
            <View className={`rounded-sheet px-3 py-2 ${selected ? 'bg-text' : 'bg-page'}`}>
              <Text variant="small" font="bold" tone={selected ? 'card' : 'text'}>
                {period && isOver(period) ? nameOf(period) : t(`period.${choice}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
