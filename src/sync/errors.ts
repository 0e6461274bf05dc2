/** A new entry was rejected because the account has used its free entries. */
export class TrialLimitError extends Error {
  override name = 'TrialLimitError';
}

/** Device storage failed. `cause` holds the platform's error. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export async function wrapStorageErrors<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof TrialLimitError || cause instanceof StorageError) throw cause;
    throw new StorageError('Device storage operation failed', { cause });
  }
}
