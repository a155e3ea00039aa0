import type { PagedQuery } from '@/api/queries';
import { PagedList } from '@/components/PagedList';
import { SectionHeader } from '@/components/SectionHeader';
import type { CatalogResult } from '@crewfolk/contract/catalog';
import type { SearchInput } from '@crewfolk/contract/search';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

interface Props<Item> {
  results: PagedQuery<CatalogResult<Item>>;
  input: SearchInput;
  pluralNoun: string;
  renderCard: (item: Item) => ReactNode;
}

/** The Listings or Events tab of a search. */
export function CatalogResults<Item extends { id: string }>({
  results,
  input,
  pluralNoun,
  renderCard,
}: Props<Item>): ReactNode {
  const listRef = useRef<FlashListRef<CatalogResult<Item>>>(null);
  const { q, discipline, city } = input;
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [q, discipline, city]);
  const firstNearMiss = results.data?.items.find((item) => item.isNearMiss);

  return (
    <PagedList
      ref={listRef}
      query={results}
      emptyState={{ icon: 'search-outline', message: `No ${pluralNoun} match. Try fewer words or filters.` }}
      renderItem={({ item }) => (
        <>
          {item === firstNearMiss && <SectionHeader title="Close matches" />}
          {renderCard(item)}
        </>
      )}
    />
  );
}
