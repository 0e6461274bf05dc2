import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { showErrorToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { useColors } from '@/src/core/theme/theme';
import { syncNow } from '@/src/stores/records';
import { useSyncStatus } from '@/src/stores/syncStatus';

/** Syncs at the user's request. Shows the cause and returns false when the cycle fails. */
export async function syncAndReportError(): Promise<boolean> {
  await syncNow();
  const { lastError } = useSyncStatus.getState();
  if (lastError !== null) showErrorToast(lastError);
  return lastError === null;
}

/** Returns the pull-to-refresh element for a list's `refreshControl`. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { run, isPending } = useAsyncAction(syncAndReportError);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => void run()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
