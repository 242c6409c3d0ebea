import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Icon } from '../../components/Icon';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { leadingDomain, listsTrouble } from '../../features/Sends/leadingDomain';
import { causeChosen } from '../../features/Sends/sendFilterSlice';
import { CauseCard } from './CauseCard';
import { FilterTag } from './FilterTag';
import { PeriodPicker } from './PeriodPicker';

/** What stands between the chips and the rows: the period, the list's age, and what its rows have in common. */
export function ListSummary({ filter, causes, newest, onRefresh }) {
  const { t } = useTranslation('sends');
  const dispatch = useDispatch();
  const { status, cause, period } = filter;
  const chooseCause = (choice) => dispatch(causeChosen(choice));
  const leader = listsTrouble(filter) && leadingDomain(newest.data?.items ?? []);

  return (
    <View className="gap-2 px-4 py-2">
      <View className="flex-row items-center">
        <PeriodPicker period={period} />
        <View className="min-w-[104px] flex-1 flex-row justify-end">
          <LastUpdated at={newest.dataUpdatedAt} onRefresh={onRefresh} />
        </View>
      </View>
      {cause && !causes.some((listed) => listed.cause === cause) && (
        <View className="flex-row">
          <FilterTag label={t(`common:cause.${cause}`)} onRemove={() => chooseCause(null)} />
        </View>
      )}
      <OfflineBanner savedAt={newest.dataUpdatedAt} />
      {causes.length > 0 && (
        <CauseCard status={status} causes={causes} chosen={cause} onChoose={chooseCause} />
      )}
      {leader && (
        <View className="flex-row items-center gap-1.5 px-2">
          <Icon name="at" size={16} tone="muted" />
          <Text variant="caption" font="bold" className="flex-1">
            {t('leadingDomain', leader)}
          </Text>
        </View>
      )}
    </View>
  );
}
