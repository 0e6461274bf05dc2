import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts whole seconds down to `deadlineMs` by the clock, so it stays right in the background. */
export function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return Math.max(Math.round((deadlineMs - nowMs) / SECOND_MS), 0);
}
