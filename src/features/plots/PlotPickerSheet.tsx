import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Chip, ChipRow } from '@/src/components/Chip';
import { SearchField } from '@/src/components/form/SearchField';
import { OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { sumPlotAreas } from '@/src/domain/ground';
import { buildPlotTree, listPlotRows, type PlotListItem, type PlotNode } from '@/src/domain/plots';
import type { Entry } from '@/src/domain/records';
import { formatArea } from '@/src/features/entries/describeEntry';
import { useEntrySettings } from '@/src/features/entries/useEntrySettings';
import { useEntries, usePlots } from '@/src/stores/records';

import { NewPlotSheet } from './NewPlotSheet';
import { describePlot, getCropIcon, searchPlots } from './plotAppearance';

interface PlotPickerSheetProps {
  isOpen: boolean;
  selectedIds: readonly string[];
  /** With a single choice, the sheet closes on a pick. */
  isMultiple: boolean;
  onChange: (plotIds: string[]) => void;
  onClose: () => void;
  title?: string;
  excludedIds?: readonly string[];
  /** Without it, an archived plot is listed only if it was selected when the sheet opened. */
  isArchivedIncluded?: boolean;
}

const RECENT_ENTRY_COUNT = 10;

export function PlotPickerSheet(props: PlotPickerSheetProps): ReactNode {
  return props.isOpen ? <OpenPlotPickerSheet {...props} /> : null;
}

/** Moves the plots of the latest entries to the front, each with all of its quarters. */
function orderByRecentUse(nodes: PlotNode[], entries: readonly Entry[]): PlotNode[] {
  const recentIds = new Set(entries.slice(0, RECENT_ENTRY_COUNT).flatMap(({ plotIds }) => plotIds));
  const isRecent = ({ plot, quarters }: PlotNode): boolean =>
    [plot, ...quarters].some(({ id }) => recentIds.has(id));
  return [...nodes.filter(isRecent), ...nodes.filter((node) => !isRecent(node))];
}

function OpenPlotPickerSheet({
  selectedIds,
  isMultiple,
  onChange,
  onClose,
  title,
  excludedIds = [],
  isArchivedIncluded = false,
}: PlotPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { areaUnit } = useEntrySettings();
  const entries = useEntries();
  const allPlots = usePlots();
  const [initialIds] = useState(selectedIds);
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  const plots = allPlots.filter(
    ({ id, archived }) =>
      !excludedIds.includes(id) && (!archived || isArchivedIncluded || initialIds.includes(id)),
  );
  const nodes = orderByRecentUse(buildPlotTree(searchPlots(plots, query, language)), entries);
  const rootIds = nodes.map(({ plot }) => plot.id);
  const areAllSelected = rootIds.every((id) => selectedIds.includes(id));
  const selectedPlots = allPlots.filter(({ id }) => selectedIds.includes(id));

  function togglePlot(plotId: string): void {
    if (isMultiple) {
      onChange(
        selectedIds.includes(plotId)
          ? selectedIds.filter((id) => id !== plotId)
          : [...selectedIds, plotId],
      );
    } else {
      onChange([plotId]);
      onClose();
    }
  }

  /** Plots that the search hides keep their selection. */
  function toggleListedPlots(): void {
    const listedIds = nodes.flatMap(listPlotRows).map(({ plot }) => plot.id);
    onChange(
      areAllSelected
        ? selectedIds.filter((id) => !listedIds.includes(id))
        : [...new Set([...selectedIds, ...rootIds])],
    );
  }

  function renderPlot({ plot, isNested }: PlotListItem): ReactNode {
    return (
      <View style={isNested && styles.quarter}>
        <OptionRow
          role={isMultiple ? 'checkbox' : 'radio'}
          icon={isNested ? undefined : getCropIcon(plot.crop)}
          title={plot.name}
          subtitle={joinDetails([
            describePlot(plot, areaUnit, language),
            plot.archived && t('plots.archive.badge'),
          ])}
          isSelected={selectedIds.includes(plot.id)}
          onPress={() => togglePlot(plot.id)}
        />
      </View>
    );
  }

  const toolbar = (
    <>
      {plots.length > 0 && (
        <SearchField label={t('plots.search')} value={query} onChangeText={setQuery} />
      )}
      <ChipRow isScrollable>
        <Chip isAction icon={Plus} label={t('plots.add')} onPress={() => setIsAdding(true)} />
        {isMultiple && rootIds.length > 1 && (
          <Chip
            label={t(areAllSelected ? 'plots.picker.deselectAll' : 'plots.picker.selectAll')}
            onPress={toggleListedPlots}
          />
        )}
      </ChipRow>
    </>
  );
  const selectedArea =
    selectedPlots.length > 0 && formatArea(sumPlotAreas(selectedPlots), areaUnit, language);

  return (
    <Sheet
      isOpen
      title={title ?? t(isMultiple ? 'plots.picker.titleMultiple' : 'plots.picker.titleSingle')}
      isScrollable={false}
      toolbar={toolbar}
      footer={
        isMultiple && (
          <Button label={joinDetails([t('common.actions.done'), selectedArea])} onPress={onClose} />
        )
      }
      onClose={onClose}
    >
      <RowList
        sections={nodes.map((node) => ({ rows: listPlotRows(node) }))}
        getRowKey={({ plot }) => plot.id}
        scrollResetKey={query}
        renderRow={renderPlot}
        empty={
          plots.length === 0 ? (
            <EmptyState illustration="orchard" title={t('plots.picker.empty')} />
          ) : (
            <EmptyState illustration="search" title={t('plots.noResults')} />
          )
        }
      />
      {isAdding && (
        <NewPlotSheet
          onCreated={(plotId) => {
            setIsAdding(false);
            setQuery('');
            togglePlot(plotId);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}

/** Aligns a quarter's name with its plot's, past the icon tile. */
const styles = StyleSheet.create({ quarter: { paddingLeft: 44 + SPACING.md } });
