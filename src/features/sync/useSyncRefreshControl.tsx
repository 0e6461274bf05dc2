import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from '@/src/components/useAsyncAction';
import { useColors } from '@/src/core/theme/theme';

import { syncAndReportError } from './syncAndReportError';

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
