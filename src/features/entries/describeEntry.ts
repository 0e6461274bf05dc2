import { Decimal, sumDecimals, type DecimalValue } from '@/src/core/decimal';
import { getFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import {
  calculateTotalAmount,
  scaleAmount,
  type Dose,
  type TreatmentExtent,
} from '@/src/domain/doses';
import { convertFromHectares } from '@/src/domain/ground';
import type { AreaUnit, Entry, Plot, TreatmentDetail } from '@/src/domain/records';
import { findThreatById, findThreatByName, getThreatName } from '@/src/domain/threats';
import { completeTreatment } from '@/src/domain/treatments/treatedPlots';

export interface DescriptionContext {
  plots: readonly Plot[];
  areaUnit: AreaUnit;
  language: Language;
}

export interface EntryDescription {
  title: string;
  subtitle: string;
}

const MAX_LISTED_PLOT_COUNT = 3;
const MAX_NOTE_TITLE_LENGTH = 80;

export function formatArea(areaHa: DecimalValue, areaUnit: AreaUnit, language: Language): string {
  return getFormatter(language).formatQuantity(convertFromHectares(areaHa, areaUnit), areaUnit, 4);
}

/** Returns null when `extent` lacks what the dose's unit needs. */
export function formatTotalAmount(
  dose: Dose,
  extent: TreatmentExtent,
  language: Language,
): string | null {
  const amount = calculateTotalAmount(dose, extent);
  if (!amount) return null;
  const { value, unit } = scaleAmount(amount);
  return getFormatter(language).formatQuantity(value, unit);
}

export function formatTotalWater(
  { areaHa, waterLHa }: TreatmentExtent,
  language: Language,
): string | null {
  return areaHa && waterLHa
    ? getFormatter(language).formatQuantity(new Decimal(areaHa).times(waterLHa), 'l', 1)
    : null;
}

/** Reasons are stored in Polish, the language of the statutory record. */
export function formatReason(reason: string, language: Language): string {
  const threat = language === 'pl' ? undefined : findThreatByName(reason);
  return threat ? getThreatName(threat, language) : reason;
}

function joinPlotNames(names: readonly string[], language: Language): string {
  if (names.length <= MAX_LISTED_PLOT_COUNT + 1) return names.join(', ');
  return i18n.getFixedT(language)('entries.morePlots', {
    names: names.slice(0, MAX_LISTED_PLOT_COUNT).join(', '),
    remainingCount: names.length - MAX_LISTED_PLOT_COUNT,
  });
}

function describeTreatment(
  treatment: TreatmentDetail,
  { areaUnit, language }: DescriptionContext,
): EntryDescription {
  const { formatQuantity } = getFormatter(language);
  const { productLines, treatedPlots, treatedQuantity, treatedQuantityUnit } = treatment;
  const [firstLine] = productLines;
  const areaText =
    treatedPlots.length > 0 &&
    formatArea(sumDecimals(treatedPlots.map(({ areaHa }) => areaHa)), areaUnit, language);
  const reason = findThreatById(treatment.threatId)?.name ?? firstLine?.reason;
  const doseText =
    productLines.length === 1 && firstLine && formatQuantity(firstLine.dose, firstLine.doseUnit, 6);
  return {
    title:
      productLines.map(({ productName }) => productName).join(' + ') ||
      i18n.getFixedT(language)('entries.types.treatment'),
    subtitle: joinDetails([
      joinPlotNames(
        treatedPlots.map(({ name }) => name),
        language,
      ),
      treatedQuantity && treatedQuantityUnit
        ? formatQuantity(treatedQuantity, treatedQuantityUnit)
        : areaText,
      reason ? formatReason(reason, language) : doseText,
    ]),
  };
}

function getNoteTitle(notes: string): string {
  const [firstLine = ''] = notes.trim().split('\n');
  return firstLine.length > MAX_NOTE_TITLE_LENGTH
    ? `${firstLine.slice(0, MAX_NOTE_TITLE_LENGTH).trimEnd()}…`
    : firstLine;
}

/** Returns the two lines that name an entry in lists, dialogs, reminders and the widget. */
export function describeEntry(entry: Entry, context: DescriptionContext): EntryDescription {
  const { treatment, fieldWork, harvest, plotIds, notes } = entry;
  if (treatment)
    return describeTreatment(completeTreatment(treatment, entry, context.plots), context);

  const { plots, language } = context;
  const t = i18n.getFixedT(language);
  const { formatQuantity } = getFormatter(language);
  const plotNames = joinPlotNames(
    plotIds.flatMap((plotId) => plots.find(({ id }) => id === plotId)?.name ?? []),
    language,
  );
  if (fieldWork) {
    return {
      title: fieldWork.otherLabel ?? t(`entries.workTypes.${fieldWork.workType}`),
      subtitle: joinDetails([
        plotNames,
        fieldWork.hours && formatQuantity(fieldWork.hours, 'hours'),
      ]),
    };
  }
  if (harvest) {
    return {
      title: t('entries.harvestTitle', { crop: formatCropName(harvest.crop, language) }),
      subtitle: joinDetails([plotNames, formatQuantity(harvest.quantity, harvest.unit)]),
    };
  }
  return { title: getNoteTitle(notes ?? '') || t('entries.types.note'), subtitle: plotNames };
}
