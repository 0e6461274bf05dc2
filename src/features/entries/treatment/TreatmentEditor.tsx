import type { ReactNode } from 'react';

import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { getTreatmentHarvestDate } from '@/src/domain/checks/harvestDates';
import { getTreatmentExtent } from '@/src/domain/doses';
import { listTreatedCrops } from '@/src/domain/treatments/treatedPlots';

import { TreatmentHarvestNotice } from '../checks/HarvestNotices';
import type { EntryEditorProps } from '../editor/EntryEditorProps';
import { EntryEditorScreen } from '../editor/EntryEditorScreen';
import { resolveEntryDate } from '../editor/entryValues';
import { useEntryForm } from '../editor/useEntryForm';
import { buildProductLines, buildTreatmentEntry } from './buildTreatmentEntry';
import { ProductLinesSection } from './ProductLinesSection';
import { TreatedPlotsSection } from './TreatedPlotsSection';
import { TreatmentDetailFields } from './TreatmentDetailFields';
import { getTreatmentValues, parsePositiveInput, treatmentSchema } from './treatmentValues';
import { useCheckContext, useTreatmentContext } from './useTreatmentContext';

export function TreatmentEditor(props: EntryEditorProps): ReactNode {
  const { draft, original } = props;
  const formatter = useFormatter();
  const context = useTreatmentContext(props);
  const { areaUnit, plots, products, contractors } = context;
  const form = useEntryForm({
    initialValues: getTreatmentValues(draft, plots, areaUnit, formatter),
    schema: treatmentSchema,
    buildEntry: (output) => buildTreatmentEntry(output, context),
  });

  const { values } = form;
  const checkContext = useCheckContext(values, context);
  const { treatedPlots, waterLHa } = checkContext;
  const entryDate = resolveEntryDate(draft, values);
  const crops = listTreatedCrops(checkContext);
  const extent = getTreatmentExtent({
    treatedPlots,
    waterLHa,
    treatedQuantity: parsePositiveInput(values.treatedQuantity),
    treatedQuantityUnit: values.treatedQuantityUnit,
  });
  const productLines = buildProductLines(values, crops, context);
  const harvestDate = getTreatmentHarvestDate(
    {
      ...entryDate,
      treatment: {
        kind: values.kind,
        treatedPlots,
        productLines,
      },
    },
    products,
  );
  // These come from the last spray and lie below the fold, so a quick save shows them at its button.
  const rememberedValues = joinDetails([
    waterLHa && formatter.formatQuantity(waterLHa, 'l/ha'),
    values.sprayer.trim(),
    contractors.find(({ id }) => id === values.contractorId)?.name,
  ]);

  return (
    <EntryEditorScreen {...props} form={form} summary={original ? undefined : rememberedValues}>
      <TreatedPlotsSection form={form} treatedPlots={treatedPlots} areaUnit={areaUnit} />
      <ProductLinesSection
        form={form}
        draft={draft}
        storedLines={productLines}
        extent={extent}
        checkContext={checkContext}
      />
      <TreatmentHarvestNotice harvestDate={harvestDate} />
      <TreatmentDetailFields
        form={form}
        crops={crops}
        areaUnit={areaUnit}
        extent={extent}
        entryInstant={entryDate.date}
        storedContractorName={original?.treatment?.contractorName ?? null}
      />
    </EntryEditorScreen>
  );
}
