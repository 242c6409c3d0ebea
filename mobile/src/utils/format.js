import { DAY_MS, HOUR_MS, MINUTE_MS } from '@postlark/contract';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { getFixedT } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

const TIME = { hour: '2-digit', minute: '2-digit' };
const DAY = { day: 'numeric', month: 'short' };
const DATE = { ...DAY, year: 'numeric' };

// Making an Intl formatter costs far more than using one, and every list row needs some.
const formatters = new Map();

function formatter(kind, locale, options) {
  const key = JSON.stringify([kind, locale, options]);
  if (!formatters.has(key)) formatters.set(key, new Intl[kind](locale, options));
  return formatters.get(key);
}

/**
 * A moment is a Date, an ISO string or milliseconds. It is shown in the device's zone unless the
 * further Intl options say `{ timeZone: 'UTC' }`.
 */
export function createFormat(locale) {
  const t = getFixedT(locale);
  const number = (value, options) => formatter('NumberFormat', locale, options).format(value);
  const momentAs = (parts) => (moment, options) =>
    formatter('DateTimeFormat', locale, { ...parts, ...options }).format(new Date(moment));
  const date = momentAs(DATE);

  return {
    number,
    percent: (ratio, digits = 0) =>
      number(ratio, { style: 'percent', minimumFractionDigits: digits, maximumFractionDigits: digits }),
    time: momentAs(TIME),
    day: momentAs(DAY),
    dayTime: momentAs({ ...DAY, ...TIME }),
    date,
    dateTime: momentAs({ ...DATE, ...TIME }),
    // Hermes has no Intl.RelativeTimeFormat.
    relative(moment, now) {
      const age = differenceInMilliseconds(now, moment);
      if (age < MINUTE_MS) return t('ago.now');
      if (age < HOUR_MS) return t('ago.minutes', { count: Math.floor(age / MINUTE_MS) });
      if (age < DAY_MS) return t('ago.hours', { count: Math.floor(age / HOUR_MS) });
      if (age < 7 * DAY_MS) return t('ago.days', { count: Math.floor(age / DAY_MS) });
      return date(moment);
    },
  };
}

export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormat(language), [language]);
}
