import { addEventListener, getLinkingURL } from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { getLinkPath } from './getLinkPath';

// Read at launch, because the redirect to sign-in replaces the browser's address.
const launchPath = getLinkPath(getLinkingURL());

/** Opens a link that arrived while signed out, once the user has signed in. */
export function useDeferredLink(isAppOpen: boolean): void {
  const pathRef = useRef(isAppOpen ? null : launchPath);

  useEffect(() => {
    if (!isAppOpen) {
      const subscription = addEventListener('url', ({ url }) => {
        pathRef.current = getLinkPath(url) ?? pathRef.current;
      });
      return () => subscription.remove();
    }
    if (pathRef.current) router.navigate(pathRef.current as Href);
    pathRef.current = null;
  }, [isAppOpen]);
}
