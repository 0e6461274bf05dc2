import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { configureApiClient } from '@/src/api/configureApiClient';
import * as api from '@/src/api/generated/sdk.gen';
import type { NetworkMonitor } from '@/src/services/network/types';
import { createProcessLock } from '@/src/services/storage/createProcessLock';
import type { StorageServices } from '@/src/services/storage/types';
import { AccountSync } from '@/src/sync/AccountSync';
import { wrapStorageErrors } from '@/src/sync/errors';
import { EMPTY_SNAPSHOT } from '@/src/sync/LocalReplica';
import {
  queueTokenRevocation,
  readSession,
  removeSession,
  revokeQueuedTokens,
  type Session,
  writeSession,
} from '@/src/sync/sessionStorage';
import { ACCOUNT_KEY, eraseAccountData } from '@/src/sync/storageKeys';

import { findAccountSync, getAccountSync, setAccountSync } from './activeAccount';
import { useRecordsStore } from './records';
import { IDLE_SYNC_STATUS, useSyncStatus } from './syncStatus';

export interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn' | 'storageError';
  userId: string | null;
  email: string | null;
  /** The server ended the last session with a 401. */
  isExpired: boolean;
}

export type SessionServices = StorageServices & { apiUrl: string; network: NetworkMonitor };

const NO_ACCOUNT = { userId: null, email: null, isExpired: false };

export const useSession = create<SessionState>(() => ({ ...NO_ACCOUNT, status: 'loading' }));

const runExclusive = createProcessLock();
let services: SessionServices;
let unsubscribeFunctions: (() => void)[] = [];

/** Session changes come from the user, the server and other tabs; they run one at a time. */
function changeSession(task: () => Promise<void>): Promise<void> {
  return runExclusive('session', () => wrapStorageErrors(task));
}

async function openAccount(session: Session): Promise<AccountSync> {
  const accountSync = new AccountSync({
    apiUrl: services.apiUrl,
    storage: services.keyValueStorage,
    session,
    onSnapshot: (snapshot) => useRecordsStore.setState(snapshot, true),
    onStatus: (status) => useSyncStatus.setState(status),
  });
  setAccountSync(accountSync);
  await accountSync.open();
  return accountSync;
}

function showAccount(accountSync: AccountSync): void {
  const { userId, email } = accountSync.session;
  useSession.setState({ status: 'signedIn', userId, email, isExpired: false });
  accountSync.setIsOnline(useSyncStatus.getState().isOnline);
}

async function closeAccount(state: Partial<SessionState>): Promise<void> {
  const closing = findAccountSync()?.close();
  useSession.setState({ ...NO_ACCOUNT, ...state });
  setAccountSync(null);
  useRecordsStore.setState(EMPTY_SNAPSHOT, true);
  useSyncStatus.setState(IDLE_SYNC_STATUS);
  await closing;
}

/** Shows the session that is in storage: at launch, and after another tab has changed it. */
async function loadStoredSession(): Promise<void> {
  try {
    const session = await readSession(services);
    if (session && session.token === findAccountSync()?.session.token) return;
    const { isExpired } = useSession.getState();
    await closeAccount(session ? { status: 'loading' } : { status: 'signedOut', isExpired });
    if (session) showAccount(await openAccount(session));
  } catch {
    await closeAccount({ status: 'storageError' });
  }
}

/** Keeps the records: after a server restore, this device may hold their only copy. */
function expireSession(): void {
  const rejectedAccountSync = findAccountSync();
  changeSession(async () => {
    if (findAccountSync() !== rejectedAccountSync) return;
    await closeAccount({ status: 'signedOut', isExpired: true });
    await removeSession(services);
  }).catch(() => {
    // A token that stays in storage is rejected again at the next launch.
  });
}

function revokeTokensInBackground(): void {
  if (!useSyncStatus.getState().isOnline) return;
  revokeQueuedTokens(services.tokenStorage).catch(() => {
    // The tokens stay queued for the next connection or launch.
  });
}

function handleConnectivity(isOnline: boolean): void {
  const hasChanged = isOnline !== useSyncStatus.getState().isOnline;
  useSyncStatus.setState({ isOnline });
  onlineManager.setOnline(isOnline);
  if (hasChanged) findAccountSync()?.setIsOnline(isOnline);
  revokeTokensInBackground();
}

function handleAppState(appState: string): void {
  focusManager.setFocused(appState === 'active');
  if (appState !== 'active') return;
  findAccountSync()?.setIsOnline(useSyncStatus.getState().isOnline);
  // iOS can launch the app before the first unlock, when the keychain and files are unreadable.
  if (useSession.getState().status === 'storageError') void changeSession(loadStoredSession);
}

/** Opens the stored session and starts syncing. Call it at launch, and to retry a storage error. */
export function startSession(sessionServices: SessionServices): Promise<void> {
  return changeSession(async () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    await closeAccount({ status: 'loading' });
    services = sessionServices;
    configureApiClient({
      apiUrl: services.apiUrl,
      getToken: () => findAccountSync()?.session.token ?? null,
      onUnauthorized: expireSession,
    });
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      services.network.subscribe(handleConnectivity),
      services.keyValueStorage.subscribe((keys) => {
        if (keys.includes(ACCOUNT_KEY)) void changeSession(loadStoredSession);
      }),
    ];
    await loadStoredSession();
  });
}

/** Resolves with the profile in the records store. Rejects with the API error or `StorageError`. */
export async function signIn(email: string, code: string): Promise<void> {
  const { data } = await api.verifySignInCode({ body: { email, code } });
  const session = { token: data.token, userId: data.userId, email: data.email };

  await changeSession(async () => {
    await closeAccount({ status: 'signedOut' });
    try {
      const accountSync = await openAccount(session);
      const { replica } = accountSync;
      // A profile that this device already holds is reconciled by the first pull.
      const profile = replica.snapshot.profile ? null : data.profile;
      await replica.updateConfirmed({
        records: profile ? [{ kind: 'profile', record: profile }] : [],
        checkpoint: { entitlement: data.entitlement, isPartial: data.profile !== null },
      });
      await writeSession(services, session);
      showAccount(accountSync);
    } catch (error) {
      await closeAccount({ status: 'signedOut' });
      throw error;
    }
  });
}

async function leaveAccount({ isOutboxKept }: { isOutboxKept: boolean }): Promise<void> {
  const { session, replica } = getAccountSync();
  const storage = services.keyValueStorage;
  await removeSession(services);
  await closeAccount({ status: 'signedOut' });
  // The lock waits for a sync cycle in another tab, which the removed session has stopped.
  await storage.runExclusive(replica.keys.accountPrefix, () =>
    eraseAccountData(storage, session.userId, { isOutboxKept }),
  );
}

/** Works offline. Erases the device's copy; unsent records stay for the account's next sign-in. */
export async function signOut(): Promise<void> {
  await changeSession(async () => {
    const accountSync = findAccountSync();
    if (!accountSync) return;
    await queueTokenRevocation(services.tokenStorage, accountSync.session.token);
    await leaveAccount({ isOutboxKept: true });
  });
  revokeTokensInBackground();
}

/** Needs the server. Rejects with the API error and changes nothing when the request fails. */
export function deleteAccount(): Promise<void> {
  // Inside the lock, a 401 that the deletion causes for a running sync cannot get in between.
  return runExclusive('session', async () => {
    await api.deleteAccount();
    await wrapStorageErrors(() => leaveAccount({ isOutboxKept: false }));
  });
}
