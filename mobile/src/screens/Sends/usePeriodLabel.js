import { MINUTE_MS } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { boundsOf, isUnderWay, nameOfPeriod, UTC } from '../../features/Calendar/periods';
import { useNow } from '../../services/Clock/serverClock';
import { useFormat } from '../../utils/format';

/** Names a period. "Today" turns into its date at midnight, since the list still shows that day. */
export function usePeriodLabel() {
  const { t } = useTranslation('sends', { keyPrefix: 'period' });
  const format = useFormat();
  const now = useNow(MINUTE_MS);

  function nameOf(period) {
    const { since, until } = boundsOf(period);
    if (period.unit === 'hour') return `${format.dayTime(since, UTC)}–${format.time(until, UTC)}`;
    return isUnderWay(period, now) ? t(period.unit) : nameOfPeriod(period, format);
  }

  return (period) => (period ? t('inUtc', { name: nameOf(period) }) : t('allTime'));
}
