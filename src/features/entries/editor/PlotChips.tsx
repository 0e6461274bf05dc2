import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/src/components/Chip';
import { Field } from '@/src/components/form/Field';
import { Column, SectionLabel } from '@/src/components/layout/Section';
import { SPACING } from '@/src/core/theme/tokens';
import type { Plot } from '@/src/domain/records';
import { sortPlotsByRecentUse } from '@/src/domain/treatments/rememberedValues';
import { NewPlotSheet } from '@/src/features/plots/NewPlotSheet';
import { PlotPickerSheet } from '@/src/features/plots/PlotPickerSheet';
import { usePlots } from '@/src/stores/records';

import { useRecentEntries } from '../useRecentEntries';

interface PlotChipsProps {
  title: string;
  selectedIds: string[];
  isMultiple: boolean;
  error?: string;
  onChange: (plotIds: string[]) => void;
  /** A text button at the right of the title. */
  action?: ReactNode;
  /** Shown under the chips. */
  children?: ReactNode;
}

const SUGGESTED_PLOT_COUNT = 4;
const MAX_CHIP_COUNT = 8;

/** Adds the parent's name to a quarter whose own name is not unique. */
function getPlotLabel(plot: Plot, plots: readonly Plot[]): string {
  const parent = plots.find(({ id }) => id === plot.parentId);
  const isAmbiguous = plots.some(({ id, name }) => name === plot.name && id !== plot.id);
  return parent && isAmbiguous ? `${parent.name} / ${plot.name}` : plot.name;
}

/** The selected and the recently used plots as chips, and the full picker behind the last chip. */
export function PlotChips({
  title,
  selectedIds,
  isMultiple,
  error,
  onChange,
  action,
  children,
}: PlotChipsProps): ReactNode {
  const { t } = useTranslation();
  const plots = usePlots();
  const recentEntries = useRecentEntries();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  // The chips keep their order while they are toggled.
  const [initialIds] = useState(selectedIds.slice(0, MAX_CHIP_COUNT));

  const recentIds = sortPlotsByRecentUse(
    plots.filter(({ archived }) => !archived),
    recentEntries,
  ).map(({ id }) => id);
  const suggestedIds = [...new Set([...initialIds, ...recentIds])].slice(
    0,
    Math.max(initialIds.length, SUGGESTED_PLOT_COUNT),
  );
  const chipIds = [...new Set([...suggestedIds, ...selectedIds])];
  const remainingCount = chipIds.length - MAX_CHIP_COUNT;

  function togglePlot(plotId: string): void {
    if (selectedIds.includes(plotId)) onChange(selectedIds.filter((id) => id !== plotId));
    else onChange(isMultiple ? [...selectedIds, plotId] : [plotId]);
  }

  return (
    <Column gap="sm">
      <View style={styles.header}>
        <SectionLabel title={title} />
        {action}
      </View>
      <Field label={title} isLabelHidden error={error}>
        <ChipRow>
          {chipIds.slice(0, MAX_CHIP_COUNT).map((plotId) => {
            const plot = plots.find(({ id }) => id === plotId);
            const isSelected = selectedIds.includes(plotId);
            return (
              <Chip
                key={plotId}
                role="checkbox"
                label={plot ? getPlotLabel(plot, plots) : t('entries.plots.deleted')}
                icon={isSelected ? Check : undefined}
                isSelected={isSelected}
                onPress={() => togglePlot(plotId)}
              />
            );
          })}
          {chipIds.length === 0 ? (
            <Chip
              isAction
              icon={Plus}
              label={t('entries.plots.add')}
              onPress={() => setIsAdding(true)}
            />
          ) : (
            <Chip
              isAction
              label={
                remainingCount > 0
                  ? t('entries.plots.showRemaining', { remainingCount })
                  : t('entries.plots.showAll')
              }
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </ChipRow>
      </Field>
      {children}
      <PlotPickerSheet
        isOpen={isPickerOpen}
        selectedIds={selectedIds}
        isMultiple={isMultiple}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
      {isAdding && (
        <NewPlotSheet
          onCreated={(plotId) => {
            setIsAdding(false);
            togglePlot(plotId);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    marginTop: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    justifyContent: 'space-between',
  },
});
