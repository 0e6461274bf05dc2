/** Separate hooks, so that React Compiler keeps their results between keystrokes. */
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { RegisterProduct } from '@/src/domain/records';
import { listCoveredCrops, listTreatedCrops } from '@/src/domain/treatments/treatedPlots';
import { getProductQueryKey } from '@/src/features/products/register/registerQueries';
import { useContractors, useMyProducts, usePlots } from '@/src/stores/records';

import type { CheckContext } from '../checks/useLineChecks';
import type { EntryEditorProps } from '../editor/EntryEditorProps';
import { useEntrySettings } from '../useEntrySettings';
import { buildTreatedPlots, type TreatmentContext } from './buildTreatmentEntry';
import { parsePositiveInput, type TreatmentValues } from './treatmentValues';

export function useTreatmentContext({ draft, original }: EntryEditorProps): TreatmentContext {
  // Fixed at mount: a unit change synced from another device must not reinterpret the typed areas.
  const [areaUnit] = useState(useEntrySettings().areaUnit);
  const plots = usePlots();
  const products = useMyProducts();
  const contractors = useContractors();
  const queryClient = useQueryClient();
  return {
    draft,
    original,
    areaUnit,
    plots,
    products,
    contractors,
    findRegisterProduct: (registerId) =>
      queryClient.getQueryData<RegisterProduct>(getProductQueryKey(registerId)) ?? null,
  };
}

export function useCheckContext(values: TreatmentValues, context: TreatmentContext): CheckContext {
  const { status, day, kind, useType, plotIds, treatedAreas, waterLHa } = values;
  const plots = usePlots();
  const treatedPlots = buildTreatedPlots({ status, plotIds, treatedAreas }, context);
  const isRecorded = context.original?.status === 'done' && status === 'done';
  return {
    entryId: context.draft.id,
    day,
    kind,
    useType,
    treatedPlots,
    crops: isRecorded ? listTreatedCrops({ treatedPlots }) : listCoveredCrops(treatedPlots, plots),
    waterLHa: parsePositiveInput(waterLHa),
    isRecorded,
  };
}
