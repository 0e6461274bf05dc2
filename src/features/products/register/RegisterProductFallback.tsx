import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/states/EmptyState';
import { ErrorState } from '@/src/components/states/ErrorState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';

import { isNotFoundError } from './registerQueries';

/** Fills a screen whose register product is loading, missing or unreachable. */
export function RegisterProductFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) return <SkeletonRows />;
  if (!isNotFoundError(query.error))
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      illustration="search"
      title={t('products.register.missingTitle')}
      message={t('products.register.missingMessage')}
    >
      <Button
        variant="soft"
        label={t('products.register.openProducts')}
        onPress={() => router.dismissTo('/products')}
      />
    </EmptyState>
  );
}
