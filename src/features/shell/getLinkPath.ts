const ORIGIN_PATTERN = /^(?:https?:\/\/[^/]+\/|kroplik:\/\/\/?)/;
const ENTRY_PATH_PATTERN = /^(?:$|[?#/]|sign-in|onboarding|expo-development-client)/;

/** Returns the route that `url` opens, or null when it only starts the app. */
export function getLinkPath(url: string | null): string | null {
  if (!url || !ORIGIN_PATTERN.test(url)) return null;
  const path = url.replace(ORIGIN_PATTERN, '');
  return ENTRY_PATH_PATTERN.test(path) ? null : `/${path}`;
}
