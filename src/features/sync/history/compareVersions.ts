import { getFormatter } from '@/src/core/formatter';
import { i18n } from '@/src/core/i18n/i18n';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import { getEntryDay, getEntryTime } from '@/src/domain/entries';
import type { Contractor, Entry, TreatmentDetail } from '@/src/domain/records';
import { findThreatById, getThreatName } from '@/src/domain/threats';
import {
  type DescriptionContext,
  formatArea,
  formatReason,
} from '@/src/features/entries/describeEntry';

import { formatInstant } from './formatInstant';

export interface ComparisonContext extends DescriptionContext {
  contractors: readonly Contractor[];
}

/** A field as the user reads it. A null value means that the field is empty or absent. */
export interface FieldDifference {
  label: string;
  versionValue: string | null;
  currentValue: string | null;
}

type Field = [label: string, value: string | null | undefined];

function listTreatmentFields(
  treatment: TreatmentDetail,
  { areaUnit, language }: ComparisonContext,
): Field[] {
  const t = i18n.getFixedT(language);
  const { formatQuantity } = getFormatter(language);
  const { waterLHa, windMs, useType, treatedQuantity, treatedQuantityUnit } = treatment;
  const threat = findThreatById(treatment.threatId);
  return [
    ...treatment.productLines.map(({ productName, dose, doseUnit }): Field => [
      productName,
      formatQuantity(dose, doseUnit, 6),
    ]),
    ...treatment.treatedPlots.map((plot): Field => [
      plot.name,
      joinDetails([
        formatArea(plot.areaHa, areaUnit, language),
        formatCropName(plot.crop, language),
        ...plot.parcelIds,
        plot.aidFieldLabel,
      ]),
    ]),
    [t('entries.fields.kind'), t(`entries.kinds.${treatment.kind}`)],
    [t('entries.fields.water'), waterLHa && formatQuantity(waterLHa, 'l/ha')],
    [t('entries.fields.threat'), threat && getThreatName(threat, language)],
    [t('entries.fields.sprayer'), treatment.sprayer],
    [t('entries.fields.useType'), useType && t(`entries.useTypes.${useType}`)],
    [t('entries.fields.bbchStage'), treatment.bbchStage],
    [t('entries.fields.wind'), windMs && formatQuantity(windMs, 'm/s')],
    [
      t('entries.fields.quantity'),
      treatedQuantity && formatQuantity(treatedQuantity, treatedQuantityUnit ?? ''),
    ],
  ];
}

/** Leaves out products that `other` lacks: their dose row already shows the difference. */
function listSharedLineFields(entry: Entry, other: Entry, context: ComparisonContext): Field[] {
  const t = i18n.getFixedT(context.language);
  const otherNames = other.treatment?.productLines.map((line) => line.productName) ?? [];
  return (entry.treatment?.productLines ?? [])
    .filter(({ productName }) => otherNames.includes(productName))
    .flatMap(({ productName: name, reason, phiDays, permitNo }): Field[] => [
      [t('sync.history.reason', { name }), reason && formatReason(reason, context.language)],
      [t('sync.history.interval', { name }), phiDays?.toString()],
      [t('sync.history.permit', { name }), permitNo],
    ]);
}

function listEntryFields(entry: Entry, context: ComparisonContext): Field[] {
  const { plots, contractors, language } = context;
  const t = i18n.getFixedT(language);
  const { formatDay, formatQuantity } = getFormatter(language);
  const { treatment, fieldWork, harvest, temperatureC, reminderAt } = entry;
  const plotNames = entry.plotIds.map(
    (plotId) => plots.find(({ id }) => id === plotId)?.name ?? t('entries.plots.deleted'),
  );
  const contractor = contractors.find(({ id }) => id === entry.contractorId);
  return [
    [t('entries.fields.status'), t(`entries.statuses.${entry.type}.${entry.status}`)],
    [t('entries.fields.day'), `${formatDay(getEntryDay(entry), 'full')}, ${getEntryTime(entry)}`],
    ...(treatment ? listTreatmentFields(treatment, context) : []),
    [t('entries.fields.plots'), treatment ? null : plotNames.join(', ')],
    [
      t('entries.fields.workType'),
      fieldWork && (fieldWork.otherLabel ?? t(`entries.workTypes.${fieldWork.workType}`)),
    ],
    [t('entries.fields.hours'), fieldWork?.hours && formatQuantity(fieldWork.hours, 'hours')],
    [t('entries.fields.crop'), harvest && formatCropName(harvest.crop, language)],
    [t('entries.fields.quantity'), harvest && formatQuantity(harvest.quantity, harvest.unit)],
    [t('entries.fields.contractor'), treatment?.contractorName ?? contractor?.name],
    [t('entries.fields.temperature'), temperatureC && formatQuantity(temperatureC, '°C')],
    [t('entries.fields.reminder'), reminderAt && formatInstant(reminderAt, language)],
    [t(entry.type === 'note' ? 'entries.fields.noteText' : 'entries.fields.notes'), entry.notes],
  ];
}

function groupValuesByLabel(
  entry: Entry,
  other: Entry,
  context: ComparisonContext,
): Map<string, string> {
  const fields = [
    ...listEntryFields(entry, context),
    ...listSharedLineFields(entry, other, context),
  ];
  const valueByLabel = new Map<string, string>();
  for (const [label, value] of fields) {
    // Two quarters, or two lines of one product, can have the same name.
    if (value) valueByLabel.set(label, joinDetails([valueByLabel.get(label), value]));
  }
  return valueByLabel;
}

/** Returns the fields that restoring `version` over `current` would change. */
export function compareVersions(
  version: Entry,
  current: Entry,
  context: ComparisonContext,
): FieldDifference[] {
  const versionValues = groupValuesByLabel(version, current, context);
  const currentValues = groupValuesByLabel(current, version, context);
  return [...new Set([...versionValues.keys(), ...currentValues.keys()])]
    .map((label) => ({
      label,
      versionValue: versionValues.get(label) ?? null,
      currentValue: currentValues.get(label) ?? null,
    }))
    .filter(({ versionValue, currentValue }) => versionValue !== currentValue);
}
