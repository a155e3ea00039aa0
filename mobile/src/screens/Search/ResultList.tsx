import { PagedList } from '@/components/PagedList';
import type { PagedData } from '@/lib/pagedData';
import type { SearchInput, SearchPage } from '@crewfolk/contract/search';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { getActionButton, SearchNote } from './SearchNote';

export type SearchResults<Item> = UseInfiniteQueryResult<PagedData<SearchPage<Item>>>;

interface Props<Item> {
  results: SearchResults<Item>;
  input: SearchInput;
  noResultsMessage: string;
  header?: ReactNode;
  footer?: ReactNode;
  renderResult: (item: Item, previousItem: Item | undefined) => ReactElement;
}

/** One tab of a search: its results, with the server's note above them or in their place. */
export function ResultList<Item extends { id: string }>({
  results,
  input,
  noResultsMessage,
  header,
  footer,
  renderResult,
}: Props<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { q, ...filters } = input;
  const inputKey = JSON.stringify(input);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [inputKey]);

  const { items = [], firstPage } = results.data ?? {};
  const hasFilters = Object.values(filters).some(Boolean);
  const action = firstPage?.action ?? (hasFilters ? { type: 'clearFilters' } : undefined);
  return (
    <PagedList
      ref={listRef}
      query={results}
      emptyState={{
        icon: 'search-outline',
        message: firstPage?.message ?? noResultsMessage,
        action: action && getActionButton(action),
      }}
      ListHeaderComponent={
        <>
          {header}
          {firstPage && items.length > 0 && <SearchNote {...firstPage} />}
        </>
      }
      trailingContent={footer}
      renderItem={({ item, index }) => renderResult(item, items[index - 1])}
    />
  );
}
