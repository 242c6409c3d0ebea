import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { periodOfStats } from '../../features/Overview/chart';
import { WARNING_RULES, warningsOf } from '../../features/Overview/rates';
import { useNow } from '../../services/Clock/serverClock';
import { useOpenSends } from '../../services/Sends/useOpenSends';
import { useWording } from './useWording';

/** Where a refusal can be put right. The other reasons lie in the sender's own code. */
const REMEDIES = {
  key_revoked: ROUTES.Keys,
  domain_not_verified: ROUTES.Domains,
  plan_required: ROUTES.Upgrade,
  daily_quota_exceeded: ROUTES.Upgrade,
  monthly_quota_exceeded: ROUTES.Upgrade,
};

/** @returns {object[]} a `Banner`'s props for each thing that is wrong, the gravest first */
export function useNotices({ usage, today, month }) {
  const { t, format, about, rate } = useWording();
  const navigation = useNavigation();
  const openSends = useOpenSends();
  const now = useNow();

  function rateNotice({ status, stats, wider }) {
    const period = periodOfStats(stats);
    const limit = format.number(WARNING_RULES[status].limit, { style: 'percent', maximumFractionDigits: 1 });
    const sentences = [
      t(`warning.${status}.counts`, { count: stats[status], total: stats.total }),
      wider && t('warning.wider', { rate: rate(wider, status), when: about('when', periodOfStats(wider)) }),
      t('warning.advice', { limit }),
    ];
    return {
      tone: 'danger',
      icon: status === 'bounced' ? 'warning' : 'flag',
      title: t(`warning.${status}.title`, { rate: rate(stats, status), when: about('when', period) }),
      message: sentences.filter(Boolean).join(' '),
      onPress: () => openSends({ status, period }),
    };
  }

  const waitingNotice = ({ count, oldestAt, cause }) => ({
    tone: 'warning',
    icon: 'time',
    title: t('waiting.title', { count }),
    message: t('waiting.message', {
      ago: format.relative(oldestAt, now),
      cause: cause ? t(`common:cause.${cause}`) : t('waiting.notTried'),
    }),
    onPress: () => openSends({ status: 'queued', period: null }),
  });

  const refusedNotice = ({ count, lastAt, lastReason }) => ({
    tone: 'warning',
    icon: 'ban',
    title: t('refused.title'),
    message: t('refused.message', {
      count,
      ago: format.relative(lastAt, now),
      reason: t(`refused.reason.${lastReason}`),
    }),
    onPress: REMEDIES[lastReason] && (() => navigation.navigate(REMEDIES[lastReason])),
  });

  return [
    ...warningsOf({ today, month }).map(rateNotice),
    usage?.waiting && waitingNotice(usage.waiting),
    usage?.refused && refusedNotice(usage.refused),
  ].filter(Boolean);
}
