import { SEND_STATUSES } from '@postlark/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Text } from '../../components/Text';
import { statusChosen } from '../../features/Sends/sendFilterSlice';
import { useFormat } from '../../utils/format';
import { STICKY_PRESS } from './stickyPress';

const STATUSES = ['all', ...SEND_STATUSES];

// A third of a small screen has no room for large text, and a count must never be cut short.
const FITTED = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 };

const StatusChip = memo(function StatusChip({ status, count, selected }) {
  const { t } = useTranslation('sends');
  const format = useFormat();
  const dispatch = useDispatch();
  const tone = selected ? 'card' : 'text';
  const isCounted = count !== undefined;
  return (
    <Pressable
      {...STICKY_PRESS}
      role="radio"
      aria-checked={selected}
      onPress={() => dispatch(statusChosen(status))}
      className={`min-h-[46px] grow basis-[30%] items-center justify-center rounded-sheet px-1 py-1 active:opacity-70 ${selected ? 'bg-text' : 'bg-card/60'}`}
    >
      <Text variant={isCounted ? 'caption' : 'small'} font="bold" tone={tone} {...FITTED}>
        {status === 'all' ? t('all') : t(`common:status.${status}`)}
      </Text>
      {isCounted && (
        <Text variant="small" font="extrabold" tone={tone} {...FITTED}>
          {format.number(count)}
        </Text>
      )}
    </Pressable>
  );
});

/** The lower end of the green header. */
export function StatusChips({ status: chosen, counts }) {
  const { t } = useTranslation('sends');
  return (
    <View
      role="radiogroup"
      aria-label={t('detail.status')}
      className="flex-row flex-wrap gap-1.5 rounded-b-sheet bg-header px-4 pb-3 pt-2"
    >
      {STATUSES.map((status) => (
        <StatusChip key={status} status={status} count={counts?.[status]} selected={status === chosen} />
      ))}
    </View>
  );
}
