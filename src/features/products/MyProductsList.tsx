import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { FLOATING_BUTTON_CLEARANCE } from '@/src/components/FloatingButton';
import { RowList } from '@/src/components/RowList';
import { EmptyState } from '@/src/components/states/EmptyState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { StockBadge } from '@/src/features/purchases/StockBadge';
import { useSyncRefreshControl } from '@/src/features/sync/useSyncRefreshControl';
import { useMyProducts } from '@/src/stores/records';
import { useAreRecordsComplete } from '@/src/stores/syncStatus';

import { MyProductRow } from './MyProductRow';
import { PRODUCT_KINDS, searchMyProducts } from './myProducts';

interface MyProductsListProps {
  query: string;
  onSearchRegister: () => void;
}

export function MyProductsList({ query, onSearchRegister }: MyProductsListProps): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useSyncRefreshControl();
  const products = useMyProducts();
  const areRecordsComplete = useAreRecordsComplete();
  const matches = searchMyProducts(products, query);
  const isFirstUse = products.length === 0;

  const emptyState = (
    <EmptyState
      illustration={isFirstUse ? 'sprayer' : 'search'}
      title={t(isFirstUse ? 'products.mine.emptyTitle' : 'products.mine.noResultsTitle')}
      message={t(isFirstUse ? 'products.mine.emptyMessage' : 'products.mine.noResultsMessage')}
    >
      <Button
        variant={isFirstUse ? 'primary' : 'soft'}
        icon={Search}
        label={t('products.mine.searchRegister')}
        onPress={onSearchRegister}
      />
      <Button
        variant="text"
        label={t('products.mine.addOwn')}
        onPress={() => router.push({ pathname: '/products/new', params: { name: query } })}
      />
    </EmptyState>
  );

  return (
    <RowList
      scrollResetKey={query}
      sections={PRODUCT_KINDS.map((kind) => ({
        title: t(`products.kindGroups.${kind}`),
        rows: matches.filter((product) => product.kind === kind),
      }))}
      getRowKey={(product) => product.id}
      renderRow={(product) => (
        <MyProductRow
          product={product}
          query={query}
          badge={<StockBadge product={product} />}
          onPress={() => router.push(`/products/${product.id}`)}
        />
      )}
      empty={areRecordsComplete ? emptyState : <SkeletonRows />}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      refreshControl={refreshControl}
    />
  );
}
