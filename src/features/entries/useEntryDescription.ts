import { useFormatter } from '@/src/core/formatter';
import type { Entry } from '@/src/domain/records';
import { usePlots } from '@/src/stores/records';

import { describeEntry, type EntryDescription } from './describeEntry';
import { useEntrySettings } from './useEntrySettings';

export function useEntryDescription(entry: Entry): EntryDescription {
  const plots = usePlots();
  const { areaUnit } = useEntrySettings();
  const { language } = useFormatter();
  return describeEntry(entry, { plots, areaUnit, language });
}
