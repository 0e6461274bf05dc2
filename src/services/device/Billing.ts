export type StoreName = 'apple' | 'google';

export type SubscriptionPlan = {
  /** The yearly price as the store formats it, in the currency of the user's store account. */
  displayPrice: string;
};

export type StorePurchase = {
  store: StoreName;
  transactionId: string;
  /** The signed transaction (Apple) or the purchase token (Google) that the server verifies. */
  proof: string;
};

/** What the store knows of the subscription. `trial` means that it knows no purchase. */
export type StoreStatus =
  { status: 'trial' | 'pending' } | { status: 'active' | 'expired'; purchase: StorePurchase };

export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'pending' | 'cancelled' | 'refused' | 'alreadyOwned' };

/** The phone's app store. It yields proofs of purchase; only the server grants the entitlement. */
export interface Billing {
  readonly store: StoreName;
  /** Rejects when the store is unreachable or does not offer the plan. */
  getPlan(): Promise<SubscriptionPlan>;
  /** The store signs `accountId` into the purchase, which binds it to that account. */
  buy(accountId: string): Promise<PurchaseResult>;
  /** Refreshes the purchases from the store, which may ask for the store account's password. */
  restore(): Promise<StoreStatus>;
  /** Reads the purchases without any prompt. */
  getStatus(): Promise<StoreStatus>;
  /** Call after the server has bound `purchase` to an account; until then the store delivers it again. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals and deferred payments. Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
  openManagement(): Promise<void>;
}
