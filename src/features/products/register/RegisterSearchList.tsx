import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';

import { REGISTER_TYPE_NAMES } from './productTypes';
import { EMPTY_SELECTION, RegisterFilterBar } from './RegisterFilterBar';
import { RegisterRow } from './RegisterRow';
import { EditionNote, OfflineNotice, SearchProgress } from './RegisterStatus';
import { useRegisterSearch } from './useRegisterSearch';

interface NoResultsProps {
  query: string;
  isOffline: boolean;
  /** Undefined when no filter is set. */
  onClearFilters?: () => void;
}

function NoResults({ query, isOffline, onClearFilters }: NoResultsProps): ReactNode {
  const { t } = useTranslation();
  const onlineMessageKey = onClearFilters ? 'noFilteredResultsMessage' : 'noResultsMessage';
  return (
    <EmptyState
      illustration={isOffline ? 'cloud' : 'search'}
      title={t('products.register.noResultsTitle')}
      message={t(`products.register.${isOffline ? 'noOfflineResultsMessage' : onlineMessageKey}`)}
    >
      {onClearFilters ? (
        <Button
          variant="soft"
          label={t('products.register.clearFilters')}
          onPress={onClearFilters}
        />
      ) : (
        <Button
          variant="soft"
          label={t('products.mine.addOwn')}
          onPress={() => router.push({ pathname: '/products/new', params: { name: query } })}
        />
      )}
    </EmptyState>
  );
}

export function RegisterSearchList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const { crop, type } = selection;
  const search = useRegisterSearch({
    query,
    crops: crop ? [crop] : undefined,
    type: type ? REGISTER_TYPE_NAMES[type] : undefined,
  });
  const { result } = search;
  const count = result?.totalCount ?? 0;

  return (
    <RowList
      scrollResetKey={query}
      sections={[{ title: t('products.register.count', { count }), rows: result?.items ?? [] }]}
      getRowKey={(product) => product.registerId}
      renderRow={(product) => (
        <RegisterRow
          product={product}
          query={query}
          onPress={() => router.push(`/register/${product.registerId}`)}
        />
      )}
      header={
        <>
          <RegisterFilterBar selection={selection} onChange={setSelection} />
          <OfflineNotice search={search} />
          <EditionNote edition={result?.edition} />
        </>
      }
      footer={
        result?.items.length === 0 && !search.error ? (
          <NoResults
            query={query}
            isOffline={result.isOffline}
            onClearFilters={crop || type ? () => setSelection(EMPTY_SELECTION) : undefined}
          />
        ) : (
          <SearchProgress search={search} />
        )
      }
    />
  );
}
