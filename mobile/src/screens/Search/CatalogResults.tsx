import { SectionHeader } from '@/components/SectionHeader';
import type { CatalogResult } from '@crewfolk/contract/catalog';
import type { SearchInput } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { ResultList, type SearchResults } from './ResultList';

interface Props<Item> {
  results: SearchResults<CatalogResult<Item>>;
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
  return (
    <ResultList
      results={results}
      input={input}
      noResultsMessage={`No ${pluralNoun} match. Try fewer words or filters.`}
      renderResult={(item, previousItem) => (
        <>
          {item.isNearMiss && !previousItem?.isNearMiss && <SectionHeader title="Close matches" />}
          {renderCard(item)}
        </>
      )}
    />
  );
}
