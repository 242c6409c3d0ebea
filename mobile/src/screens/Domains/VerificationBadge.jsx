import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { VERIFICATION_TONES } from '../../features/Domains/verification';

export function VerificationBadge({ state }) {
  const { t } = useTranslation('domains');
  return <Badge label={t(`state.${state}`)} tone={VERIFICATION_TONES[state]} />;
}
