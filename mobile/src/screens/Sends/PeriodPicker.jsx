import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Dialog } from '../../components/Dialog';
import { RadioCard, RadioMark } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import { isSamePeriod, periodChoices } from '../../features/Calendar/periods';
import { periodChosen } from '../../features/Sends/sendFilterSlice';
import { serverNow } from '../../services/Clock/serverClock';
import { FilterTag } from './FilterTag';
import { usePeriodLabel } from './usePeriodLabel';

function Choice({ label, selected, onPress }) {
  return (
    <RadioCard selected={selected} onPress={onPress} className="flex-row items-center gap-3">
      <Text font="bold" className="flex-1">
        {label}
      </Text>
      <RadioMark selected={selected} />
    </RadioCard>
  );
}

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
              <Choice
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
