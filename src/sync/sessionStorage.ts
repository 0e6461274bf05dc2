import { buildAuthorizationHeaders } from '@/src/api/configureApiClient';
import { getApiErrorStatus } from '@/src/api/errors';
import { signOut } from '@/src/api/generated/sdk.gen';
import type { StorageServices, TokenStorage } from '@/src/services/storage/types';

import { ACCOUNT_KEY, type Account } from './storageKeys';

export interface Session extends Account {
  token: string;
}

/**
 * A session needs both its account key and its token: the iOS keychain outlives a reinstall, and
 * key-value storage is copied to a new phone without the keychain.
 */
export async function readSession(services: StorageServices): Promise<Session | null> {
  const [[account], token] = await Promise.all([
    services.keyValueStorage.read([ACCOUNT_KEY]),
    services.tokenStorage.read('sessionToken'),
  ]);
  return account && token ? { ...(JSON.parse(account) as Account), token } : null;
}

export async function writeSession(
  services: StorageServices,
  { token, ...account }: Session,
): Promise<void> {
  // No intermediate state may pair one account's records with another account's token.
  await services.keyValueStorage.write([[ACCOUNT_KEY, null]]);
  await services.tokenStorage.write('sessionToken', token);
  await services.keyValueStorage.write([[ACCOUNT_KEY, JSON.stringify(account)]]);
}

export async function removeSession(services: StorageServices): Promise<void> {
  await services.keyValueStorage.write([[ACCOUNT_KEY, null]]);
  await services.tokenStorage.remove('sessionToken');
}

async function readTokensToRevoke(tokenStorage: TokenStorage): Promise<string[]> {
  return JSON.parse((await tokenStorage.read('tokensToRevoke')) ?? '[]') as string[];
}

/** Keeps `token` until the server has revoked it, so that signing out works offline. */
export async function queueTokenRevocation(
  tokenStorage: TokenStorage,
  token: string,
): Promise<void> {
  const tokens = await readTokensToRevoke(tokenStorage);
  await tokenStorage.write('tokensToRevoke', JSON.stringify([...tokens, token]));
}

/** Rejects at the first token that the server could not be asked to revoke; it stays queued. */
export async function revokeQueuedTokens(tokenStorage: TokenStorage): Promise<void> {
  for (const token of await readTokensToRevoke(tokenStorage)) {
    try {
      await signOut({ headers: buildAuthorizationHeaders(token) });
    } catch (error) {
      if (getApiErrorStatus(error) !== 401) throw error;
    }
    const remainingTokens = (await readTokensToRevoke(tokenStorage)).filter(
      (queued) => queued !== token,
    );
    await tokenStorage.write('tokensToRevoke', JSON.stringify(remainingTokens));
  }
}
