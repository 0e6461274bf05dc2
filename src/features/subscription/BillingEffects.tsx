import { useEffect, useRef, type ReactNode } from 'react';

import { useForegroundCount } from '@/src/components/useForegroundCount';
import type { Billing } from '@/src/services/device/Billing';
import { useServices } from '@/src/services/Services';
import { useSession } from '@/src/stores/session';
import { useIsOnline } from '@/src/stores/syncStatus';

import { confirmPurchase } from './confirmPurchase';

/** `answeredKeys` holds the purchases for which the server has given `userId` a final answer. */
async function confirmActivePurchase(
  billing: Billing,
  userId: string,
  answeredKeys: Set<string>,
): Promise<void> {
  // An unreachable store is asked again at the next return to the foreground.
  const storeStatus = await billing.getStatus().catch(() => null);
  if (storeStatus?.status !== 'active') return;
  const key = `${userId}/${storeStatus.purchase.transactionId}`;
  if (answeredKeys.has(key)) return;
  const result = await confirmPurchase(billing, storeStatus.purchase);
  if (result !== 'unconfirmed' && result !== 'pending') answeredKeys.add(key);
}

/** Confirms renewals, deferred payments and purchases whose first confirmation failed. */
export function BillingEffects(): ReactNode {
  const { billing } = useServices();
  const userId = useSession((session) => session.userId);
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  const answeredKeysRef = useRef(new Set<string>());

  useEffect(() => {
    if (!billing || !userId || !isOnline) return;
    const confirm = (): void =>
      void confirmActivePurchase(billing, userId, answeredKeysRef.current);
    confirm();
    return billing.subscribeToChanges(confirm);
  }, [billing, userId, isOnline, foregroundCount]);

  return null;
}
