import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Calculator from 'lucide-react-native/icons/calculator';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import { useFormatter } from '@/src/core/formatter';
import { getEntryDay } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import {
  canChangeStatus,
  cancelEntry,
  returnEntryToPlanned,
} from '@/src/domain/treatments/transitions';
import { saveRecord } from '@/src/stores/records';

import { useEntryDescription } from '../useEntryDescription';
import { useEntrySettings } from '../useEntrySettings';

interface EntryActionsProps {
  entry: Entry;
  onDelete: () => Promise<void>;
}

export function EntryActions({ entry, onDelete }: EntryActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { reminderLeadMin } = useEntrySettings();
  const { title } = useEntryDescription(entry);
  const [openDialog, setOpenDialog] = useState<'cancel' | 'delete' | null>(null);
  const { id, type, status } = entry;

  const { run: returnToPlanned } = useAsyncAction(() =>
    saveRecord('entries', returnEntryToPlanned(entry, reminderLeadMin, new Date())).then(
      () => showToast(t('entries.detail.returnedToPlanned')),
      showErrorToast,
    ),
  );

  async function cancelPlan(): Promise<void> {
    await saveRecord('entries', cancelEntry(entry));
    showToast(t('entries.detail.cancelled'));
  }

  return (
    <Section title={t('entries.detail.actions')}>
      <RowCard>
        <ListRow
          icon={Copy}
          title={t('entries.detail.duplicate')}
          onPress={() => router.navigate({ pathname: '/entries/new', params: { duplicateId: id } })}
        />
        {type === 'treatment' && (
          <ListRow
            icon={Calculator}
            title={t('entries.detail.openCalculator')}
            onPress={() => router.push({ pathname: '/calculator', params: { entryId: id } })}
          />
        )}
        <ListRow
          icon={History}
          title={t('entries.detail.openHistory')}
          onPress={() => router.push({ pathname: '/entries/[id]/history', params: { id } })}
        />
        {type !== 'note' && canChangeStatus(status, 'planned') && (
          <ListRow
            icon={Undo}
            tone="planned"
            title={t('entries.detail.returnToPlanned')}
            trailing={null}
            onPress={returnToPlanned}
          />
        )}
        {canChangeStatus(status, 'cancelled') && (
          <ListRow
            icon={Ban}
            tone="neutral"
            title={t('entries.detail.cancel')}
            trailing={null}
            onPress={() => setOpenDialog('cancel')}
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('entries.detail.delete')}
          trailing={null}
          onPress={() => setOpenDialog('delete')}
        />
      </RowCard>
      <ConfirmDialog
        isOpen={openDialog === 'cancel'}
        title={t('entries.detail.cancelTitle', { title })}
        message={t('entries.detail.cancelMessage')}
        confirmLabel={t('entries.detail.cancelConfirm')}
        cancelLabel={t('entries.detail.keepPlan')}
        onConfirm={cancelPlan}
        onClose={() => setOpenDialog(null)}
      />
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('entries.detail.deleteTitle', { title })}
        message={t('entries.detail.deleteMessage', { day: formatDay(getEntryDay(entry), 'full') })}
        confirmLabel={t('common.actions.delete')}
        onConfirm={onDelete}
        onClose={() => setOpenDialog(null)}
      />
    </Section>
  );
}
