import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/Button';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { showToast } from '@/src/components/overlays/Toast';
import { getEntryWallClock } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import { StockShortageNotice } from '@/src/features/purchases/StockShortageNotice';
import { deleteRecord, useRecord } from '@/src/stores/records';

import { PlotHarvestNotice } from '../checks/HarvestNotices';
import { EntryContent } from '../EntryContent';
import { MarkDoneButton } from '../MarkDoneButton';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { EntryActions } from './EntryActions';

export function EntryDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedEntry = useRecord('entries', id);
  // An entry deleted here stays on screen while the screen closes.
  const [closingEntry, setClosingEntry] = useState<Entry>();
  const entry = storedEntry ?? closingEntry;
  if (!entry) return <MissingEntryScreen />;

  async function deleteEntry(): Promise<void> {
    setClosingEntry(entry);
    await deleteRecord('entries', id);
    showToast(t('entries.detail.deleted'));
    goBack();
  }

  const isPlanned = entry.status === 'planned';
  const editAction = {
    icon: Pencil,
    label: t('common.actions.edit'),
    onPress: () => router.navigate({ pathname: '/entries/[id]/edit', params: { id } }),
  };

  return (
    <Screen
      actions={isPlanned && <IconButton {...editAction} />}
      footer={
        isPlanned ? <MarkDoneButton entry={entry} variant="primary" /> : <Button {...editAction} />
      }
    >
      <EntryContent entry={entry} isCurrent>
        {isPlanned && entry.treatment && <StockShortageNotice entry={entry} />}
        {entry.harvest && entry.status !== 'cancelled' && (
          <PlotHarvestNotice plotId={entry.plotIds[0]} {...getEntryWallClock(entry)} />
        )}
      </EntryContent>
      <EntryActions entry={entry} onDelete={deleteEntry} />
    </Screen>
  );
}
