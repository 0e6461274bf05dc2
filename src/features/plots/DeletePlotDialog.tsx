import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Dialog } from '@/src/components/overlays/Dialog';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { getQuarters } from '@/src/domain/ground';
import { findBlockingEntries, getPlotWithQuarters } from '@/src/domain/plots';
import type { Plot } from '@/src/domain/records';
import { useEntries, usePlots, useRecord } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { saveArchivedPlot } from './plotActions';
import { PlotPickerSheet } from './PlotPickerSheet';

interface DeletePlotDialogProps {
  plot: Plot;
  /** Receives the plot that takes over the entries, if there are any. */
  onDelete: (target?: Plot) => Promise<void>;
  onClose: () => void;
}

/** Confirms the deletion of a plot with no entries; otherwise offers to archive or to reassign. */
export function DeletePlotDialog({ plot, onDelete, onClose }: DeletePlotDialogProps): ReactNode {
  const { t } = useTranslation();
  const plots = usePlots();
  const areRecordsComplete = useAreRecordsComplete();
  const entryCount = findBlockingEntries(plot, plots, useEntries()).length;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [targetId, setTargetId] = useState<string>();
  const target = useRecord('plots', targetId);
  const { run, isPending, errorMessage } = useAsyncAction(async (action: () => Promise<void>) => {
    await action();
    onClose();
  });

  const { name } = plot;
  const entries = t('journal.entryCount', { count: entryCount });
  const quarterNames = getQuarters(plot.id, plots)
    .map((quarter) => quarter.name)
    .join(', ');
  const quartersText = quarterNames && ` ${t('plots.deletion.quarters', { names: quarterNames })}`;
  const errorNotice = errorMessage && <Notice tone="danger" message={errorMessage} />;

  // Every step renders the same Dialog element: iOS drops a modal that opens while another closes.
  if (entryCount === 0 || target) {
    return (
      <Dialog
        isOpen
        title={
          target
            ? t('plots.deletion.reassignTitle', { entries, target: target.name })
            : t('plots.deletion.title', { name })
        }
        message={
          areRecordsComplete
            ? (target
                ? t('plots.deletion.reassignMessage', { name })
                : t('plots.deletion.message')) + quartersText
            : t('common.loading')
        }
        onClose={onClose}
      >
        {errorNotice}
        <Button
          variant="danger"
          label={t(target ? 'plots.deletion.reassignConfirm' : 'common.actions.delete')}
          isLoading={isPending || !areRecordsComplete}
          onPress={() => run(() => onDelete(target))}
        />
      </Dialog>
    );
  }

  return (
    <Dialog
      isOpen
      title={t('plots.deletion.blockedTitle', { name })}
      message={t(
        plot.archived ? 'plots.deletion.blockedArchivedMessage' : 'plots.deletion.blockedMessage',
        { entries },
      )}
      onClose={onClose}
    >
      {errorNotice}
      {!plot.archived && (
        <Button
          icon={Archive}
          label={t('plots.archive.action')}
          isLoading={isPending}
          onPress={() => run(() => saveArchivedPlot(plot))}
        />
      )}
      <Button
        variant="soft"
        label={t('plots.deletion.reassign')}
        onPress={() => setIsPickerOpen(true)}
      />
      <PlotPickerSheet
        isOpen={isPickerOpen}
        title={t('plots.deletion.targetTitle')}
        isMultiple={false}
        selectedIds={[]}
        excludedIds={getPlotWithQuarters(plot, plots).map(({ id }) => id)}
        onChange={([plotId]) => setTargetId(plotId)}
        onClose={() => setIsPickerOpen(false)}
      />
    </Dialog>
  );
}
