// The shapes that every resource's hooks share.
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ApiError } from './ApiError';
import { callApi } from './client';
import { keepFirstPage, refreshQueries } from './queryClient';

export type Mutation<Variables = void, Result = unknown> = UseMutationResult<
  Result,
  ApiError,
  Variables
>;

interface MutationEffects {
  /** The query whose data the response replaces. */
  resultKey?: QueryKey;
  /** The queries that are refetched before the mutation resolves. */
  staleKeys?: QueryKey[];
}

export function useApiMutation<Variables, Result>(
  request: (variables: Variables) => Promise<{ data: Result }>,
  { resultKey, staleKeys = [] }: MutationEffects = {},
): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => callApi(() => request(variables)),
    async onSuccess(result) {
      if (resultKey) {
        await queryClient.cancelQueries({ queryKey: resultKey });
        queryClient.setQueryData(resultKey, result);
      }
      await refreshQueries(queryClient, staleKeys);
    },
  });
}

export interface PagedList<Item> {
  items: Item[];
  /** The first page is loading, and there is nothing to show. */
  isLoading: boolean;
  /** The first page failed, and there is nothing to show. `refresh` retries. */
  error: ApiError | null;
  isRefreshing: boolean;
  /** Never rejects. */
  refresh(): Promise<void>;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMoreError: ApiError | null;
  /** Does nothing while a page is loading, or after the last page. */
  loadMore(): void;
}

export function useRefresh(
  reload: () => Promise<unknown>,
): Pick<PagedList<unknown>, 'isRefreshing' | 'refresh'> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    async refresh() {
      setIsRefreshing(true);
      await reload();
      setIsRefreshing(false);
    },
  };
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, queryClient: QueryClient): Promise<Page<Item>>;
  enabled?: boolean;
  gcTime?: number;
}

export function usePagedList<Item>({
  fetchPage,
  ...options
}: PagedListOptions<Item>): PagedList<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined, queryClient),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
  });
  const { data, error, hasNextPage, isFetchingNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);
  const refreshState = useRefresh(() => {
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      options.queryKey,
      pagedData => pagedData && keepFirstPage(pagedData),
    );
    return query.refetch();
  });

  return {
    ...refreshState,
    items,
    isLoading: query.isLoading,
    error: data ? null : error,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMoreError: query.isFetchNextPageError ? error : null,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
