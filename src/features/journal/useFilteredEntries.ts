import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import { ENTRY_TYPES, filterEntries, type EntryFilter } from '@/src/domain/filters';
import type { Contractor, Entry, Plot } from '@/src/domain/records';
import { getThreatName, THREATS } from '@/src/domain/threats';
import { useContractors, useEntries, useMyProducts, usePlots } from '@/src/stores/records';

const NAMED_WORK_TYPES = ['pruning', 'mowing'] as const;

function buildSearchLabels(
  plots: readonly Plot[],
  contractors: readonly Contractor[],
  language: Language,
): Map<string, string> {
  const t = i18n.getFixedT(language);
  const labels = new Map<string, string>();
  for (const { id, name, crop, variety } of plots)
    labels.set(id, joinDetails([name, formatCropName(crop, language), variety]));
  for (const { id, name } of contractors) labels.set(id, name);
  for (const threat of THREATS) labels.set(threat.id, getThreatName(threat, language));
  for (const type of ENTRY_TYPES) labels.set(type, t(`entries.types.${type}`));
  for (const workType of NAMED_WORK_TYPES) labels.set(workType, t(`entries.workTypes.${workType}`));
  return labels;
}

export function useFilteredEntries(filter: EntryFilter): readonly Entry[] {
  const { language } = useFormatter();
  const today = useToday();
  const entries = useEntries();
  const plots = usePlots();
  const products = useMyProducts();
  const contractors = useContractors();
  const labelsByReference = buildSearchLabels(plots, contractors, language);
  return filterEntries(entries, filter, { plots, products, labelsByReference, today });
}
