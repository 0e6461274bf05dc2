import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { playSaveHaptic } from '@/src/components/haptics';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { Notice } from '@/src/components/Notice';
import { showToast } from '@/src/components/overlays/Toast';
import { useServices } from '@/src/services/Services';
import { useEntitlement } from '@/src/stores/records';

import { ActiveSubscription } from './ActiveSubscription';
import { PlanCard } from './PlanCard';
import { StoreOfferScreen } from './StoreOfferScreen';
import { SubscriptionIntro } from './SubscriptionIntro';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const entitlement = useEntitlement();
  const isActive = entitlement.status === 'active';
  const [wasActiveAtOpen] = useState(isActive);
  const isFocused = useIsFocused();
  const shouldClose = isActive && !wasActiveAtOpen && isFocused;

  // Also covers a deferred payment and a purchase on another device. A blocked editor then saves.
  useEffect(() => {
    if (!shouldClose) return;
    playSaveHaptic();
    showToast(t('subscription.activated'));
    goBack();
  }, [shouldClose, t]);

  if (isActive) {
    return (
      <Screen title={t('subscription.title')}>
        <ActiveSubscription expiresAt={entitlement.expiresAt} billing={billing} />
      </Screen>
    );
  }
  if (billing) return <StoreOfferScreen billing={billing} />;
  return (
    <Screen title={t('subscription.title')}>
      <SubscriptionIntro />
      <Notice
        tone="planned"
        title={t('subscription.buyOnPhone.title')}
        message={t('subscription.buyOnPhone.message')}
      />
      <PlanCard />
    </Screen>
  );
}
