import { t } from 'i18next';

/** What to tell the user about a failed call, in their language. */
export function describeError({ name, status, retryAfter }) {
  if (status === 403) return t('errors.forbidden');
  if (status === 429)
    return retryAfter ? t('errors.tooManyWait', { seconds: retryAfter }) : t('errors.tooMany');
  if (status >= 500) return t('errors.server');
  return t([`errors.${name}`, 'errors.unknown']);
}
