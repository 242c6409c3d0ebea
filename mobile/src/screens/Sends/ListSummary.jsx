import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Banner } from '../../components/Banner';
import { LastUpdated } from '../../components/LastUpdated';
import { OfflineBanner } from '../../components/OfflineBanner';
import { leadingDomain } from '../../features/Sends/leadingDomain';
import { causeChosen } from '../../features/Sends/sendFilterSlice';
import { CauseCard } from './CauseCard';
import { FilterTag } from './FilterTag';
import { PeriodPicker } from './PeriodPicker';

// Most good mail goes to one large provider anyway, so there a leading domain is no clue.
const UNTROUBLED = ['all', 'delivered'];

/** What stands between the chips and the rows: the period, the list's age, and what its rows have in common. */
export function ListSummary({ filter: { status, cause, period, search }, counts, newest, onRefresh }) {
  const { t } = useTranslation('sends');
  const dispatch = useDispatch();
  const chooseCause = (choice) => dispatch(causeChosen(choice));
  const causes = counts?.causes[status] ?? [];
  const leader = !search && !UNTROUBLED.includes(status) && leadingDomain(newest.data?.items ?? []);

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
      <OfflineBanner message={t('offline')} />
      {causes.length > 0 && (
        <CauseCard status={status} causes={causes} chosen={cause} onChoose={chooseCause} />
      )}
      {leader && <Banner icon="at" message={t('leadingDomain', leader)} />}
    </View>
  );
}
