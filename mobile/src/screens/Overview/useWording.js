import { DAY_MS } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { endOf, nameOfPeriod } from '../../features/Calendar/periods';
import { rateOf } from '../../features/Overview/rates';
import { useNow } from '../../services/Clock/serverClock';
import { useFormat } from '../../utils/format';

/** The Overview's texts and formats, and how it words periods and rates. */
export function useWording() {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const today = useNow(DAY_MS);

  const nameOf = (period) => nameOfPeriod(period, format);
  const isOver = (period) => endOf(period) <= today;

  return {
    t,
    format,
    nameOf,
    isOver,
    /** The text under `key` for a day or month. Saved counts of one that is over are named by its date. */
    about: (key, period) =>
      t(`${key}.${period.unit}`, { context: isOver(period) ? 'over' : undefined, date: nameOf(period) }),
    rate(counts, status) {
      const rate = rateOf(counts, status);
      return rate ? rate.sign + format.percent(rate.ratio, rate.digits) : '—';
    },
  };
}
