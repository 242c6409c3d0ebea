import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { SkeletonCards } from '../../components/Skeleton';
import { filterReplaced } from '../../features/Sends/sendFilterSlice';
import { isSlowSearch, useSendCounts } from '../../services/Sends/sendQueries';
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
    status !== 'all' && t(`common:status.${status}`),
    cause && t(`common:cause.${cause}`),
    period && labelOf(period),
  ]
    .filter(Boolean)
    .join(' · ');
  const canWiden = Boolean(search && scope);
  const searchTitle = canWiden ? 'empty.searchInScope' : 'empty.search';

  return (
    <EmptyState
      icon={search ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title={t(search ? searchTitle : 'empty.scope', { scope, search: shorten(search) })}
      message={t('empty.message')}
      action={
        canWiden && { label: t('empty.searchAll'), onPress: () => dispatch(filterReplaced({ search })) }
      }
    >
      <Button
        compact
        variant={canWiden ? 'plain' : 'primary'}
        label={t('empty.clear')}
        onPress={() => dispatch(filterReplaced())}
        className={canWiden ? '' : 'mt-3'}
      />
    </EmptyState>
  );
}

/** Says why the list has no rows. `query` is that of its first page. */
export function NoRows({ filter, query }) {
  const { t } = useTranslation('sends');
  if (isSlowSearch(query.error)) {
    return (
      <EmptyState
        icon="hourglass-outline"
        tone="warning"
        title={t('search.slowTitle')}
        message={t('search.slow')}
        action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  const isFiltered = filter.status !== 'all' || filter.period || filter.search;
  return (
    <QueryView query={query} skeleton={<SkeletonCards count={6} />}>
      {() => (isFiltered ? <NothingMatches filter={filter} /> : <NothingSent />)}
    </QueryView>
  );
}
