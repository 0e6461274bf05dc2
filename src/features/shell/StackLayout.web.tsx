import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

function Scene({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}

/**
 * By default a covered screen gets `display: none`. FlashList then measures every row as 0 high
 * and mounts them all. A transparent presentation keeps the layout, and `Scene` hides the screen.
 */
export function StackLayout(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false, presentation: 'transparentModal' }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
    />
  );
}
