import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { Chip, ChipRow } from '@/src/components/Chip';
import { Text } from '@/src/components/Text';
import { useToday } from '@/src/components/useToday';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { EMPTY_FILTER, isFilterActive, type EntryFilter } from '@/src/domain/filters';
import { useMyProducts, usePlots } from '@/src/stores/records';

import { describeDateRange } from './dateRanges';
import { DateRangeSheet } from './DateRangeSheet';
import { FACETS, findFacetLabel, type Facet } from './facets';
import { FacetSheet } from './FacetSheet';

interface FilterBarProps {
  filter: EntryFilter;
  resultCount: number;
  onChange: (changes: Partial<EntryFilter>) => void;
}

interface FilterChipProps {
  title: string;
  /** The selection as text; undefined while this filter is not set. */
  value: string | undefined;
  onPress: () => void;
}

function FilterChip({ title, value, onPress }: FilterChipProps): ReactNode {
  return (
    <Chip
      label={value ?? title}
      accessibleName={value && `${title}: ${value}`}
      trailingIcon={ChevronDown}
      isSelected={value !== undefined}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    />
  );
}

export function FilterBar({ filter, resultCount, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const today = useToday();
  const plots = usePlots();
  const products = useMyProducts();
  const [openSheet, setOpenSheet] = useState<Facet | 'dates' | null>(null);
  const sources = { plots, products, language };
  const closeSheet = (): void => setOpenSheet(null);

  function describeFacet(facet: Facet): string | undefined {
    const [firstKey, ...otherKeys] = filter[facet];
    if (firstKey === undefined) return undefined;
    const label = findFacetLabel(facet, firstKey, sources) ?? t(`journal.filters.facets.${facet}`);
    return otherKeys.length > 0 ? `${label} +${otherKeys.length}` : label;
  }

  const chips = [
    ...FACETS.map((facet) => ({
      sheet: facet,
      title: t(`journal.filters.facets.${facet}`),
      value: describeFacet(facet),
    })),
    {
      sheet: 'dates' as const,
      title: t('journal.dates.title'),
      value: describeDateRange(filter, today, language),
    },
  ];
  const activeLabels = [
    filter.isOverdueOnly && t('journal.overdue.filter'),
    ...chips.map(({ value }) => value),
  ];

  return (
    <View>
      <ChipRow isScrollable>
        {filter.isOverdueOnly && (
          <Chip
            isSelected
            role="checkbox"
            label={t('journal.overdue.filter')}
            trailingIcon={X}
            onPress={() => onChange({ isOverdueOnly: false })}
          />
        )}
        {chips.map(({ sheet, title, value }) => (
          <FilterChip key={sheet} title={title} value={value} onPress={() => setOpenSheet(sheet)} />
        ))}
      </ChipRow>
      {isFilterActive(filter) && (
        <View style={styles.summary}>
          <Text variant="secondary" aria-live="polite" numberOfLines={2} style={styles.summaryText}>
            {joinDetails([t('journal.entryCount', { count: resultCount }), ...activeLabels])}
          </Text>
          <Button
            variant="text"
            label={t('common.actions.clear')}
            accessibleName={t('journal.filters.clear')}
            onPress={() => onChange(EMPTY_FILTER)}
          />
        </View>
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          range={filter}
          resultCount={resultCount}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet && openSheet !== 'dates' && (
        <FacetSheet
          facet={openSheet}
          sources={sources}
          selectedKeys={filter[openSheet]}
          resultCount={resultCount}
          onChange={(keys) => onChange({ [openSheet]: keys })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summaryText: { flex: 1 },
});
