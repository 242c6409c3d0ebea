import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { useNow } from '../../services/Clock/serverClock';
import { useFormat } from '../../utils/format';

export function LastUsed({ apiKey: { lastUsedAt }, variant }) {
  const { t } = useTranslation('keys');
  const format = useFormat();
  const now = useNow();
  return (
    <Text variant={variant} tone="muted">
      {lastUsedAt ? t('list.lastUsed', { when: format.relative(lastUsedAt, now) }) : t('list.neverUsed')}
    </Text>
  );
}
