import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/src/core/dates';
import { useIsOnline } from '@/src/stores/syncStatus';

import { searchDevice, searchServer } from './registerQueries';
import type { RegisterFilters, RegisterPage } from './types';

const DEBOUNCE_MS = 200;

export interface RegisterSearch {
  /** All loaded pages. The previous search's result stays until the next one arrives. */
  result: RegisterPage | undefined;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

function getNextOffset(lastPage: RegisterPage, pages: RegisterPage[]): number | undefined {
  const loadedCount = pages.reduce((count, page) => count + page.items.length, 0);
  return lastPage.items.length > 0 && loadedCount < lastPage.totalCount ? loadedCount : undefined;
}

export function useRegisterSearch(typedFilters: RegisterFilters): RegisterSearch {
  const isOnline = useIsOnline();
  const typedQuery = typedFilters.query?.trim() ?? '';
  const filters = { ...typedFilters, query: useDebouncedText(typedQuery) };
  const search = useInfiniteQuery({
    queryKey: ['register', 'search', filters, isOnline],
    queryFn: ({ pageParam, signal }) =>
      isOnline ? searchServer(filters, pageParam, signal) : searchDevice(filters),
    initialPageParam: 0,
    getNextPageParam: getNextOffset,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    staleTime: ({ state }) => (state.data?.pages[0]?.isOffline ? 0 : 10 * MINUTE_MS),
  });
  const pages = search.data?.pages ?? [];

  return {
    result: pages[0] && { ...pages[0], items: pages.flatMap((page) => page.items) },
    error: search.error,
    hasMore: search.hasNextPage,
    isLoadingMore: search.isFetchingNextPage,
    loadMore: () => void search.fetchNextPage(),
    retry: () => void search.refetch(),
  };
}
