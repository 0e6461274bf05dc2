import type { KeyValueStorage } from './types';

/** Creates named first-in, first-out locks for the tasks of one JavaScript process. */
export function createProcessLock(): KeyValueStorage['runExclusive'] {
  const lastTaskByLockName = new Map<string, Promise<unknown>>();

  return (lockName, task) => {
    const result = (lastTaskByLockName.get(lockName) ?? Promise.resolve()).then(task);
    lastTaskByLockName.set(
      lockName,
      result.catch(() => undefined),
    );
    return result;
  };
}
