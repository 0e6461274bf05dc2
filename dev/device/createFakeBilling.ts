import type { Billing, StorePurchase, StoreStatus } from '@/src/services/device/Billing';

import type { FakeDeviceState } from './fakeDeviceState';

const YEAR_MS = 365 * 24 * 60 * 60_000;

/** The proof is the JSON that server/dev/fake_store_verifier.py reads. */
function createPurchase(accountId: string | null, remainingMs: number): StorePurchase {
  const transactionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  const expiresAt = new Date(Date.now() + remainingMs).toISOString();
  const proof = JSON.stringify({ purchaseId: transactionId, accountId, expiresAt });
  return { store: 'google', transactionId, proof };
}

export function createFakeBilling(state: FakeDeviceState): Billing {
  const listeners = new Set<() => void>();
  const finishedTransactionIds: string[] = (state.finishedTransactionIds = []);
  let currentStatus: StoreStatus = { status: 'trial' };

  function requireStore(): void {
    if (state.isStoreUnavailable) throw new Error('isStoreUnavailable is set on the fake store');
  }

  function activatePurchase(accountId: string): StorePurchase {
    const purchase = createPurchase(accountId, YEAR_MS);
    currentStatus = { status: 'active', purchase };
    return purchase;
  }

  return {
    store: 'google',

    async getPlan() {
      requireStore();
      return { displayPrice: '99,99 zł' };
    },

    async buy(accountId) {
      requireStore();
      const outcome = state.billingOutcome ?? 'purchased';
      if (outcome === 'purchased') return { outcome, purchase: activatePurchase(accountId) };
      if (outcome === 'pending') {
        currentStatus = { status: 'pending' };
        state.approvePendingPurchase = () => {
          activatePurchase(accountId);
          listeners.forEach((listener) => listener());
        };
      }
      return { outcome };
    },

    async restore() {
      requireStore();
      const status = state.storeStatus;
      if (status === 'active' || status === 'expired') {
        const remainingMs = status === 'active' ? YEAR_MS : -YEAR_MS;
        currentStatus = { status, purchase: createPurchase(null, remainingMs) };
      } else if (status) {
        currentStatus = { status };
      }
      return currentStatus;
    },

    async getStatus() {
      requireStore();
      return currentStatus;
    },

    async finishPurchase({ transactionId }) {
      finishedTransactionIds.push(transactionId);
    },

    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    openManagement: async () => requireStore(),
  };
}
