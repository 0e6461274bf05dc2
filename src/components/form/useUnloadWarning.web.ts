import { useEffect } from 'react';

/** Makes the browser ask before it closes or reloads the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), {
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [isEnabled]);
}
