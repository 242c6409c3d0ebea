import { PLANS, TEST_ALLOWANCE } from '@postlark/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { plansAbove } from '../../features/Account/plans';
import { useFormat } from '../../utils/format';

function PlanFact({ label, value }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3 border-t border-line pt-3">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="small" font="bold">
        {value}
      </Text>
    </View>
  );
}

export function CurrentPlanCard({ account, onUpgrade }) {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { plan, monthlyQuota, renewsAt, testTotalUsed, testTodayUsed } = account;

  return (
    <Card className="gap-3">
      <View>
        <Text variant="small" tone="muted">
          {t('plan.label')}
        </Text>
        <Text variant="title" role="heading">
          {PLANS[plan].name}
        </Text>
      </View>
      {plan === 'free' ? (
        <>
          <PlanFact
            label={t('plan.testsUsed')}
            value={t('plan.usedOf', { used: testTotalUsed, limit: TEST_ALLOWANCE.total })}
          />
          <PlanFact
            label={t('plan.testsToday')}
            value={t('plan.usedOf', { used: testTodayUsed, limit: TEST_ALLOWANCE.perDay })}
          />
        </>
      ) : (
        <>
          <PlanFact
            label={t('plan.quota')}
            value={monthlyQuota === null ? t('plan.unlimited') : format.number(monthlyQuota)}
          />
          <PlanFact label={t('plan.renewal')} value={renewsAt ? format.date(renewsAt) : t('plan.noEnd')} />
        </>
      )}
      {plansAbove(plan).length > 0 ? (
        <Button icon="arrow-up-circle-outline" label={t('common:actions.upgrade')} onPress={onUpgrade} />
      ) : (
        <Button variant="secondary" label={t('common:actions.seePlans')} onPress={onUpgrade} />
      )}
    </Card>
  );
}
