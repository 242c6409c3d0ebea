import { SEND_STATUSES } from '@postlark/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip } from '../../components/Chip';
import { statusChosen } from '../../features/Sends/sendFilterSlice';
import { useFormat } from '../../utils/format';
import { STICKY_PRESS } from './stickyPress';

const STATUSES = ['all', ...SEND_STATUSES];

const StatusChip = memo(function StatusChip({ status, count, selected }) {
  const { t } = useTranslation('sends');
  const format = useFormat();
  const dispatch = useDispatch();
  return (
    <Chip
      {...STICKY_PRESS}
      label={status === 'all' ? t('all') : t(`common:statusGroup.${status}`)}
      count={count === undefined ? null : format.number(count)}
      selected={selected}
      onPress={() => dispatch(statusChosen(status))}
      className="grow basis-[30%]"
    />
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
