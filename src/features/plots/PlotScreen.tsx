import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/Button';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { EMPTY_FILTER } from '@/src/domain/filters';
import type { Plot } from '@/src/domain/records';
import { EntryTypeSheet } from '@/src/features/entries/EntryTypeSheet';
import { EntryHistory } from '@/src/features/journal/EntryHistory';
import { useFilteredEntries } from '@/src/features/journal/useFilteredEntries';
import { useRecord } from '@/src/stores/records';

import { DeletePlotDialog } from './DeletePlotDialog';
import { deletePlot, saveArchivedPlot } from './plotActions';
import { PlotSummary } from './PlotSummary';
import { RestorePlotButton } from './RestorePlotButton';

export function PlotScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps the page on screen during the back transition that follows a deletion.
  const [deletedPlot, setDeletedPlot] = useState<Plot>();
  const plot = useRecord('plots', id) ?? deletedPlot;
  const entries = useFilteredEntries({ ...EMPTY_FILTER, plotIds: [id] });
  const [overlay, setOverlay] = useState<'archive' | 'delete' | 'entryType' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  if (!plot) return <MissingRecordScreen />;

  const handleDelete = async (target?: Plot): Promise<void> => {
    setDeletedPlot(plot);
    await deletePlot(plot, target);
    goBack();
  };

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('common.actions.edit')}
        onPress={() => router.push({ pathname: '/plots/[id]/edit', params: { id } })}
      />
      {!plot.archived && (
        <IconButton
          icon={Archive}
          label={t('plots.archive.action')}
          onPress={() => setOverlay('archive')}
        />
      )}
      <IconButton
        icon={Trash}
        label={t('common.actions.delete')}
        onPress={() => setOverlay('delete')}
      />
    </>
  );
  const footer = plot.archived ? (
    <RestorePlotButton plot={plot} variant="primary" />
  ) : (
    <Button icon={Plus} label={t('journal.addEntry')} onPress={() => setOverlay('entryType')} />
  );

  return (
    <Screen actions={actions} footer={footer} isScrollable={false}>
      <EntryHistory
        summary={<PlotSummary plot={plot} />}
        title={t('plots.page.history')}
        entries={entries}
        emptyMessage={t('plots.page.noHistory')}
      />
      <EntryTypeSheet isOpen={overlay === 'entryType'} plotId={id} onClose={closeOverlay} />
      <ConfirmDialog
        isOpen={overlay === 'archive'}
        isDestructive={false}
        title={t('plots.archive.confirmTitle', { name: plot.name })}
        message={t('plots.archive.confirmMessage')}
        confirmLabel={t('plots.archive.action')}
        onConfirm={() => saveArchivedPlot(plot)}
        onClose={closeOverlay}
      />
      {overlay === 'delete' && (
        <DeletePlotDialog plot={plot} onDelete={handleDelete} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
