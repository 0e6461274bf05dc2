import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { createFakeStorageServices } from '@/dev/createFakeStorageServices';
import { buildEntry, buildProfile } from '@/test/factories';
import { startStubApi } from '@/test/sync/startStubApi';

import { getAccountCache, getRecords, saveRecord, syncNow } from './records';
import { deleteAccount, signIn, signOut, startSession, useSession } from './session';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
}));

const entitlement = { status: 'trial', expiresAt: null, entriesUsed: 1 };
let api;
let services;
let routes;

beforeEach(async () => {
  routes = {
    '/auth/verify': ({ body: { email } }) => [
      200,
      {
        token: `token-${email}`,
        userId: email,
        email,
        profile: email === 'new' ? null : buildProfile({ farmName: 'Sady Nowak' }),
        entitlement,
      },
    ],
    '/auth/sign-out': () => [204],
    '/account': () => [204],
    '/sync': () => [401, { code: 'unauthorized' }],
  };
  api = await startStubApi((request) => routes[request.path](request));
  services = {
    apiUrl: api.apiUrl,
    network: createFakeNetworkMonitor({ isOnline: false }),
    ...createFakeStorageServices(),
  };
  await startSession(services);
  await signIn('anna', '123456');
});
afterEach(() => api.close());

function listStoredKeys() {
  return [...services.keyValueStorage.values.keys()];
}

async function waitUntil(isSatisfied) {
  while (!(await isSatisfied())) await new Promise((resolve) => setTimeout(resolve, 5));
}

test('signIn resolves with the profile and the entitlement in the records store', () => {
  expect(getRecords()).toMatchObject({
    profile: { farmName: 'Sady Nowak' },
    entitlement: { entriesUsed: 1 },
  });
});

test('a first sign-in has no profile', async () => {
  await signOut();

  await signIn('new', '123456');

  expect(getRecords().profile).toBeNull();
});

test('a restart without a connection opens the session and its records', async () => {
  await saveRecord('entries', buildEntry({ notes: 'offline' }));

  await startSession(services);

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', email: 'anna' });
  expect(getRecords().entries).toMatchObject([{ notes: 'offline' }]);
});

test('unreadable storage gives the status storageError', async () => {
  jest.spyOn(services.keyValueStorage, 'read').mockRejectedValue(new Error('disk I/O error'));

  await startSession(services);

  expect(useSession.getState().status).toBe('storageError');
});

test('a session that was unreadable at launch opens on a return to the foreground', async () => {
  jest.spyOn(services.tokenStorage, 'read').mockRejectedValueOnce(new Error('keychain is locked'));
  await startSession(services);

  AppState.addEventListener.mock.lastCall[1]('active');
  await waitUntil(() => !['storageError', 'loading'].includes(useSession.getState().status));

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', email: 'anna' });
});

test('queries follow the network monitor', () => {
  expect(onlineManager.isOnline()).toBe(false);
});

describe('a 401', () => {
  beforeEach(async () => {
    await saveRecord('entries', buildEntry({ notes: 'queued' }));
    await syncNow();
    await waitUntil(() => useSession.getState().status === 'signedOut');
  });

  test('signs out and clears the records store', () => {
    expect(useSession.getState().isExpired).toBe(true);
    expect(getRecords().entries).toEqual([]);
  });

  test('keeps the outbox for the same account', async () => {
    await signIn('anna', '123456');

    expect(getRecords().entries).toMatchObject([{ notes: 'queued' }]);
  });

  test('does not give the outbox to another account', async () => {
    await signIn('piotr', '123456');

    expect(getRecords().unsentByKey.size).toBe(0);
  });
});

describe('an offline sign-out', () => {
  test('erases everything except the outbox', async () => {
    await getAccountCache().write('draft', { notes: 'typed' });
    await saveRecord('entries', buildEntry({ id: 'unsent' }));

    await signOut();

    expect(listStoredKeys()).toEqual(['v1/anna/outbox/entries/unsent']);
  });

  test('revokes the token when the connection returns', async () => {
    await signOut();

    services.network.setIsOnline(true);
    await waitUntil(async () => (await services.tokenStorage.read('tokensToRevoke')) === '[]');

    expect(api.requests.at(-1)).toMatchObject({ path: '/auth/sign-out', token: 'token-anna' });
  });
});

describe('deleteAccount', () => {
  test('erases the outbox too', async () => {
    await saveRecord('entries', buildEntry());

    await deleteAccount();

    expect(listStoredKeys()).toEqual([]);
  });

  test('keeps the session when the request fails', async () => {
    routes['/account'] = () => [503, { code: 'service_unavailable' }];

    await expect(deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(useSession.getState().status).toBe('signedIn');
  });
});
