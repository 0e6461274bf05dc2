import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import {
  loadStoreBillingModule,
  type NativePurchase,
} from '@/modules/store-billing/loadStoreBillingModule';

import type { Billing, StoreName, StorePurchase, StoreStatus } from './Billing';

/** The subscription's id in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'kroplik_yearly';

function getManagementUrl(store: StoreName): string {
  if (store === 'apple') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${packageName}`;
}

function toStorePurchase(store: StoreName, purchase: NativePurchase): StorePurchase {
  return { store, transactionId: purchase.transactionId, proof: purchase.proof };
}

function toStoreStatus(store: StoreName, purchase: NativePurchase | null): StoreStatus {
  if (!purchase) return { status: 'trial' };
  if (purchase.state === 'pending') return { status: 'pending' };
  return { status: purchase.state, purchase: toStorePurchase(store, purchase) };
}

/** Returns null where the app's own native modules are not linked, as in Expo Go. */
export function createStoreBilling(): Billing | null {
  const nativeModule = loadStoreBillingModule();
  if (!nativeModule) return null;
  const store: StoreName = Platform.OS === 'ios' ? 'apple' : 'google';

  const getStatus = async (): Promise<StoreStatus> =>
    toStoreStatus(store, await nativeModule.getLatestPurchase(PRODUCT_ID));

  return {
    store,
    getStatus,

    getPlan: async () => ({ displayPrice: await nativeModule.getDisplayPrice(PRODUCT_ID) }),

    async buy(accountId) {
      const result = await nativeModule.purchase(PRODUCT_ID, accountId);
      if (result.outcome !== 'purchased') return { outcome: result.outcome };
      if (result.purchase.state === 'pending') return { outcome: 'pending' };
      return { outcome: 'purchased', purchase: toStorePurchase(store, result.purchase) };
    },

    async restore() {
      await nativeModule.refreshPurchases?.();
      return getStatus();
    },

    finishPurchase: async () => nativeModule.finishTransactions?.(PRODUCT_ID),

    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },

    openManagement: () => Linking.openURL(getManagementUrl(store)),
  };
}
