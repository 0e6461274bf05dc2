import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Every screen draws its own header. */
export function StackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
