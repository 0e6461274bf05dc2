import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/src/components/Chip';
import { Section } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { PlotPickerSheet } from '@/src/features/plots/PlotPickerSheet';
import { usePlots } from '@/src/stores/records';

interface PlotsSectionProps {
  /** Empty for every plot. */
  plotIds: string[];
  onChange: (plotIds: string[]) => void;
}

export function PlotsSection({ plotIds, onChange }: PlotsSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const plots = usePlots();
  if (plots.length === 0) return null;

  const names = plots.filter(({ id }) => plotIds.includes(id)).map(({ name }) => name);
  const hasChoice = plotIds.length > 0;
  return (
    <Section title={t('exporting.plots.title')}>
      <View role="radiogroup" aria-label={t('exporting.plots.title')}>
        <ChipRow>
          <Chip
            role="radio"
            label={t('exporting.plots.all')}
            isSelected={!hasChoice}
            onPress={() => onChange([])}
          />
          <Chip
            role="radio"
            label={t('exporting.plots.chosen')}
            isSelected={hasChoice}
            onPress={() => setIsPickerOpen(true)}
          />
        </ChipRow>
      </View>
      {hasChoice && <Text variant="secondary">{names.join(', ')}</Text>}
      <PlotPickerSheet
        isOpen={isPickerOpen}
        isMultiple
        isArchivedIncluded
        selectedIds={plotIds}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
