import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SEND_STATUS_TONES, TINTS } from '../../constants/tones';
import { useFormat } from '../../utils/format';
import { useColors } from '../../utils/useColors';

// In a shorter window, three causes would push every send off the screen.
const ROOMY_HEIGHT = 720;

function CauseRow({ label, count, share, tone, selected, onPress }) {
  const colors = useColors();
  return (
    <Pressable
      role="checkbox"
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 justify-center gap-1 rounded-xl px-2 pb-2 pt-1 active:opacity-60 ${selected ? TINTS[tone] : 'bg-card'}`}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="small" font={selected ? 'bold' : 'regular'} className="flex-1">
          {label}
        </Text>
        <Text variant="small" font="bold">
          {count}
        </Text>
        <Icon name={selected ? 'close' : 'chevron-forward'} size={16} tone={selected ? tone : 'muted'} />
      </View>
      <View className={`rounded-full ${TINTS[tone]}`}>
        <View
          className="h-1 min-w-1 rounded-full"
          style={{ width: `${share * 100}%`, backgroundColor: colors[tone] }}
        />
      </View>
    </Pressable>
  );
}

/** A status's causes, largest first. Pressing one narrows the list, and pressing it again undoes that. */
export function CauseCard({ status, causes, chosen, onChoose }) {
  const { t } = useTranslation('sends');
  const format = useFormat();
  const [isUnfolded, setUnfolded] = useState(false);
  const foldedCount = useWindowDimensions().height < ROOMY_HEIGHT ? 1 : 3;
  const total = causes.reduce((sum, { count }) => sum + count, 0);
  // The button takes the room of a row, so it never stands in for only one.
  const folds = causes.length > foldedCount + 1;
  const shown =
    folds && !isUnfolded
      ? causes.filter(({ cause }, rank) => rank < foldedCount || cause === chosen)
      : causes;

  return (
    <Card padded={false} className="px-2 pb-2">
      <View className="min-h-11 flex-row items-center">
        <Text variant="small" font="extrabold" role="heading" className="flex-1 pl-2">
          {t(`causes.${status}`)}
        </Text>
        {folds && (
          <Button
            compact
            variant="plain"
            label={isUnfolded ? t('causes.fewer') : t('causes.all', { total: causes.length })}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
            className="-mr-2"
          />
        )}
      </View>
      {shown.map(({ cause, count }) => (
        <CauseRow
          key={cause}
          label={t(`common:cause.${cause}`)}
          count={format.number(count)}
          share={count / total}
          tone={SEND_STATUS_TONES[status]}
          selected={cause === chosen}
          onPress={() => onChoose(cause === chosen ? null : cause)}
        />
      ))}
    </Card>
  );
}
