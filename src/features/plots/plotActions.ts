import { showToast } from '@/src/components/overlays/Toast';
import { i18n } from '@/src/core/i18n/i18n';
import {
  archivePlot,
  findBlockingEntries,
  getPlotWithQuarters,
  reassignEntry,
  restorePlot,
} from '@/src/domain/plots';
import type { Plot } from '@/src/domain/records';
import { getRecords, saveRecords } from '@/src/stores/records';
import type { RecordChange } from '@/src/sync/syncedRecords';

function toPlotChanges(plots: readonly Plot[]): RecordChange[] {
  return plots.map((draft) => ({ kind: 'plots', draft }));
}

export async function saveArchivedPlot(plot: Plot): Promise<void> {
  await saveRecords(toPlotChanges(archivePlot(plot, getRecords().plots)));
  showToast(i18n.t('plots.archive.archived', { name: plot.name }));
}

export async function saveRestoredPlot(plot: Plot): Promise<void> {
  await saveRecords(toPlotChanges(restorePlot(plot, getRecords().plots)));
  showToast(i18n.t('plots.archive.restored', { name: plot.name }));
}

/** Deletes `plot` with its quarters, after moving their entries to `target`. */
export async function deletePlot(plot: Plot, target?: Plot): Promise<void> {
  const { entries, plots } = getRecords();
  const deletedPlots = getPlotWithQuarters(plot, plots);
  const deletedIds = new Set(deletedPlots.map(({ id }) => id));
  const entryChanges = findBlockingEntries(plot, plots, entries).map((entry): RecordChange => {
    if (!target) throw new Error(`Plot "${plot.id}" has entries, so target is required`);
    return { kind: 'entries', draft: reassignEntry(entry, deletedIds, target, plots) };
  });
  const deletedAt = new Date().toISOString();
  // Quarters go first, so that the server never holds a live quarter of a deleted plot.
  const plotChanges = toPlotChanges(
    deletedPlots.map((deletedPlot) => ({ ...deletedPlot, deletedAt })).reverse(),
  );
  await saveRecords([...entryChanges, ...plotChanges]);
  showToast(
    target
      ? i18n.t('plots.deletion.reassigned', { target: target.name })
      : i18n.t('plots.deletion.deleted', { name: plot.name }),
  );
}
