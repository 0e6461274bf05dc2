/** Browsers only: a phone app has no page to close or reload. */
export function useUnloadWarning(_isEnabled: boolean): void {}
