import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { createFakeDeviceServices } from '@/dev/createFakeDeviceServices';
import { createFakeDocumentServices } from '@/dev/createFakeDocumentServices';
import { createFakeNetworkMonitor } from '@/dev/createFakeNetworkMonitor';
import { createFakeStorageServices } from '@/dev/createFakeStorageServices';
import { ServicesContext } from '@/src/services/Services';
import { getAccountSync } from '@/src/stores/activeAccount';
import { startSession } from '@/src/stores/session';

import { buildProfile } from './factories';

const ACCOUNT = { userId: 'test-user', email: 'sad@example.com' };
const SUBSCRIBED = { status: 'active', expiresAt: '2099-01-01T00:00:00.000Z', entriesUsed: 0 };

/** Stores `records` as if the server had confirmed them. */
async function seedAccount(services, { records, profile, entitlement }) {
  await startSession(services);
  const confirmedRecords = Object.entries(records).flatMap(([kind, kindRecords]) =>
    kindRecords.map((record) => ({ kind, record })),
  );
  if (profile) confirmedRecords.push({ kind: 'profile', record: buildProfile(profile) });
  await getAccountSync().replica.updateConfirmed({
    records: confirmedRecords,
    checkpoint: { entitlement: { ...SUBSCRIBED, ...entitlement } },
  });
}

/**
 * Renders the real routes at `url` with fake services: offline, in Polish, and signed in to a
 * subscribed professional account. `profile: null` starts at Onboarding. Turns fake timers on.
 */
export async function renderApp({
  url = '/',
  records = {},
  profile = {},
  entitlement = {},
  isSignedIn = true,
  deviceState = {},
  services: serviceOverrides = {},
} = {}) {
  const services = {
    apiUrl: 'http://api.invalid',
    network: createFakeNetworkMonitor({ isOnline: false }),
    ...createFakeStorageServices(isSignedIn ? { account: ACCOUNT } : {}),
    ...createFakeDeviceServices(deviceState),
    ...createFakeDocumentServices(),
    ...serviceOverrides,
  };
  if (isSignedIn) await seedAccount(services, { records, profile, entitlement });

  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  // Older entries load shortly after the start.
  await act(() => jest.advanceTimersByTimeAsync(2000));
  return { services, deviceState };
}
