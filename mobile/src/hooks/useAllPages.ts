import type { PagedQuery } from '@/lib/pagedData';
import { useEffect } from 'react';

/** Loads every page of a list whose length the server limits. */
export function useAllPages({ hasNextPage, isFetching, isError, fetchNextPage }: PagedQuery<unknown>): void {
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
}
