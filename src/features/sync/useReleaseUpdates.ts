/** Phones get new releases from the app stores. */
export function useReleaseUpdates(_pathname: string): void {}
