import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { SegmentsField } from '@/src/components/form/SelectField';
import { DecimalField, TextField } from '@/src/components/form/TextField';
import { useFormatter } from '@/src/core/formatter';
import {
  createOptionalDecimalSchema,
  createRequiredTextSchema,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import { ContractorField } from '@/src/features/contractors/ContractorField';

import type { EntryEditorProps } from './EntryEditorProps';
import { EntryEditorScreen } from './EntryEditorScreen';
import {
  applyEntryValues,
  entrySchema,
  getEntryValues,
  requiredPlotIdsSchema,
} from './entryValues';
import { MAX_QUANTITY } from './limits';
import { NotesField } from './NotesField';
import { PlotChips } from './PlotChips';
import { useEntryForm } from './useEntryForm';

const WORK_TYPES = ['pruning', 'mowing', 'other'] as const;

const sharedEntries = {
  ...entrySchema.entries,
  plotIds: requiredPlotIdsSchema,
  hours: createOptionalDecimalSchema({ min: 0, max: MAX_QUANTITY }),
};
const fieldWorkSchema = v.variant('workType', [
  v.object({ ...sharedEntries, workType: v.picklist(['pruning', 'mowing']) }),
  v.object({
    ...sharedEntries,
    workType: v.literal('other'),
    otherLabel: createRequiredTextSchema(MAX_TEXT_LENGTH),
  }),
]);

export function FieldWorkEditor(props: EntryEditorProps): ReactNode {
  const { draft } = props;
  const { t } = useTranslation();
  const { formatInput, formatUnit } = useFormatter();
  const form = useEntryForm({
    initialValues: {
      ...getEntryValues(draft),
      workType: draft.fieldWork?.workType ?? 'pruning',
      otherLabel: draft.fieldWork?.otherLabel ?? '',
      hours: formatInput(draft.fieldWork?.hours),
    },
    schema: fieldWorkSchema,
    buildEntry: (output) => ({
      ...applyEntryValues(draft, output),
      fieldWork: {
        workType: output.workType,
        otherLabel: output.workType === 'other' ? output.otherLabel : null,
        hours: output.hours,
      },
    }),
  });
  const { workType, plotIds, contractorId } = form.values;

  return (
    <EntryEditorScreen {...props} form={form}>
      <SegmentsField
        label={t('entries.fields.workType')}
        options={WORK_TYPES.map((value) => ({ value, label: t(`entries.workTypes.${value}`) }))}
        value={workType}
        onChange={(value) => form.setValue('workType', value)}
      />
      {workType === 'other' && (
        <TextField
          label={t('entries.fields.otherLabel')}
          placeholder={t('entries.placeholders.otherLabel')}
          {...form.bindText('otherLabel')}
        />
      )}
      <PlotChips
        title={t('entries.fields.plots')}
        isMultiple
        selectedIds={plotIds}
        error={form.getError('plotIds')}
        onChange={(ids) => form.setValue('plotIds', ids)}
      />
      <DecimalField
        isOptional
        label={t('entries.fields.hours')}
        placeholder={t('entries.placeholders.hours')}
        unit={formatUnit('hours')}
        {...form.bindText('hours')}
      />
      <ContractorField value={contractorId} onChange={(id) => form.setValue('contractorId', id)} />
      <NotesField {...form.bindText('notes')} />
    </EntryEditorScreen>
  );
}
