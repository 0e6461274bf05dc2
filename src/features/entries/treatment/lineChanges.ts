/** How the Treatment editor's values change with its product lines and threat. */
import type { Formatter } from '@/src/core/formatter';
import { createId } from '@/src/core/ids';
import { inferMeasure } from '@/src/domain/doses';
import type { DoseUnit, MyProduct } from '@/src/domain/records';
import type { ProductUse } from '@/src/domain/treatments/rememberedValues';

import type { LineValues, TreatmentValues } from './treatmentValues';

type Changes = Partial<TreatmentValues>;

function getDefaultDoseUnit({ name, kind }: MyProduct): DoseUnit {
  const measure = inferMeasure(name);
  return measure === 'kg' || (measure === 'lOrKg' && kind === 'fertiliser') ? 'kg/ha' : 'l/ha';
}

/** The first product also sets the treatment's kind. */
export function addLine(
  values: TreatmentValues,
  product: MyProduct,
  lastUse: ProductUse | null,
  { formatInput }: Formatter,
): Changes {
  const isFirst = values.productLines.length === 0;
  const chosenReason = isFirst && product.kind === 'ppp' ? values.threatName : null;
  const line: LineValues = {
    id: createId(),
    productRef: product.id,
    productName: product.name,
    permitNo: product.permitNo ?? null,
    phiDays: null,
    dose: formatInput(lastUse?.line.dose),
    doseUnit: lastUse?.line.doseUnit ?? getDefaultDoseUnit(product),
    reason: chosenReason ?? lastUse?.line.reason ?? null,
  };
  const productLines = [...values.productLines, line];
  // A plant protection product always makes it a protection treatment, which the statutory record lists.
  if (product.kind === 'ppp') return { productLines, kind: 'protection' };
  return isFirst && product.kind === 'fertiliser'
    ? { productLines, kind: 'fertilising' }
    : { productLines };
}

/** Clears the entry's threat when the last line that named it changes or goes. */
function replaceLines(
  { productLines: oldLines, threatName }: TreatmentValues,
  productLines: LineValues[],
): Changes {
  const namesThreat = (lines: LineValues[]): boolean =>
    lines.some(({ reason }) => (reason ?? threatName) === threatName);
  return namesThreat(oldLines) && !namesThreat(productLines)
    ? { productLines, threatId: null, threatName: null }
    : { productLines };
}

export function updateLine(
  values: TreatmentValues,
  lineId: string,
  changes: Partial<LineValues>,
): Changes {
  return replaceLines(
    values,
    values.productLines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)),
  );
}

export function removeLine(values: TreatmentValues, lineId: string): Changes {
  return replaceLines(
    values,
    values.productLines.filter(({ id }) => id !== lineId),
  );
}

/** Without a threat of its own, a treatment is aimed at its first product's reason. */
export function getShownThreatName({ threatName, productLines }: TreatmentValues): string | null {
  return threatName ?? productLines[0]?.reason ?? null;
}

/** The lines that followed the previous threat take the new one; a line with its own reason keeps it. */
export function changeThreat(
  values: TreatmentValues,
  threatId: string | null,
  threatName: string,
): Changes {
  const previousName = getShownThreatName(values);
  return {
    threatId,
    threatName,
    productLines: values.productLines.map((line) =>
      line.reason === previousName ? { ...line, reason: threatName } : line,
    ),
  };
}
