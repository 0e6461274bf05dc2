import { useRef, useState } from 'react';

import { describeError } from './describeError';

interface AsyncAction<Arguments extends unknown[]> {
  /** Never rejects, and does nothing while an earlier call is pending. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Runs a button's action once per double tap, and turns its failure into a message for the user. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  getErrorMessage: (error: unknown) => string = describeError,
): AsyncAction<Arguments> {
  // State updates are deferred, so only a ref stops a second tap in the same frame.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    await action(...actionArguments).catch((error) => setErrorMessage(getErrorMessage(error)));
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { run, isPending, errorMessage };
}
