import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/src/components/Card';
import { SearchField } from '@/src/components/form/SearchField';
import { OptionRow } from '@/src/components/ListRow';
import { Sheet } from '@/src/components/overlays/Sheet';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { Text } from '@/src/components/Text';
import { matchesQuery } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { useEntries } from '@/src/stores/records';

import { listFacetOptions, type Facet, type FacetOption, type FacetSources } from './facets';
import { FilterSheetFooter } from './FilterSheetFooter';

interface FacetSheetProps {
  facet: Facet;
  sources: FacetSources;
  selectedKeys: readonly string[];
  resultCount: number;
  onChange: (keys: string[]) => void;
  onClose: () => void;
}

/** Above this many options the sheet is tall, virtualised and searchable. */
const MAX_SHORT_LIST_LENGTH = 7;

export function FacetSheet({
  facet,
  sources,
  selectedKeys,
  resultCount,
  onChange,
  onClose,
}: FacetSheetProps): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const [query, setQuery] = useState('');
  const options = listFacetOptions(facet, entries, sources);
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  function renderOption({ key, label, icon, isNested, entryCount }: FacetOption): ReactNode {
    const isSelected = selectedKeys.includes(key);
    return (
      <View key={key} style={isNested && styles.nested}>
        <OptionRow
          role="checkbox"
          icon={icon}
          title={label}
          subtitle={entryCount && t('journal.entryCount', { count: entryCount })}
          isSelected={isSelected}
          onPress={() =>
            onChange(
              isSelected
                ? selectedKeys.filter((selectedKey) => selectedKey !== key)
                : [...selectedKeys, key],
            )
          }
        />
      </View>
    );
  }

  return (
    <Sheet
      isOpen
      title={t(`journal.filters.facets.${facet}`)}
      isScrollable={!isLongList}
      toolbar={
        isLongList && (
          <SearchField label={t('common.actions.search')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        <FilterSheetFooter
          resultCount={resultCount}
          onClear={selectedKeys.length > 0 ? () => onChange([]) : undefined}
          onClose={onClose}
        />
      }
      onClose={onClose}
    >
      {isLongList && (
        <RowList
          sections={[{ rows: options.filter(({ label }) => matchesQuery(label, query)) }]}
          getRowKey={({ key }) => key}
          scrollResetKey={query}
          renderRow={renderOption}
          empty={<EmptyState illustration="search" title={t('journal.noResults.title')} />}
        />
      )}
      {!isLongList && options.length > 0 && <RowCard>{options.map(renderOption)}</RowCard>}
      {options.length === 0 && <Text color="textSecondary">{t('journal.filters.noOptions')}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({ nested: { paddingLeft: SPACING.lg } });
