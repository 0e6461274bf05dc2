import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema, MAX_NOTES_LENGTH } from '@/src/core/validation';

import type { EntryEditorProps } from './EntryEditorProps';
import { EntryEditorScreen } from './EntryEditorScreen';
import { applyEntryValues, entrySchema, getEntryValues } from './entryValues';
import { PlotChips } from './PlotChips';
import { useEntryForm } from './useEntryForm';

const noteSchema = v.object({
  ...entrySchema.entries,
  notes: createRequiredTextSchema(MAX_NOTES_LENGTH),
});

export function NoteEditor(props: EntryEditorProps): ReactNode {
  const { draft } = props;
  const { t } = useTranslation();
  const form = useEntryForm({
    initialValues: getEntryValues(draft),
    schema: noteSchema,
    buildEntry: (output) => applyEntryValues(draft, output),
  });
  return (
    <EntryEditorScreen {...props} form={form}>
      <TextField
        multiline
        label={t('entries.fields.noteText')}
        placeholder={t('entries.placeholders.noteText')}
        {...form.bindText('notes')}
      />
      <PlotChips
        title={t('entries.fields.optionalPlot')}
        isMultiple={false}
        selectedIds={form.values.plotIds}
        onChange={(plotIds) => form.setValue('plotIds', plotIds)}
      />
    </EntryEditorScreen>
  );
}
