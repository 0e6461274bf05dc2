import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Section } from '@/src/components/layout/Section';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { describeBbchStage } from '@/src/domain/bbch/scales';
import { formatCropName } from '@/src/domain/crops';
import { getTreatmentExtent } from '@/src/domain/doses';
import type { Entry, TreatmentDetail } from '@/src/domain/records';
import { getReminderWallClock } from '@/src/domain/reminders';
import { findThreatById, getThreatName } from '@/src/domain/threats';
import { listTreatedCrops } from '@/src/domain/treatments/treatedPlots';
import { useRecord } from '@/src/stores/records';

import { WindNotice } from '../checks/WindNotice';
import { formatTotalWater } from '../describeEntry';
import { useEntrySettings } from '../useEntrySettings';

type FactName =
  | 'kind'
  | 'threat'
  | 'water'
  | 'totalWater'
  | 'sprayer'
  | 'useType'
  | 'treatedSpace'
  | 'treatedSeed'
  | 'bbchStage'
  | 'wind'
  | 'temperature'
  | 'workType'
  | 'hours'
  | 'crop'
  | 'quantity'
  | 'contractor'
  | 'reminder';

/** A fact without a value is left out. */
type Fact = [name: FactName, value: string | null | undefined];

/** The entry's single values, as label and value rows. */
export function EntryFacts({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatFriendlyDay, language } = useFormatter();
  const { isProfessional } = useEntrySettings();
  const { treatment, fieldWork, harvest, temperatureC, reminderAt } = entry;
  const contractor = useRecord('contractors', entry.contractorId);

  function listTreatmentFacts(detail: TreatmentDetail): Fact[] {
    const threat = findThreatById(detail.threatId);
    return [
      ['kind', t(`entries.kinds.${detail.kind}`)],
      ['threat', threat && getThreatName(threat, language)],
      ['water', detail.waterLHa && formatQuantity(detail.waterLHa, 'l/ha')],
      ['totalWater', formatTotalWater(getTreatmentExtent(detail), language)],
      ['sprayer', detail.sprayer],
    ];
  }

  function listStatutoryFacts(detail: TreatmentDetail): Fact[] {
    const { useType, treatedQuantity, treatedQuantityUnit, bbchStage, windMs } = detail;
    return [
      ['useType', useType && t(`entries.useTypes.${useType}`)],
      [
        useType === 'seed' ? 'treatedSeed' : 'treatedSpace',
        treatedQuantity &&
          treatedQuantityUnit &&
          formatQuantity(treatedQuantity, treatedQuantityUnit),
      ],
      [
        'bbchStage',
        bbchStage &&
          joinDetails([
            bbchStage,
            describeBbchStage(bbchStage, listTreatedCrops(detail), language),
          ]),
      ],
      ['wind', windMs && formatQuantity(windMs, 'm/s')],
    ];
  }

  const reminder = reminderAt ? getReminderWallClock(reminderAt, entry) : null;
  const allFacts: Fact[] = [
    ['reminder', reminder && `${formatFriendlyDay(reminder.day)}, ${reminder.time}`],
    ...(treatment ? listTreatmentFacts(treatment) : []),
    ...(treatment && isProfessional ? listStatutoryFacts(treatment) : []),
    ['temperature', temperatureC && formatQuantity(temperatureC, '°C')],
    ['workType', fieldWork && t(`entries.workTypes.${fieldWork.workType}`)],
    ['hours', fieldWork?.hours && formatQuantity(fieldWork.hours, 'hours')],
    ['crop', harvest && formatCropName(harvest.crop, language)],
    ['quantity', harvest && formatQuantity(harvest.quantity, harvest.unit)],
    ['contractor', treatment?.contractorName ?? contractor?.name],
  ];
  const facts = allFacts.filter(([, value]) => value);
  if (facts.length === 0) return null;

  return (
    <Section title={t('entries.detail.facts')}>
      <RowCard>
        {facts.map(([name, value]) => (
          <ValueRow key={name} label={t(`entries.fields.${name}`)} value={value} />
        ))}
      </RowCard>
      {treatment && isProfessional && (
        <WindNotice windMs={treatment.windMs} useType={treatment.useType} />
      )}
    </Section>
  );
}
