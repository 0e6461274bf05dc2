import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/src/components/Card';
import { Section } from '@/src/components/layout/Section';
import { ListRow } from '@/src/components/ListRow';
import { Text } from '@/src/components/Text';
import { sumDecimals } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { formatCropName } from '@/src/domain/crops';
import type { Entry } from '@/src/domain/records';
import { createPlotSnapshot } from '@/src/domain/treatments/treatedPlots';
import { usePlots } from '@/src/stores/records';

import { formatArea } from '../describeEntry';
import { useEntrySettings } from '../useEntrySettings';

/** A treatment shows its snapshots; other entries show their plots as they are now. */
export function EntryPlots({ entry, hasLinks }: { entry: Entry; hasLinks: boolean }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit, isProfessional } = useEntrySettings();
  const plots = usePlots();
  const { treatment, plotIds } = entry;
  const rows =
    treatment?.treatedPlots ??
    plots.filter(({ id }) => plotIds.includes(id)).map((plot) => createPlotSnapshot(plot, plots));
  if (rows.length === 0) return null;
  const hasStatutoryFields = isProfessional && entry.type === 'treatment';
  const totalArea =
    treatment &&
    rows.length > 1 &&
    formatArea(sumDecimals(rows.map(({ areaHa }) => areaHa)), areaUnit, language);

  return (
    <Section
      title={joinDetails([
        t(rows.length > 1 ? 'entries.fields.plots' : 'entries.fields.plot'),
        totalArea,
      ])}
    >
      <RowCard>
        {rows.map(({ plotId, name, crop, areaHa, eppoCode, parcelIds, aidFieldLabel }, index) => {
          const location = joinDetails([
            parcelIds.length > 0 && t('entries.detail.parcels', { ids: parcelIds.join(', ') }),
            aidFieldLabel && t('entries.detail.aidField', { label: aidFieldLabel }),
          ]);
          const isLinked = hasLinks && plots.some(({ id }) => id === plotId);
          return (
            <ListRow
              key={`${plotId}-${index}`}
              title={name}
              subtitle={joinDetails([
                formatCropName(crop, language),
                hasStatutoryFields && eppoCode,
                formatArea(areaHa, areaUnit, language),
              ])}
              onPress={
                isLinked
                  ? () => router.push({ pathname: '/plots/[id]', params: { id: plotId } })
                  : undefined
              }
            >
              {hasStatutoryFields && location ? <Text variant="secondary">{location}</Text> : null}
            </ListRow>
          );
        })}
      </RowCard>
    </Section>
  );
}
