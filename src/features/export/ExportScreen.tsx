import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Screen } from '@/src/components/layout/Screen';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { Segments } from '@/src/components/Segments';
import { Text } from '@/src/components/Text';
import { useToday } from '@/src/components/useToday';
import { getYear } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { createExportScope, type ExportKind } from '@/src/domain/export/scope';
import { useServices } from '@/src/services/Services';
import {
  useContractors,
  useEntries,
  useMyProducts,
  usePlots,
  useProfile,
} from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { EXPORT_FORMATS, type ExportFormat } from './createExportDocument';
import { ExportFooter } from './ExportFooter';
import { KindCards } from './KindCards';
import { getSeasonPeriod, PeriodSection } from './PeriodSection';
import { PlotsSection } from './PlotsSection';
import { ReadinessCard } from './ReadinessCard';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay, language } = useFormatter();
  const { fileSharing } = useServices();
  const today = useToday();
  const profile = useProfile();
  const entries = useEntries();
  const plots = usePlots();
  const products = useMyProducts();
  const contractors = useContractors();
  const areRecordsComplete = useAreRecordsComplete();
  const [chosenKind, setChosenKind] = useState<ExportKind>('statutory');
  const [period, setPeriod] = useState(() => getSeasonPeriod(getYear(today)));
  const [plotIds, setPlotIds] = useState<string[]>([]);
  const [format, setFormat] = useState<ExportFormat>('xlsx');

  const isProfessional = profile?.userType === 'pro';
  const kind = isProfessional ? chosenKind : 'journal';
  const options = { kind, plotIds, ...period };
  const scope = createExportScope({ entries, plots, products, contractors }, options);
  const entryCount = areRecordsComplete ? scope.entries.length : null;
  const request = { ...options, format, farmName: profile?.farmName ?? null, language, today };

  return (
    <Screen
      title={t('exporting.title')}
      footer={<ExportFooter request={request} entryCount={entryCount} />}
    >
      <KindCards
        kinds={isProfessional ? ['statutory', 'journal'] : ['journal']}
        value={kind}
        onChange={setChosenKind}
      />
      <PeriodSection currentYear={getYear(today)} value={period} onChange={setPeriod} />
      <PlotsSection plotIds={plotIds} onChange={setPlotIds} />
      <Section title={t('exporting.format.title')}>
        <Segments
          label={t('exporting.format.title')}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`exporting.format.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
        {format === 'pdf' && kind === 'statutory' && (
          <Text variant="secondary">{t('exporting.format.statutoryPdfHint')}</Text>
        )}
        {format === 'pdf' && fileSharing.method === 'download' && (
          <Text variant="secondary">{t('exporting.format.browserPdfHint')}</Text>
        )}
      </Section>
      {areRecordsComplete && kind === 'statutory' && <ReadinessCard scope={scope} />}
      {entryCount && kind === 'journal' ? (
        <Section title={t('exporting.contents.title')}>
          <RowCard>
            <ListRow
              title={t('exporting.contents.entryCount', { count: entryCount })}
              subtitle={`${formatDay(period.fromDay, 'full')} – ${formatDay(period.toDay, 'full')}`}
            />
          </RowCard>
        </Section>
      ) : null}
    </Screen>
  );
}
