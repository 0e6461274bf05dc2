import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { Chip, ChipRow } from '@/src/components/Chip';
import { SearchField } from '@/src/components/form/SearchField';
import { Screen } from '@/src/components/layout/Screen';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { useFormatter } from '@/src/core/formatter';
import { searchThreats, THREAT_KINDS } from '@/src/domain/threats';

import { ThreatRow } from './ThreatRow';

const KIND_FILTERS = ['all', ...THREAT_KINDS] as const;

export function ThreatsScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<(typeof KIND_FILTERS)[number]>('all');
  const threats = searchThreats(query, language).filter(
    ({ kind }) => kindFilter === 'all' || kind === kindFilter,
  );

  function clearSearch(): void {
    setQuery('');
    setKindFilter('all');
  }

  const noResults = (
    <EmptyState
      illustration="search"
      title={t('threats.noResultsTitle')}
      message={t('threats.noResultsMessage')}
    >
      <Button variant="soft" label={t('threats.clearSearch')} onPress={clearSearch} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('threats.title')}
      isScrollable={false}
      toolbar={
        <>
          <SearchField label={t('threats.search')} value={query} onChangeText={setQuery} />
          <ChipRow isScrollable>
            {KIND_FILTERS.map((kind) => (
              <Chip
                key={kind}
                role="radio"
                label={t(`threats.kindFilter.${kind}`)}
                isSelected={kind === kindFilter}
                onPress={() => setKindFilter(kind)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <RowList
        scrollResetKey={`${kindFilter}/${query}`}
        sections={[{ rows: threats }]}
        getRowKey={(threat) => threat.id}
        renderRow={(threat) => (
          <ThreatRow
            threat={threat}
            query={query}
            onPress={() => router.push(`/threats/${threat.id}`)}
          />
        )}
        empty={noResults}
      />
    </Screen>
  );
}
