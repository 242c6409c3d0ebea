import { useTranslation } from 'react-i18next';
import { describeError } from '../services/Api/describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={describeError(error)}
      action={{ label: t('actions.tryAgain'), onPress: () => onRetry() }}
    />
  );
}
