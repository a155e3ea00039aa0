import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { usePeopleQuery } from '@/hooks/relationships/queries';
import { useSearchStore } from '@/store/searchStore';
import { searchRoutes } from '@crewfolk/contract/search';
import type { ReactNode } from 'react';
import { PeopleResults } from './PeopleResults';
import { SearchBox } from './SearchBox';
import { SearchChips } from './SearchChips';
import { SearchStart } from './SearchStart';

export function SearchScreen(): ReactNode {
  const query = useSearchStore((state) => state.query);
  const filters = useSearchStore((state) => state.filters);
  // A lone "#" or "@" is the start of a search, not yet one.
  const isSearching = /[^#@\s]/.test(query) || Object.values(filters).some(Boolean);
  const results = usePeopleQuery(
    searchRoutes.searchPeople,
    { q: query, ...filters },
    { enabled: isSearching, keepsPreviousData: isSearching },
  );

  return (
    <Screen header={<TabHeader title="Crewfolk" />}>
      <SearchBox />
      <SearchChips queryChips={results.data?.firstPage?.chips ?? []} />
      {isSearching ? (
        <PeopleResults results={results} searchQuery={query} filters={filters} />
      ) : (
        <SearchStart />
      )}
    </Screen>
  );
}
