import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useProfile } from '@/src/stores/records';
import { useSession } from '@/src/stores/session';

import { AppEffects } from './AppEffects';
import { useDeferredLink } from './useDeferredLink';

export function RootNavigator(): ReactNode {
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const hasProfile = useProfile() !== null;
  const isAppOpen = isSignedIn && hasProfile;
  useDeferredLink(isAppOpen);

  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isAppOpen}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <AppEffects isAppOpen={isAppOpen} />
    </>
  );
}
