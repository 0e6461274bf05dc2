import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/src/components/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/src/components/FloatingButton';
import { SearchField } from '@/src/components/form/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { removeCoveredQuarters, sumPlotAreas } from '@/src/domain/ground';
import {
  buildPlotTree,
  indexNextTreatments,
  listPlotRows,
  type PlotListItem,
} from '@/src/domain/plots';
import { formatArea } from '@/src/features/entries/describeEntry';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { SyncIndicator } from '@/src/features/sync/SyncIndicator';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useEntries, usePlots } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { searchPlots } from './plotAppearance';
import { PlotRow, QuarterRow } from './PlotRows';

/** Above this many plots and quarters the list has a search field. */
const MAX_UNSEARCHED_COUNT = 12;

export function FieldsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const refreshControl = useSyncRefreshControl();
  const nextTreatments = indexNextTreatments(useEntries(), useToday());
  const plots = usePlots().filter(({ archived }) => !archived);
  const areRecordsComplete = useAreRecordsComplete();
  const [query, setQuery] = useState('');
  const openNewPlot = (): void => router.push('/plots/new');

  function renderPlot({ plot, quarters, isNested }: PlotListItem): ReactNode {
    const nextTreatment = nextTreatments.get(plot.id);
    return isNested ? (
      <QuarterRow plot={plot} nextTreatment={nextTreatment} />
    ) : (
      <PlotRow plot={plot} quarterCount={quarters.length} nextTreatment={nextTreatment} />
    );
  }

  const actions = (
    <>
      <SyncIndicator />
      <IconButton
        icon={Archive}
        label={t('plots.archive.title')}
        onPress={() => router.push('/plots/archive')}
      />
    </>
  );
  if (plots.length === 0) {
    return (
      <Screen
        header="tab"
        title={t('common.tabs.fields')}
        actions={actions}
        refreshControl={refreshControl}
      >
        {areRecordsComplete ? (
          <EmptyState
            illustration="orchard"
            title={t('plots.empty.title')}
            message={t('plots.empty.message')}
          >
            <Button icon={Plus} label={t('plots.add')} onPress={openNewPlot} />
          </EmptyState>
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  const nodes = buildPlotTree(searchPlots(plots, query, language));
  const isSearchable = plots.length > MAX_UNSEARCHED_COUNT || query !== '';
  const summary = joinDetails([
    t('plots.plotCount', { count: removeCoveredQuarters(plots).length }),
    formatArea(sumPlotAreas(plots), areaUnit, language),
  ]);
  return (
    <Screen
      header="tab"
      title={t('common.tabs.fields')}
      actions={actions}
      toolbar={
        isSearchable && (
          <SearchField label={t('plots.search')} value={query} onChangeText={setQuery} />
        )
      }
      isScrollable={false}
      floatingButton={<FloatingButton label={t('plots.add')} onPress={openNewPlot} />}
    >
      <RowList
        sections={nodes.map((node) => ({ rows: listPlotRows(node) }))}
        getRowKey={({ plot }) => plot.id}
        scrollResetKey={query}
        renderRow={renderPlot}
        header={query === '' && <Text variant="secondary">{summary}</Text>}
        empty={
          <EmptyState illustration="search" title={t('plots.noResults')}>
            <Button variant="soft" label={t('plots.clearSearch')} onPress={() => setQuery('')} />
          </EmptyState>
        }
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
