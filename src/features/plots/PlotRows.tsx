import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, BadgeRow } from '@/src/components/Badge';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SIZES, SPACING } from '@/src/core/theme/tokens';
import { formatCropName } from '@/src/domain/crops';
import { getEntryWallClock } from '@/src/domain/entries';
import type { Entry, Plot } from '@/src/domain/records';
import { formatArea } from '@/src/features/entries/describeEntry';
import { PreHarvestBadge } from '@/src/features/entries/PreHarvestBadge';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlotHarvestDate } from '@/src/features/entries/usePlotHarvestDate';
import { useRecord } from '@/src/stores/records';

import { describePlot, getCropIcon } from './plotAppearance';

export function openPlot(plotId: string): void {
  router.push({ pathname: '/plots/[id]', params: { id: plotId } });
}

function NextTreatmentBadge({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatRelativeDay } = useFormatter();
  const today = useToday();
  const { day, time } = getEntryWallClock(entry);
  const dayText = formatRelativeDay(day, today)?.toLowerCase() ?? formatDay(day, 'short');
  return (
    <Badge tone="planned" icon={Clock} label={t('plots.nextTreatment', { day: dayText, time })} />
  );
}

interface PlotRowProps {
  plot: Plot;
  nextTreatment?: Entry;
}

/** A plot that has quarters leaves the pre-harvest badge to their rows. */
export function PlotRow({
  plot,
  quarterCount,
  nextTreatment,
}: PlotRowProps & { quarterCount: number }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const hasHarvestDate = usePlotHarvestDate(plot.id, useToday()) !== null && quarterCount === 0;
  return (
    <ListRow
      icon={getCropIcon(plot.crop)}
      title={plot.name}
      titleVariant="heading"
      subtitle={joinDetails([
        describePlot(plot, areaUnit, language),
        quarterCount > 0 && t('plots.quarterCount', { count: quarterCount }),
      ])}
      onPress={() => openPlot(plot.id)}
    >
      {(nextTreatment || hasHarvestDate) && (
        <BadgeRow>
          {nextTreatment && <NextTreatmentBadge entry={nextTreatment} />}
          {hasHarvestDate && <PreHarvestBadge plotId={plot.id} />}
        </BadgeRow>
      )}
    </ListRow>
  );
}

export function QuarterRow({ plot, nextTreatment }: PlotRowProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const parent = useRecord('plots', plot.parentId);
  const details = joinDetails([
    plot.crop !== parent?.crop && formatCropName(plot.crop, language),
    formatArea(plot.areaHa, areaUnit, language),
  ]);
  return (
    <Touchable style={styles.quarter} onPress={() => openPlot(plot.id)}>
      <View style={styles.quarterContent}>
        <Text style={styles.quarterName}>
          {plot.name}
          <Text variant="secondary"> · {details}</Text>
        </Text>
        {nextTreatment && <NextTreatmentBadge entry={nextTreatment} />}
        {plot.archived ? (
          <Badge icon={Archive} label={t('plots.archive.badge')} />
        ) : (
          <PreHarvestBadge plotId={plot.id} />
        )}
      </View>
      <Icon icon={ChevronRight} size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  quarter: {
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  quarterContent: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  quarterName: { flexGrow: 1, flexShrink: 1 },
});
