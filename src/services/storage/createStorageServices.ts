import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { createProcessLock } from './createProcessLock';
import type { StorageServices } from './types';

// The default class is unreadable while the phone is locked, when iOS may already launch the app.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createStorageServices(): StorageServices {
  return {
    keyValueStorage: {
      async read(keys) {
        if (keys.length === 0) return [];
        const valueByKey = new Map(await AsyncStorage.multiGet(keys));
        return keys.map((key) => valueByKey.get(key) ?? null);
      },
      async write(changes) {
        // multiSet does not guarantee the order in which its keys reach the disk on iOS.
        for (const [key, value] of changes) {
          await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
        }
      },
      async listKeys(prefix) {
        return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      },
      runExclusive: createProcessLock(),
      // A phone runs one instance of the app, so there is no other writer to report.
      subscribe: () => () => undefined,
    },
    tokenStorage: {
      read: (name) => SecureStore.getItemAsync(name, SECURE_STORE_OPTIONS),
      write: (name, value) => SecureStore.setItemAsync(name, value, SECURE_STORE_OPTIONS),
      remove: (name) => SecureStore.deleteItemAsync(name, SECURE_STORE_OPTIONS),
    },
  };
}
