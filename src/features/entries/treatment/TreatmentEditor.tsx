import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { getTreatmentHarvestDate } from '@/src/domain/checks/harvestDates';
import { getTreatmentExtent } from '@/src/domain/doses';
import type { RegisterProduct } from '@/src/domain/records';
import { listCoveredCrops, listTreatedCrops } from '@/src/domain/treatments/treatedPlots';
import { getProductQueryKey } from '@/src/features/products/register/registerQueries';
import { useContractors, useMyProducts, usePlots } from '@/src/stores/records';

import { TreatmentHarvestNotice } from '../checks/HarvestNotices';
import type { EntryEditorProps } from '../editor/EntryEditorProps';
import { EntryEditorScreen } from '../editor/EntryEditorScreen';
import { resolveEntryDate } from '../editor/entryValues';
import { useEntryForm } from '../editor/useEntryForm';
import { useEntrySettings } from '../useEntrySettings';
import {
  buildProductLines,
  buildTreatedPlots,
  buildTreatmentEntry,
  type TreatmentContext,
} from './buildTreatmentEntry';
import { ProductLinesSection } from './ProductLinesSection';
import { TreatedPlotsSection } from './TreatedPlotsSection';
import { TreatmentDetailFields } from './TreatmentDetailFields';
import { getTreatmentValues, parsePositiveInput, treatmentSchema } from './treatmentValues';

export function TreatmentEditor(props: EntryEditorProps): ReactNode {
  const { draft, original } = props;
  const formatter = useFormatter();
  // Fixed at mount: a unit change synced from another device must not reinterpret the typed areas.
  const [areaUnit] = useState(useEntrySettings().areaUnit);
  const plots = usePlots();
  const products = useMyProducts();
  const contractors = useContractors();
  const queryClient = useQueryClient();
  const context: TreatmentContext = {
    draft,
    original,
    areaUnit,
    plots,
    products,
    contractors,
    findRegisterProduct: (registerId) =>
      queryClient.getQueryData<RegisterProduct>(getProductQueryKey(registerId)) ?? null,
  };
  const form = useEntryForm({
    initialValues: getTreatmentValues(draft, plots, areaUnit, formatter),
    schema: treatmentSchema,
    buildEntry: (output) => buildTreatmentEntry(output, context),
  });

  const { values } = form;
  const { status, plotIds, treatedAreas, treatedQuantityUnit } = values;
  const entryDate = resolveEntryDate(draft, values);
  const treatedPlots = buildTreatedPlots({ status, plotIds, treatedAreas }, context);
  const crops = listTreatedCrops({ treatedPlots });
  const isRecorded = original?.status === 'done' && status === 'done';
  const waterLHa = parsePositiveInput(values.waterLHa);
  const extent = getTreatmentExtent({
    treatedPlots,
    waterLHa,
    treatedQuantity: parsePositiveInput(values.treatedQuantity),
    treatedQuantityUnit,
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
        checkContext={{
          entryId: draft.id,
          day: values.day,
          kind: values.kind,
          useType: values.useType,
          treatedPlots,
          crops: isRecorded ? crops : listCoveredCrops(treatedPlots, plots),
          waterLHa,
          isRecorded,
        }}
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
