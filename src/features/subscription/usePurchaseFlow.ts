import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAsyncAction } from '@/src/components/useAsyncAction';
import type { Billing, StoreStatus, SubscriptionPlan } from '@/src/services/device/Billing';
import { useSession } from '@/src/stores/session';

import { confirmPurchase, type ConfirmationResult } from './confirmPurchase';

/** Why the last action did not activate the subscription. */
export type PurchaseProblem =
  Exclude<ConfirmationResult, 'active'> | 'refused' | 'notFound' | 'storeUnavailable';

type PurchaseAction = 'buy' | 'restore' | 'confirm';

export interface PurchaseFlow {
  /** Undefined while it loads and while the store is unavailable. */
  plan: SubscriptionPlan | undefined;
  isPlanUnavailable: boolean;
  reloadPlan: () => unknown;
  problem: PurchaseProblem | null;
  runningAction: PurchaseAction | null;
  runAction: (action: PurchaseAction) => Promise<void>;
}

// The stores answer from their own cache when the app's server is out of reach.
const STORE_QUERY_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

type ActionResult = PurchaseProblem | 'active' | 'cancelled';

async function confirmStatus(billing: Billing, storeStatus: StoreStatus): Promise<ActionResult> {
  if ('purchase' in storeStatus) return confirmPurchase(billing, storeStatus.purchase);
  return storeStatus.status === 'pending' ? 'pending' : 'notFound';
}

async function performAction(billing: Billing, action: PurchaseAction): Promise<ActionResult> {
  if (action === 'restore') return confirmStatus(billing, await billing.restore());
  if (action === 'confirm') return confirmStatus(billing, await billing.getStatus());

  const { userId } = useSession.getState();
  if (!userId) return 'cancelled';
  const result = await billing.buy(userId);
  if (result.outcome === 'purchased') return confirmPurchase(billing, result.purchase);
  return result.outcome === 'alreadyOwned' ? performAction(billing, 'restore') : result.outcome;
}

export function usePurchaseFlow(billing: Billing): PurchaseFlow {
  const [lastProblem, setLastProblem] = useState<PurchaseProblem | null>(null);
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const planQuery = useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['billing', 'plan'],
    queryFn: () => billing.getPlan(),
  });
  const statusQuery = useQuery({
    ...STORE_QUERY_OPTIONS,
    queryKey: ['billing', 'status'],
    queryFn: () => billing.getStatus(),
  });

  const { run } = useAsyncAction(async (action: PurchaseAction) => {
    setRunningAction(action);
    setLastProblem(null);
    const result = await performAction(billing, action).catch(() => 'storeUnavailable' as const);
    setLastProblem(result === 'active' || result === 'cancelled' ? null : result);
    setRunningAction(null);
  });

  return {
    plan: planQuery.data,
    isPlanUnavailable: planQuery.isError && !planQuery.data && !planQuery.isFetching,
    reloadPlan: () => planQuery.refetch(),
    problem: lastProblem ?? (statusQuery.data?.status === 'pending' ? 'pending' : null),
    runningAction,
    runAction: run,
  };
}
