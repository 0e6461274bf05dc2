import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { FieldRow } from '@/src/components/form/FieldRow';
import { SegmentsField } from '@/src/components/form/SelectField';
import { DecimalField } from '@/src/components/form/TextField';
import { useFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import {
  createRequiredDecimalSchema,
  createRequiredTextSchema,
  MAX_TEXT_LENGTH,
} from '@/src/core/validation';
import { CropField } from '@/src/features/plots/CropField';
import { findRecord } from '@/src/stores/records';

import { PlotHarvestNotice } from '../checks/HarvestNotices';
import { useRecentEntries } from '../useRecentEntries';
import type { EntryEditorProps } from './EntryEditorProps';
import { EntryEditorScreen } from './EntryEditorScreen';
import { applyEntryValues, entrySchema, getEntryValues } from './entryValues';
import { MAX_QUANTITY } from './limits';
import { NotesField } from './NotesField';
import { PlotChips } from './PlotChips';
import { useEntryForm } from './useEntryForm';

const HARVEST_UNITS = ['kg', 't', 'box'] as const;

const harvestSchema = v.object({
  ...entrySchema.entries,
  plotIds: v.pipe(
    v.array(v.string()),
    v.nonEmpty(() => i18n.t('entries.validation.plotRequired')),
  ),
  crop: createRequiredTextSchema(MAX_TEXT_LENGTH),
  quantity: createRequiredDecimalSchema({ max: MAX_QUANTITY }),
  unit: v.picklist(HARVEST_UNITS),
});

export function HarvestEditor(props: EntryEditorProps): ReactNode {
  const { draft } = props;
  const { t } = useTranslation();
  const { formatInput, formatUnit } = useFormatter();
  const lastHarvest = useRecentEntries().find(({ harvest }) => harvest)?.harvest;
  const form = useEntryForm({
    initialValues: {
      ...getEntryValues(draft),
      crop: draft.harvest?.crop ?? findRecord('plots', draft.plotIds[0])?.crop ?? '',
      quantity: formatInput(draft.harvest?.quantity),
      unit: (draft.harvest ?? lastHarvest)?.unit ?? 'kg',
    },
    schema: harvestSchema,
    buildEntry: (output) => ({
      ...applyEntryValues(draft, output),
      harvest: { crop: output.crop, quantity: output.quantity, unit: output.unit },
    }),
  });
  const { plotIds, day, time, crop, unit } = form.values;

  function changePlot(newPlotIds: string[]): void {
    form.setValues({ plotIds: newPlotIds, crop: findRecord('plots', newPlotIds[0])?.crop ?? crop });
  }

  return (
    <EntryEditorScreen {...props} form={form}>
      <PlotChips
        title={t('entries.fields.plot')}
        isMultiple={false}
        selectedIds={plotIds}
        error={form.getError('plotIds')}
        onChange={changePlot}
      >
        <PlotHarvestNotice plotId={plotIds[0]} day={day} time={time} />
      </PlotChips>
      <CropField
        label={t('entries.fields.crop')}
        value={crop}
        error={form.getError('crop')}
        onChange={({ name }) => form.setValue('crop', name)}
      />
      <FieldRow minWidth={160}>
        <DecimalField
          label={t('entries.fields.quantity')}
          placeholder={t('entries.placeholders.quantity')}
          unit={formatUnit(unit)}
          {...form.bindText('quantity')}
        />
        <SegmentsField
          label={t('entries.fields.unit')}
          options={HARVEST_UNITS.map((value) => ({ value, label: formatUnit(value) }))}
          value={unit}
          onChange={(value) => form.setValue('unit', value)}
        />
      </FieldRow>
      <NotesField {...form.bindText('notes')} />
    </EntryEditorScreen>
  );
}
