import * as v from 'valibot';

import { Decimal, type DecimalValue } from '@/src/core/decimal';
import type { Formatter } from '@/src/core/formatter';
import { createId } from '@/src/core/ids';
import { createOptionalDecimalSchema, createRequiredDecimalSchema } from '@/src/core/validation';
import {
  calculateSprayPlan,
  MAX_AREA_HA,
  SPRAY_DOSE_UNITS,
  TANK_LIMITS_L,
  type SprayPlan,
} from '@/src/domain/calculator';
import { getTreatmentExtent } from '@/src/domain/doses';
import type { DoseUnit, Entry } from '@/src/domain/records';

const UNITS_PER_HECTARE = { ha: 1, a: 100, m2: 10_000 };

export type CalculatorAreaUnit = keyof typeof UNITS_PER_HECTARE;

export const AREA_UNITS = Object.keys(UNITS_PER_HECTARE) as CalculatorAreaUnit[];

export interface CalculatorLine {
  key: string;
  /** Null until a product is chosen: the calculation needs only the dose. */
  product: { id: string; name: string; permitNo?: string | null } | null;
  dose: string;
  doseUnit: DoseUnit;
}

/** The values that the calculator keeps between visits, as wire decimals. */
export interface SprayerSettings {
  areaUnit: CalculatorAreaUnit;
  waterLHa: string;
  tankL: string;
}

export interface CalculatorValues extends SprayerSettings {
  area: string;
  /** The plots whose area is in `area`. Empty for a typed area. */
  plotIds: string[];
  lines: CalculatorLine[];
}

export interface Calculation {
  plan: SprayPlan;
  settings: SprayerSettings;
  /** The lines with a valid dose, in the order of the plan's amounts. */
  lines: CalculatorLine[];
}

const DOSE_LIMITS = { max: 1_000_000 };
const doseSchema = createRequiredDecimalSchema(DOSE_LIMITS);
const waterSchema = createRequiredDecimalSchema({ max: 100_000 });
const tankSchema = createRequiredDecimalSchema(TANK_LIMITS_L);

function createAreaSchema(areaUnit: CalculatorAreaUnit): v.GenericSchema<string, string> {
  return createRequiredDecimalSchema({ max: MAX_AREA_HA * UNITS_PER_HECTARE[areaUnit] });
}

// A line with neither a product nor a dose is ignored.
const lineSchema = v.lazy((line) =>
  v.object({
    dose: (line as CalculatorLine).product ? doseSchema : createOptionalDecimalSchema(DOSE_LIMITS),
  }),
);

export const calculatorSchema = v.lazy((values) =>
  v.object({
    area: createAreaSchema((values as CalculatorValues).areaUnit),
    waterLHa: waterSchema,
    tankL: tankSchema,
    lines: v.array(lineSchema),
  }),
);

function parseValue(schema: v.GenericSchema<string, string>, text: string): string | null {
  const result = v.safeParse(schema, text);
  return result.success ? result.output : null;
}

export function parseWaterRate(text: string): string | null {
  return parseValue(waterSchema, text);
}

export function convertArea(areaHa: DecimalValue, areaUnit: CalculatorAreaUnit): Decimal {
  return new Decimal(areaHa).times(UNITS_PER_HECTARE[areaUnit]);
}

export function createEmptyLine(): CalculatorLine {
  return { key: createId(), product: null, dose: '', doseUnit: 'kg/ha' };
}

/** Starts from the remembered settings, and from `entry` when it is a treatment. */
export function createInitialValues(
  settings: Pick<SprayerSettings, 'areaUnit'> & Partial<SprayerSettings>,
  entry: Entry | undefined,
  { formatInput }: Formatter,
): CalculatorValues {
  const { areaUnit } = settings;
  const treatment = entry?.treatment;
  const areaHa = treatment && getTreatmentExtent(treatment).areaHa;
  const lines = (treatment?.productLines ?? [])
    .filter(({ doseUnit }) => SPRAY_DOSE_UNITS.includes(doseUnit))
    .map(({ id, productRef, productName, permitNo, dose, doseUnit }) => ({
      key: id,
      product: { id: productRef, name: productName, permitNo },
      dose: formatInput(dose),
      doseUnit,
    }));
  return {
    area: areaHa ? formatInput(convertArea(areaHa, areaUnit)) : '',
    areaUnit,
    plotIds: treatment ? entry.plotIds : [],
    waterLHa: formatInput(treatment ? treatment.waterLHa : settings.waterLHa),
    tankL: formatInput(settings.tankL),
    lines: lines.length > 0 ? lines : [createEmptyLine()],
  };
}

/** Returns null until the area, the water rate and the tank capacity are valid. */
export function calculateFromValues(values: CalculatorValues): Calculation | null {
  const { areaUnit } = values;
  const area = parseValue(createAreaSchema(areaUnit), values.area);
  const waterLHa = parseWaterRate(values.waterLHa);
  const tankL = parseValue(tankSchema, values.tankL);
  if (!area || !waterLHa || !tankL) return null;
  const lines = values.lines.flatMap((line) => {
    const dose = parseValue(doseSchema, line.dose);
    return dose ? [{ ...line, dose }] : [];
  });
  const plan = calculateSprayPlan({
    areaHa: new Decimal(area).dividedBy(UNITS_PER_HECTARE[areaUnit]),
    waterLHa,
    tankL,
    productLines: lines.map((line) => ({ ...line, productName: line.product?.name })),
  });
  return { plan, lines, settings: { areaUnit, waterLHa, tankL } };
}
