import type { Entry } from '@/src/domain/records';

/**
 * Returns the changed entries that keep the name of a contractor who is being deleted: a treatment
 * in its snapshot, and any other entry, which has no such field, as `note` at the end of its notes.
 */
export function copyContractorName(entries: readonly Entry[], name: string, note: string): Entry[] {
  return entries.flatMap((entry) => {
    const { treatment, notes } = entry;
    if (!treatment) {
      return { ...entry, contractorId: null, notes: notes ? `${notes}\n${note}` : note };
    }
    return treatment.contractorName
      ? []
      : { ...entry, treatment: { ...treatment, contractorName: name } };
  });
}
