import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import type { Tone } from '@/src/core/theme/tokens';
import type { Billing } from '@/src/services/device/Billing';

import { PlanCard } from './PlanCard';
import { RenewalTerms } from './RenewalTerms';
import { SubscriptionIntro } from './SubscriptionIntro';
import { usePurchaseFlow, type PurchaseFlow, type PurchaseProblem } from './usePurchaseFlow';

const PROBLEM_TONES: Record<PurchaseProblem, Tone> = {
  pending: 'planned',
  unconfirmed: 'warning',
  expired: 'neutral',
  notFound: 'neutral',
  otherAccount: 'warning',
  storeUnavailable: 'warning',
  refused: 'danger',
  invalid: 'danger',
};

/** Once a payment has started, the button checks it instead of offering a second one. */
function MainAction({ flow }: { flow: PurchaseFlow }): ReactNode {
  const { t } = useTranslation();
  const { plan, problem, runningAction, runAction } = flow;

  if (problem === 'pending' || problem === 'unconfirmed' || runningAction === 'confirm') {
    return (
      <Button
        label={t('subscription.checkPayment')}
        isLoading={runningAction === 'confirm'}
        onPress={() => runAction('confirm')}
      />
    );
  }
  if (flow.isPlanUnavailable) {
    return <Button label={t('common.actions.retry')} onPress={flow.reloadPlan} />;
  }
  return (
    <Button
      label={t('subscription.buy')}
      isLoading={!plan || runningAction === 'buy'}
      onPress={() => runAction('buy')}
    />
  );
}

export function StoreOfferScreen({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const flow = usePurchaseFlow(billing);
  const problem = flow.problem ?? (flow.isPlanUnavailable ? 'storeUnavailable' : null);
  const store = t(`subscription.stores.${billing.store}`);

  const footer = (
    <>
      {problem && (
        <Notice
          tone={PROBLEM_TONES[problem]}
          title={t(`subscription.problems.${problem}.title`, { store })}
          message={t(`subscription.problems.${problem}.message`, { store })}
        />
      )}
      <MainAction flow={flow} />
    </>
  );

  return (
    <Screen title={t('subscription.title')} footer={footer}>
      <SubscriptionIntro />
      <PlanCard>
        {flow.plan ? (
          <Text color="textSecondary">
            <Text variant="title">{flow.plan.displayPrice}</Text> {t('subscription.plan.perYear')}
          </Text>
        ) : (
          <Text color="textSecondary">
            {t(flow.isPlanUnavailable ? 'subscription.plan.noPrice' : 'subscription.plan.loading')}
          </Text>
        )}
      </PlanCard>
      <Button
        variant="text"
        label={t('subscription.restore')}
        isLoading={flow.runningAction === 'restore'}
        onPress={() => flow.runAction('restore')}
      />
      <RenewalTerms store={billing.store} />
    </Screen>
  );
}
