import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Chip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { isSamePeriod, periodChoices } from '../../features/Sends/periods';
import { periodChosen } from '../../features/Sends/sendFilterSlice';
import { serverNow } from '../../services/Clock/serverClock';
import { FilterTag } from './FilterTag';
import { usePeriodLabel } from './usePeriodLabel';

export const PeriodPicker = memo(function PeriodPicker({ period }) {
  const { t } = useTranslation('sends');
  const labelOf = usePeriodLabel();
  const dispatch = useDispatch();
  const [choices, setChoices] = useState(null);

  function choose(choice) {
    setChoices(null);
    dispatch(periodChosen(choice));
  }

  return (
    <>
      <FilterTag
        label={labelOf(period)}
        changeLabel={t('period.change')}
        onChange={() => setChoices(periodChoices(period, serverNow()))}
        onRemove={period && (() => choose(null))}
      />
      {choices && (
        <Dialog title={t('period.title')} message={t('period.note')} onCancel={() => setChoices(null)}>
          <View role="radiogroup" aria-label={t('period.title')} className="gap-2">
            {choices.map((choice) => (
              <Chip
                key={labelOf(choice)}
                label={labelOf(choice)}
                selected={isSamePeriod(choice, period)}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
});
