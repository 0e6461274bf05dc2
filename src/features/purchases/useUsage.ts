import { useEffect } from 'react';
import { create } from 'zustand';

import { EMPTY_USAGE, updateUsage, type Usage } from '@/src/domain/stock/usage';
import { getRecords, useEntries, usePlots } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

// Summing twenty seasons at once would block the UI, so each task adds at most this many entries.
const ENTRIES_PER_TASK = 500;

const useUsageStore = create<{ usage: Usage | null }>(() => ({ usage: null }));
let partialUsage = EMPTY_USAGE;
let isUpdateScheduled = false;

function advanceUsage(): void {
  isUpdateScheduled = false;
  const { entries, plots } = getRecords();
  const entryCount = partialUsage.entries.length + ENTRIES_PER_TASK;
  const isLastTask = entryCount >= entries.length;
  partialUsage = updateUsage(
    partialUsage,
    isLastTask ? entries : entries.slice(0, entryCount),
    plots,
  );
  useUsageStore.setState({ usage: isLastTask ? partialUsage : null });
  if (!isLastTask) scheduleUpdate();
}

function scheduleUpdate(): void {
  if (isUpdateScheduled) return;
  isUpdateScheduled = true;
  setTimeout(advanceUsage, 0);
}

/** The products used by all done treatments, shared by every caller. Null until it is summed. */
export function useUsage(): Usage | null {
  const entries = useEntries();
  const plots = usePlots();
  const areRecordsComplete = useAreRecordsComplete();
  const usage = useUsageStore((state) => state.usage);
  useEffect(() => {
    const summedUsage = useUsageStore.getState().usage;
    const isCurrent = summedUsage?.entries === entries && summedUsage.plots === plots;
    if (areRecordsComplete && !isCurrent) scheduleUpdate();
  }, [areRecordsComplete, entries, plots]);
  return areRecordsComplete ? usage : null;
}
