import type { ReactNode } from 'react';

import { Screen } from '@/src/components/layout/Screen';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { useAreEntriesLoaded } from '@/src/stores/records';

/** An entry that is not in the store is missing only once the older entries have loaded. */
export function MissingEntryScreen(): ReactNode {
  if (useAreEntriesLoaded()) return <MissingRecordScreen />;
  return (
    <Screen>
      <SkeletonRows />
    </Screen>
  );
}
