import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow } from '@/src/components/Badge';
import { RowCard } from '@/src/components/Card';
import { Chip, ChipRow } from '@/src/components/Chip';
import { Column, Section } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { ValueRow } from '@/src/components/ValueRow';
import { useFormatter } from '@/src/core/formatter';
import { formatCropName } from '@/src/domain/crops';
import { getQuarters } from '@/src/domain/ground';
import type { Plot } from '@/src/domain/records';
import { formatArea } from '@/src/features/entries/describeEntry';
import { PreHarvestBadge } from '@/src/features/entries/PreHarvestBadge';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlots, useRecord } from '@/src/stores/records';

import { QuarterRow } from './PlotRows';

/** The top of a plot's page: its details and its quarters. */
export function PlotSummary({ plot }: { plot: Plot }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit, isProfessional } = useEntrySettings();
  const parent = useRecord('plots', plot.parentId);
  const quarters = getQuarters(plot.id, usePlots());
  const canAddQuarter = !plot.parentId && !plot.archived;
  const values = {
    crop: formatCropName(plot.crop, language),
    variety: plot.variety,
    area: formatArea(plot.areaHa, areaUnit, language),
    parcelIds: isProfessional && plot.parcelIds.join('\n'),
    aidFieldLabel: isProfessional && plot.aidFieldLabel,
    eppoCode: isProfessional && plot.eppoCode,
  };

  return (
    <Column gap="lg">
      <Column gap="xs">
        <Text variant="title" role="heading" aria-level={1}>
          {plot.name}
        </Text>
        {parent && <Text color="textSecondary">{t('plots.quarterOf', { name: parent.name })}</Text>}
        <BadgeRow>
          {plot.archived && <Badge icon={Archive} label={t('plots.archive.badge')} />}
          <PreHarvestBadge plotId={plot.id} />
        </BadgeRow>
      </Column>
      <RowCard>
        {Object.entries(values).map(([field, value]) =>
          value ? (
            <ValueRow
              key={field}
              label={t(`plots.fields.${field as keyof typeof values}`)}
              value={value}
            />
          ) : null,
        )}
        {plot.notes ? <ValueRow label={t('plots.fields.notes')} value={plot.notes} /> : null}
      </RowCard>
      {(canAddQuarter || quarters.length > 0) && (
        <Section title={t('plots.page.quarters')}>
          {quarters.length > 0 && (
            <RowCard>
              {quarters.map((quarter) => (
                <QuarterRow key={quarter.id} plot={quarter} />
              ))}
            </RowCard>
          )}
          {canAddQuarter && (
            <ChipRow>
              <Chip
                isAction
                icon={Plus}
                label={t('plots.addQuarter')}
                onPress={() =>
                  router.push({ pathname: '/plots/new', params: { parentId: plot.id } })
                }
              />
            </ChipRow>
          )}
        </Section>
      )}
    </Column>
  );
}
