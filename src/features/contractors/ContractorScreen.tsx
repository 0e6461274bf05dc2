import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { goBack } from '@/src/components/layout/navigation';
import { Screen } from '@/src/components/layout/Screen';
import { Column } from '@/src/components/layout/Section';
import { ConfirmDialog } from '@/src/components/overlays/ConfirmDialog';
import { showToast } from '@/src/components/overlays/Toast';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import type { Contractor } from '@/src/domain/records';
import { EntryHistory } from '@/src/features/journal/EntryHistory';
import { deleteRecord, saveRecords, useEntries, useRecord } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { callPhoneNumber } from './callPhoneNumber';
import { copyContractorName } from './contractorDeletion';

export function ContractorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Keeps the page on screen during the back transition that follows a deletion.
  const [deletedContractor, setDeletedContractor] = useState<Contractor>();
  const contractor = useRecord('contractors', id) ?? deletedContractor;
  const entries = useEntries().filter(({ contractorId }) => contractorId === id);
  const areRecordsComplete = useAreRecordsComplete();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  if (!contractor) return <MissingRecordScreen />;
  const { name, phone, notes } = contractor;

  async function deleteContractor(): Promise<void> {
    setDeletedContractor(contractor);
    const changedEntries = copyContractorName(
      entries,
      name,
      t('contractors.deletion.note', { name }),
    );
    await saveRecords(changedEntries.map((draft) => ({ kind: 'entries', draft })));
    await deleteRecord('contractors', id);
    showToast(t('contractors.deletion.deleted'));
    goBack();
  }

  const actions = (
    <>
      <IconButton
        icon={Pencil}
        label={t('common.actions.edit')}
        onPress={() => router.push({ pathname: '/contractors/[id]/edit', params: { id } })}
      />
      {areRecordsComplete && (
        <IconButton
          icon={Trash}
          label={t('common.actions.delete')}
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
    </>
  );
  const summary = (
    <Column gap="lg">
      <Text variant="title" role="heading" aria-level={1}>
        {name}
      </Text>
      {phone || notes ? (
        <RowCard>
          {phone ? <ValueRow label={t('contractors.editor.phone')} value={phone} /> : null}
          {notes ? <ValueRow label={t('contractors.editor.notes')} value={notes} /> : null}
        </RowCard>
      ) : null}
    </Column>
  );

  return (
    <Screen
      actions={actions}
      isScrollable={false}
      footer={
        phone && (
          <Button
            icon={Phone}
            label={t('contractors.call')}
            onPress={() => callPhoneNumber(phone)}
          />
        )
      }
    >
      <EntryHistory
        summary={summary}
        title={t('contractors.entries')}
        entries={entries}
        emptyMessage={t('contractors.noEntries')}
      />
      <ConfirmDialog
        isOpen={isDeleteDialogOpen}
        title={t('contractors.deletion.title', { name })}
        message={entries.length > 0 ? t('contractors.deletion.message') : undefined}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deleteContractor}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </Screen>
  );
}
