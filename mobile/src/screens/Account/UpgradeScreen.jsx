import { PAID_PLAN_IDS, PLANS, TEST_ALLOWANCE } from '@postlark/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { plansAbove, purchaseObstacle } from '../../features/Account/plans';
import { useAccount } from '../../services/Account/accountQueries';
import { useCheckout, useShop } from '../../services/Account/purchaseQueries';
import { useIsOnline } from '../../services/Query/connectivity';
import { CheckoutNotice } from './CheckoutNotice';
import { ObstacleNotice } from './ObstacleNotice';
import { PlanOption } from './PlanOption';

export function UpgradeScreen({ navigation }) {
  const { t } = useTranslation('account');
  const accountQuery = useAccount();
  const shop = useShop();
  const checkout = useCheckout(() => navigation.goBack());
  const isOnline = useIsOnline();
  const [tapped, setTapped] = useState(null);

  const account = accountQuery.data;
  const priceOf = (plan) => shop.data.prices[PLANS[plan].productId];
  const obstacle = account && purchaseObstacle(account, shop.data?.isOpen);
  const onSale = obstacle === null ? plansAbove(account.plan).filter(priceOf) : [];
  const chosen = onSale.includes(tapped) ? tapped : onSale[0];

  const footer = chosen && (
    <>
      <CheckoutNotice account={account} checkout={checkout} />
      <Button
        label={t('upgrade.buy', { plan: PLANS[chosen].name, price: priceOf(chosen) })}
        busy={checkout.isBuying}
        disabled={!isOnline || checkout.isRestoring || checkout.outcome === 'unconfirmed'}
        onPress={() => checkout.buy(PLANS[chosen].productId)}
      />
      <Button
        compact
        variant="plain"
        label={t('restore.title')}
        busy={checkout.isRestoring}
        disabled={!isOnline || checkout.isBuying}
        onPress={checkout.restore}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('upgrade.title')} />} footer={footer}>
      <OfflineBanner message={t('upgrade.offline')} />
      <QueryView query={account ? shop : accountQuery} skeleton={<SkeletonCards count={2} />}>
        {({ isOpen }) => (
          <>
            {obstacle ? (
              <ObstacleNotice obstacle={obstacle} />
            ) : (
              <Text tone="muted" className="px-1">
                {t(account.plan === 'free' ? 'upgrade.leadFree' : 'upgrade.leadPaid', {
                  total: TEST_ALLOWANCE.total,
                })}
              </Text>
            )}
            <View role={chosen && 'radiogroup'} className="gap-3">
              {PAID_PLAN_IDS.map((plan) => (
                <PlanOption
                  key={plan}
                  plan={plan}
                  price={priceOf(plan)}
                  isCurrent={plan === account.plan}
                  isChosen={plan === chosen}
                  disabled={checkout.isBuying}
                  onChoose={onSale.includes(plan) ? () => setTapped(plan) : undefined}
                />
              ))}
            </View>
            {isOpen && (
              <Text variant="small" tone="muted" className="px-1">
                {t('upgrade.terms')}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
