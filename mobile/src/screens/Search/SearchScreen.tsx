import { Screen } from '@/components/Screen';
import { TabBar } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { useEventSearch } from '@/queries/events';
import { useListingSearch } from '@/queries/marketplace';
import { usePeopleSearch } from '@/queries/search';
import { setSearchTab, useSearchStore, type SearchTab } from '@/store/searchStore';
import { useEffect, type ReactNode } from 'react';
import { EventCard } from '../Events/EventCard';
import { ListingCard } from '../Marketplace/ListingCard';
import { CatalogResults } from './CatalogResults';
import { PeopleResults } from './PeopleResults';
import { SearchBox } from './SearchBox';
import { SearchChips } from './SearchChips';
import { SearchStart } from './SearchStart';

const TAB_LABELS: Record<SearchTab, string> = { people: 'People', listings: 'Listings', events: 'Events' };

export function SearchScreen(): ReactNode {
  const query = useSearchStore((state) => state.query);
  const filters = useSearchStore((state) => state.filters);
  const tab = useSearchStore((state) => state.tab);
  // A lone "#" or "@" is the start of a search, not yet one.
  const isSearching = /[^#@\s]/.test(query) || Object.values(filters).some(Boolean);
  // The tabs are hidden between searches, so the next one starts on People.
  useEffect(() => {
    if (!isSearching) setSearchTab('people');
  }, [isSearching]);

  const isShown = (name: SearchTab): boolean => isSearching && tab === name;
  const input = { q: query, ...filters };
  const results = {
    people: usePeopleSearch(input, { enabled: isShown('people') }),
    listings: useListingSearch(input, { enabled: isShown('listings') }),
    events: useEventSearch(input, { enabled: isShown('events') }),
  };

  return (
    <Screen header={<TabHeader title="Crewfolk" />}>
      <SearchBox />
      <SearchChips
        queryChips={results[tab].isPlaceholderData ? [] : (results[tab].data?.firstPage?.chips ?? [])}
      />
      {isSearching ? (
        <TabBar labels={TAB_LABELS} selectedKey={tab} onSelect={setSearchTab} />
      ) : (
        <SearchStart />
      )}
      {isShown('people') && <PeopleResults results={results.people} searchQuery={query} />}
      {isShown('listings') && (
        <CatalogResults
          results={results.listings}
          pluralNoun="listings"
          renderCard={(listing) => <ListingCard listing={listing} />}
        />
      )}
      {isShown('events') && (
        <CatalogResults
          results={results.events}
          pluralNoun="events"
          renderCard={(event) => <EventCard event={event} />}
        />
      )}
    </Screen>
  );
}
