import type { AccountSync } from '@/src/sync/AccountSync';

let activeAccountSync: AccountSync | null = null;

export function setAccountSync(accountSync: AccountSync | null): void {
  activeAccountSync = accountSync;
}

export function findAccountSync(): AccountSync | null {
  return activeAccountSync;
}

export function getAccountSync(): AccountSync {
  if (!activeAccountSync) throw new Error('No account is signed in');
  return activeAccountSync;
}
