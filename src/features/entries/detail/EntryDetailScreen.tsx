import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/Button';
import { Screen } from '@/src/components/layout/Screen';
import { getEntryDay } from '@/src/domain/entries';
import { StockShortageNotice } from '@/src/features/purchases/StockShortageNotice';
import { useRecord } from '@/src/stores/records';

import { PlotHarvestNotice } from '../checks/HarvestNotices';
import { EntryContent } from '../EntryContent';
import { MarkDoneButton } from '../MarkDoneButton';
import { MissingEntryScreen } from '../MissingEntryScreen';
import { EntryActions } from './EntryActions';

export function EntryDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useRecord('entries', id);
  if (!entry) return <MissingEntryScreen />;

  const isPlanned = entry.status === 'planned';
  const editAction = {
    icon: Pencil,
    label: t('common.actions.edit'),
    onPress: () => router.push({ pathname: '/entries/[id]/edit', params: { id } }),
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
          <PlotHarvestNotice plotId={entry.plotIds[0]} day={getEntryDay(entry)} />
        )}
      </EntryContent>
      <EntryActions entry={entry} />
    </Screen>
  );
}
