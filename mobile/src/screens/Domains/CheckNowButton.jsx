import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectNextCheckAt } from '../../features/Domains/domainCheckSlice';
import { conditionOf, secondsUntilCheck, verifiedCount } from '../../features/Domains/verification';
import { useNow } from '../../services/Clock/serverClock';
import { useCheckDomain } from '../../services/Domains/domainQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { showToast } from '../../utils/toast';

export function CheckNowButton({ domain }) {
  const { t } = useTranslation('domains');
  const check = useCheckDomain(domain.id);
  const isOnline = useIsOnline();
  const nextCheckAt = useSelector((state) => selectNextCheckAt(state, domain.id));
  const seconds = secondsUntilCheck(nextCheckAt, useNow(1000));

  function tellResult(checked) {
    const counts = { found: verifiedCount(checked), total: checked.records.length };
    // The server leaves the time as it was when no look-up got an answer.
    if (checked.lastCheckedAt === domain.lastCheckedAt) showToast(t('check.noAnswer'), { tone: 'danger' });
    else if (conditionOf(checked) === 'verified') showToast(t('check.verified'));
    else showToast(t('recordsFound', counts), { tone: 'neutral' });
  }

  return (
    <Button
      icon={seconds > 0 ? 'time-outline' : 'refresh'}
      label={seconds > 0 ? t('check.wait', { seconds }) : t('check.now')}
      busy={check.isPending}
      disabled={seconds > 0 || !isOnline}
      onPress={() => check.mutate(undefined, { onSuccess: tellResult })}
    />
  );
}
