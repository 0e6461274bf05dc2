import { useEffect, useRef } from 'react';

const TAB_PATHNAMES = ['/', '/calendar', '/fields', '/products', '/more'];

let registration: ServiceWorkerRegistration | undefined;
/** A newer release's worker has taken over, at this tab's request or another's. */
let isPageOutdated = false;
let inputEventCount = 0;

function activateWaitingRelease(): void {
  if (isPageOutdated) return location.reload();
  if (!registration?.waiting) return;
  // The browser may delay the activation. By then a form may be open, so the reload is left to the
  // next tab switch.
  const requestInputEventCount = inputEventCount;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (inputEventCount === requestInputEventCount) location.reload();
  });
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

async function registerServiceWorker(scriptUrl: string, signal: AbortSignal): Promise<void> {
  const { serviceWorker } = navigator;
  for (const eventName of ['pointerdown', 'keydown']) {
    addEventListener(eventName, () => (inputEventCount += 1), { capture: true, signal });
  }
  registration = await serviceWorker.register(scriptUrl);
  if (inputEventCount === 0) activateWaitingRelease();

  let isControlled = serviceWorker.controller !== null;
  serviceWorker.addEventListener(
    'controllerchange',
    () => {
      isPageOutdated = isControlled;
      isControlled = true;
    },
    { signal },
  );
  document.addEventListener(
    'visibilitychange',
    // The check fails offline, and runs again at the next change.
    () => void registration?.update().catch(() => undefined),
    { signal },
  );
}

/**
 * Registers the service worker that scripts/buildServiceWorker.ts names in the page. A new release
 * is applied at launch or on a switch between two tabs of the app, where no form is open.
 */
export function useReleaseUpdates(pathname: string): void {
  const previousPathnameRef = useRef(pathname);

  useEffect(() => {
    const meta = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]');
    if (!meta || !('serviceWorker' in navigator)) return;
    const controller = new AbortController();
    // A browser that refuses the worker, such as one in private mode, still runs the app online.
    registerServiceWorker(meta.content, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, []);

  useEffect(() => {
    const previousPathname = previousPathnameRef.current;
    previousPathnameRef.current = pathname;
    const isTabSwitch =
      pathname !== previousPathname &&
      [previousPathname, pathname].every((candidate) => TAB_PATHNAMES.includes(candidate));
    if (isTabSwitch) activateWaitingRelease();
  }, [pathname]);
}
