import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  QueryClient,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useId, useMemo } from 'react';
import type { Db, DbOperation, Page } from '../data/database';
import type { Store } from '../data/store';
import { hasErrorCode } from '../domain/errors';
import { useStore } from './contexts';

// In every hook here, `queryKey` must contain each value that `read` closes over, and the result
// is undefined until the first read completes. A covered screen re-reads when it regains focus.

const PAGE_SIZE = 48;

export function createQueryClient(store: Store): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 10_000,
        retry: false,
        throwOnError: (error) => !hasErrorCode(error, 'recordNotFound'),
      },
    },
  });
  store.subscribe(() => void queryClient.invalidateQueries());
  return queryClient;
}

/** Keeps the previous result while a changed `queryKey` loads, so that the screen does not flash. */
export function useRead<Result>(queryKey: QueryKey, read: DbOperation<Result>): Result | undefined {
  const store = useStore();
  return useQuery({
    queryKey,
    queryFn: () => store.read(read),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  }).data;
}

/** Reads the subject of a detail screen, and closes the screen once that subject is deleted. */
export function useScreenRecord<Result>(
  queryKey: QueryKey,
  read: DbOperation<Result>,
): Result | undefined {
  const store = useStore();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data, error } = useQuery({
    queryKey,
    queryFn: () => store.read(read),
    enabled: isFocused,
  });
  const isDeleted = hasErrorCode(error, 'recordNotFound');
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  return data;
}

/** Reads once per mount and never from the cache, for a form's initial values. */
export function useInitialRead<Result>(read: DbOperation<Result>): Result | undefined {
  const store = useStore();
  return useQuery({
    queryKey: ['initialRead', useId()],
    queryFn: () => store.read(read),
    staleTime: 'static',
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export interface PagedRows<Row> {
  rows: Row[] | undefined;
  loadNextPage(): void;
}

export function usePagedRead<Row>(
  queryKey: QueryKey,
  read: (db: Db, page: Page) => Promise<Row[]>,
): PagedRows<Row> {
  const store = useStore();
  const { data, hasNextPage, isRefetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      store.read((db) => read(db, { offset: pageParam, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return {
    rows: useMemo(() => data?.pages.flat(), [data]),
    loadNextPage() {
      if (!hasNextPage) return;
      const request = fetchNextPage({ cancelRefetch: false });
      // During a refetch, that call only waits for the refetch.
      if (isRefetching) void request.then(() => fetchNextPage({ cancelRefetch: false }));
    },
  };
}
