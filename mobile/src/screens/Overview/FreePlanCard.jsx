import { TEST_ALLOWANCE } from '@postlark/contract';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { endOf, periodAround } from '../../features/Calendar/periods';
import { isAtDailyLimit } from '../../features/Overview/quota';
import { toServerTime } from '../../services/Clock/serverClock';
import { NoticeList } from './NoticeList';
import { useWording } from './useWording';

/** `updatedAt` is when the account was fetched, which fixes the day of its `testTodayUsed`. */
export function FreePlanCard({ account, updatedAt }) {
  const { t, format, about, isOver } = useWording();
  const navigation = useNavigation();
  const { testTodayUsed: used, verifiedAddress } = account;
  const { perDay } = TEST_ALLOWANCE;
  const day = periodAround('day', toServerTime(updatedAt));
  const mustWait = isAtDailyLimit(account) && !isOver(day);

  const notices = [
    {
      icon: 'today-outline',
      tone: mustWait ? 'warning' : 'muted',
      title: t('free.daily', { used, perDay, when: about('when', day) }),
      message: mustWait
        ? t('free.moreAt', { time: format.time(endOf(day)) })
        : t('free.limits', TEST_ALLOWANCE),
    },
    { icon: 'mail-outline', title: verifiedAddress, message: t('free.onlyAddress') },
    {
      icon: 'arrow-up-circle',
      tone: 'good',
      title: t('free.others'),
      message: t('free.othersNeedPlan'),
      onPress: () => navigation.navigate(ROUTES.Upgrade),
    },
  ];
  return <NoticeList notices={notices} />;
}
