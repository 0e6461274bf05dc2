import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/src/components/layout/Screen';
import { ListRow } from '@/src/components/ListRow';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { buildPlotTree, type PlotNode } from '@/src/domain/plots';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { usePlots } from '@/src/stores/records';

import { describePlot, getCropIcon } from './plotAppearance';
import { openPlot } from './PlotRows';
import { RestorePlotButton } from './RestorePlotButton';

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const plots = usePlots();
  const nodes = buildPlotTree(plots.filter(({ archived }) => archived));

  function renderNode({ plot, quarters }: PlotNode): ReactNode {
    const parent = plots.find(({ id }) => id === plot.parentId);
    const subtitle = joinDetails([
      describePlot(plot, areaUnit, language),
      quarters.length > 0 && t('plots.quarterCount', { count: quarters.length }),
      parent && t('plots.quarterOf', { name: parent.name }),
    ]);
    return (
      <View style={styles.row}>
        <ListRow
          icon={getCropIcon(plot.crop)}
          tone="neutral"
          title={plot.name}
          titleVariant="heading"
          subtitle={subtitle}
          onPress={() => openPlot(plot.id)}
        />
        <RestorePlotButton key={plot.id} plot={plot} variant="soft" />
      </View>
    );
  }

  return (
    <Screen title={t('plots.archive.title')} isScrollable={nodes.length === 0}>
      {nodes.length === 0 ? (
        <EmptyState
          illustration="crate"
          title={t('plots.archive.emptyTitle')}
          message={t('plots.archive.emptyMessage')}
        />
      ) : (
        <RowList
          sections={nodes.map((node) => ({ rows: [node] }))}
          getRowKey={({ plot }) => plot.id}
          renderRow={renderNode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.lg } });
