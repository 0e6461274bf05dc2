import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getApiErrorStatus } from '@/src/api/errors';
import { listEntryVersions } from '@/src/api/generated/sdk.gen';
import type { EntryVersion } from '@/src/api/generated/types.gen';
import type { Entry } from '@/src/domain/records';
import { useLocalEntryVersions } from '@/src/stores/entryVersions';
import { useIsUnsent } from '@/src/stores/syncStatus';

export interface HistoryVersion {
  key: string;
  entry: Entry;
  isConflict: boolean;
}

export interface EntryHistory {
  /** Also defined for a deleted entry. */
  current: Entry | undefined;
  /** The server's archived versions and this device's unsent ones, newest first. */
  versions: HistoryVersion[];
  isLoading: boolean;
  error: unknown;
  refetch: () => unknown;
}

async function fetchArchivedVersions(id: string, signal: AbortSignal): Promise<EntryVersion[]> {
  try {
    return (await listEntryVersions({ path: { id }, signal })).data.items;
  } catch (error) {
    // An entry that has not been sent yet is unknown to the server.
    if (getApiErrorStatus(error) === 404) return [];
    throw error;
  }
}

export function useEntryHistory(entryId: string): EntryHistory {
  const [current, ...localVersions] = useLocalEntryVersions(entryId);
  const isUnsent = useIsUnsent(entryId);
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['entryVersions', entryId, current?.updatedAt, isUnsent],
    queryFn: ({ signal }) => fetchArchivedVersions(entryId, signal),
    enabled: current !== undefined,
    placeholderData: keepPreviousData,
    // A losing version from another device adds to the history without changing the entry.
    staleTime: 0,
  });

  const archivedVersions = data ?? [];
  const versions = [
    ...localVersions
      .filter(
        ({ updatedAt }) => !archivedVersions.some(({ entry }) => entry.updatedAt === updatedAt),
      )
      .map((entry, index) => ({ key: `${entry.updatedAt}/${index}`, entry, isConflict: false })),
    ...archivedVersions.map(({ id, entry, reason }) => ({
      key: id,
      entry,
      isConflict: reason === 'conflict',
    })),
  ].sort((left, right) => Date.parse(right.entry.updatedAt) - Date.parse(left.entry.updatedAt));
  return { current, versions, isLoading, error, refetch };
}
