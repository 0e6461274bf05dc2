import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/src/components/states/ErrorState';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';

import type { MonthGridProps } from './MonthGrid';

/** Keeps react-native-calendars and its dependencies, about 100 kB, out of the first web load. */
export function DeferredMonthGrid(props: MonthGridProps): ReactNode {
  // Unlike React.lazy, a query can repeat a failed download.
  const {
    data: MonthGrid,
    error,
    refetch,
  } = useQuery({
    queryKey: ['monthGridModule'],
    queryFn: async () => (await import('./MonthGrid')).MonthGrid,
    staleTime: Infinity,
    // The service worker has the file, also while the browser is offline.
    networkMode: 'always',
  });
  if (MonthGrid) return <MonthGrid {...props} />;
  return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows rowCount={5} />;
}
