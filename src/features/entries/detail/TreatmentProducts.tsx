import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/Card';
import { Column, Section } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { getTreatmentHarvestDate } from '@/src/domain/checks/harvestDates';
import { getTreatmentExtent } from '@/src/domain/doses';
import { getEntryDay } from '@/src/domain/entries';
import type { Entry, ProductLine, TreatmentDetail } from '@/src/domain/records';
import { findThreatById } from '@/src/domain/threats';
import { listCoveredCrops, listTreatedCrops } from '@/src/domain/treatments/treatedPlots';
import { useMyProducts, usePlots } from '@/src/stores/records';

import { TreatmentHarvestNotice } from '../checks/HarvestNotices';
import { LineCheckNotices } from '../checks/LineCheckNotices';
import { LineCheckSummary } from '../checks/LineCheckSummary';
import { MissingIntervalNotice } from '../checks/MissingIntervalNotice';
import { useLineChecks, type CheckContext } from '../checks/useLineChecks';
import { formatReason, formatTotalAmount } from '../describeEntry';

function SavedLineChecks({
  line,
  context,
}: {
  line: ProductLine;
  context: CheckContext;
}): ReactNode {
  const checks = useLineChecks(line, context);
  return (
    <>
      <LineCheckNotices checks={checks} />
      {typeof line.phiDays !== 'number' && (
        <MissingIntervalNotice checks={checks} crops={listTreatedCrops(context)} />
      )}
      <LineCheckSummary checks={checks} />
    </>
  );
}

interface TreatmentProductsProps {
  entry: Entry;
  treatment: TreatmentDetail;
  hasChecks: boolean;
}

export function TreatmentProducts({
  entry,
  treatment,
  hasChecks,
}: TreatmentProductsProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();
  const products = useMyProducts();
  const plots = usePlots();
  const { kind, useType, treatedPlots, waterLHa = null } = treatment;
  const threatName = findThreatById(treatment.threatId)?.name;
  const productLines = treatment.productLines.map((line) => ({
    ...line,
    reason: line.reason ?? threatName,
  }));
  const isRecorded = entry.status === 'done';
  const extent = getTreatmentExtent(treatment);
  const checkContext = {
    entryId: entry.id,
    day: getEntryDay(entry),
    kind,
    useType,
    treatedPlots,
    // A plot's quarters may have been replanted since a done treatment.
    crops: isRecorded ? listTreatedCrops(treatment) : listCoveredCrops(treatedPlots, plots),
    waterLHa,
    isRecorded,
  };

  return (
    <Section title={t('entries.fields.products')}>
      {productLines.map((line) => {
        const totalText = formatTotalAmount(line, extent, language);
        const details = joinDetails([
          line.permitNo,
          line.reason && formatReason(line.reason, language),
          typeof line.phiDays === 'number' && t('entries.detail.interval', { count: line.phiDays }),
        ]);
        return (
          <Card key={line.id}>
            <Column gap="xs">
              <Text variant="heading">{line.productName}</Text>
              {details ? <Text variant="secondary">{details}</Text> : null}
            </Column>
            <Column gap="xs">
              <ValueRow
                isCompact
                isStrong
                label={t('entries.fields.dose')}
                value={formatQuantity(line.dose, line.doseUnit, 6)}
              />
              {totalText && (
                <ValueRow isCompact label={t('entries.fields.total')} value={totalText} />
              )}
            </Column>
            {hasChecks && <SavedLineChecks line={line} context={checkContext} />}
          </Card>
        );
      })}
      {hasChecks && (
        <TreatmentHarvestNotice harvestDate={getTreatmentHarvestDate(entry, products)} />
      )}
    </Section>
  );
}
