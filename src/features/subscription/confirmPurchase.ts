import { getApiErrorCode } from '@/src/api/errors';
import { submitStorePurchase } from '@/src/api/generated/sdk.gen';
import type { Billing, StorePurchase } from '@/src/services/device/Billing';
import { setEntitlement } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';

/** `unconfirmed` means that the server could not answer, so the purchase must be sent again. */
export type ConfirmationResult =
  'active' | 'expired' | 'pending' | 'otherAccount' | 'invalid' | 'unconfirmed';

const RESULTS_BY_ERROR_CODE: Record<string, ConfirmationResult> = {
  purchase_pending: 'pending',
  purchase_of_other_account: 'otherAccount',
  invalid_purchase: 'invalid',
};

/** Sends the proof to the server and stores the entitlement that it grants. Never rejects. */
export async function confirmPurchase(
  billing: Billing,
  purchase: StorePurchase,
): Promise<ConfirmationResult> {
  const { userId } = useSession.getState();
  try {
    const body = { store: purchase.store, proof: purchase.proof };
    const { data: entitlement } = await submitStorePurchase({ body });
    if (useSession.getState().userId === userId) await setEntitlement(entitlement);
    await billing.finishPurchase(purchase);
    return entitlement.status === 'active' ? 'active' : 'expired';
  } catch (error) {
    const result = RESULTS_BY_ERROR_CODE[getApiErrorCode(error)] ?? 'unconfirmed';
    // Left unfinished, the other account's transaction would answer every attempt to buy.
    if (result === 'otherAccount') await billing.finishPurchase(purchase).catch(() => undefined);
    return result;
  }
}
