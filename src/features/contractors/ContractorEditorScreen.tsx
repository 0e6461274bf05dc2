import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/src/components/form/EditorScreen';
import { TextField } from '@/src/components/form/TextField';
import { showToast } from '@/src/components/overlays/Toast';
import { MissingRecordScreen } from '@/src/components/states/MissingRecordScreen';
import { findRecord } from '@/src/stores/records';

import { ContactFields } from './ContactFields';
import { useContractorForm } from './useContractorForm';

/** Edits the contractor in the route's `id`, or creates one when the route has none. */
export function ContractorEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  // Read once: a deletion synced from another device must not discard the typed changes.
  const [contractor] = useState(() => findRecord('contractors', id));
  const form = useContractorForm(contractor, () => showToast(t('contractors.editor.saved')));
  if (id && !contractor) return <MissingRecordScreen />;
  return (
    <EditorScreen
      title={t(contractor ? 'contractors.editor.editTitle' : 'contractors.editor.newTitle')}
      submitLabel={t('contractors.editor.save')}
      form={form}
    >
      <ContactFields form={form} />
      <TextField
        isOptional
        multiline
        label={t('contractors.editor.notes')}
        placeholder={t('contractors.editor.notesExample')}
        {...form.bindText('notes')}
      />
    </EditorScreen>
  );
}
