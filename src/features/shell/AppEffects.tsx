import type { ReactNode } from 'react';

/** Background work that follows the session and the records on every screen. */
export function AppEffects(): ReactNode {
  return null;
}
