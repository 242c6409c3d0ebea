import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SkeletonCards } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { filterReplaced, isFiltered } from '../../features/Sends/sendFilterSlice';
import { isSlowSearch, useSendCounts } from '../../services/Sends/sendQueries';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { usePeriodLabel } from './usePeriodLabel';

const QUOTED_MAX = 40;

function shorten(text) {
  const characters = [...text];
  return characters.length > QUOTED_MAX ? `${characters.slice(0, QUOTED_MAX).join('')}…` : text;
}

function NothingSent() {
  const { t } = useTranslation('sends');
  return <EmptyState icon="paper-plane-outline" message={t('empty.message')} />;
}

function NothingMatches({ filter: { status, cause, period, search } }) {
  const { t } = useTranslation('sends');
  const labelOf = usePeriodLabel();
  const dispatch = useDispatch();
  const allTime = useSendCounts(null);
  if (allTime.data?.all === 0) return <NothingSent />;

  const scope = [
    status !== 'all' && t(`common:statusGroup.${status}`),
    cause && t(`common:cause.${cause}`),
    period && labelOf(period),
  ]
    .filter(Boolean)
    .join(' · ');
  const canWiden = Boolean(search && scope);

  return (
    <EmptyState
      icon={search ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title={search ? t('empty.search', { search: shorten(search) }) : t('empty.title')}
    >
      {scope !== '' && (
        <Text variant="small" font="bold" className="text-center">
          {t('empty.scope', { scope })}
        </Text>
      )}
      <Text variant="small" tone="muted" className="mb-2 text-center">
        {t('empty.message')}
      </Text>
      {canWiden && (
        <Button compact label={t('empty.searchAll')} onPress={() => dispatch(filterReplaced({ search }))} />
      )}
      <Button
        compact
        variant={canWiden ? 'plain' : 'primary'}
        label={t('empty.clear')}
        onPress={() => dispatch(filterReplaced())}
      />
    </EmptyState>
  );
}

/** Says why the list has no rows. `query` is that of its first page. */
export function NoRows({ filter, query }) {
  const { t } = useTranslation('sends');
  const isSlow = isSlowSearch(query.error);
  useAnnouncement(isSlow && t('search.slowTitle'));
  if (isSlow) {
    return (
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t('search.slowTitle')}
        message={t('search.slow')}
        action={{ label: t('common:actions.tryAgain'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonCards count={6} />}>
      {() => (isFiltered(filter) ? <NothingMatches filter={filter} /> : <NothingSent />)}
    </QueryView>
  );
}
