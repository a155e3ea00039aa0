import { PLACEHOLDER_DELAY_MS } from '@/components/PlaceholderOverlay';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { TabBar } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsProlonged } from '@/hooks/useIsProlonged';
import { useEventSearch } from '@/queries/events';
import { useListingSearch } from '@/queries/marketplace';
import { usePeopleSearch } from '@/queries/search';
import { endSearch, setSearchTab, useSearchStore, type SearchTab } from '@/store/searchStore';
import { SPACING } from '@/theme/layout';
import { findPostLinks } from '@crewfolk/contract/instagram/posts';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCard } from '../Events/EventCard';
import { ListingCard } from '../Marketplace/ListingCard';
import { CatalogResults } from './CatalogResults';
import { PeopleResults } from './PeopleResults';
import { SearchBox } from './SearchBox';
import { SearchChips } from './SearchChips';
import { SearchStart } from './SearchStart';

const TAB_LABELS: Record<SearchTab, string> = { people: 'People', listings: 'Listings', events: 'Events' };

// A screen shows three people, and a smaller response arrives sooner.
const FIRST_PAGE_SIZE = 8;

/** A lone "#" or "@" is the start of a search, not yet one. */
const isSearchText = (text: string): boolean => /[^#@\s]/.test(text);

export function SearchScreen(): ReactNode {
  const query = useSearchStore((state) => state.query);
  const filters = useSearchStore((state) => state.filters);
  // A post leads to people only.
  const isPostLookup = findPostLinks(query).length > 0;
  const tab = useSearchStore((state) => (isPostLookup ? 'people' : state.tab));
  const hasFilters = Object.values(filters).some(Boolean);
  // The layout changes at the first key, so that the request need not wait for it.
  const isSearching = useSearchStore(({ text }) => isSearchText(text)) || hasFilters;
  const hasQuery = isSearchText(query) || hasFilters;
  // The tabs are hidden between searches, so the next one starts on People.
  useEffect(() => {
    if (!isSearching) setSearchTab('people');
  }, [isSearching]);

  useBackButton(endSearch, useIsFocused() && isSearching);

  const isEditingLink = useSearchStore((state) => state.isEditingLink);
  const isShown = (name: SearchTab): boolean => isSearching && !isEditingLink && tab === name;
  const input = { q: query, ...filters };
  const results = {
    people: usePeopleSearch(
      { ...input, limit: isPostLookup ? undefined : FIRST_PAGE_SIZE },
      { enabled: hasQuery && isShown('people') },
    ),
    listings: useListingSearch(input, { enabled: hasQuery && isShown('listings') }),
    events: useEventSearch(input, { enabled: hasQuery && isShown('events') }),
  };
  const areChipsOutdated = useIsProlonged(results[tab].isPlaceholderData, PLACEHOLDER_DELAY_MS);

  return (
    <Screen header={isSearching ? <View style={styles.headerGap} /> : <TabHeader title="Crewfolk" />}>
      <SearchBox isSearching={isSearching} />
      <SearchChips
        hidesUnsetFilters={isPostLookup}
        isSearching={isSearching}
        queryChips={areChipsOutdated ? [] : (results[tab].data?.firstPage?.chips ?? [])}
      />
      {!isSearching && <SearchStart />}
      {isSearching && !isPostLookup && (
        <TabBar labels={TAB_LABELS} selectedKey={tab} onSelect={setSearchTab} />
      )}
      {isEditingLink && <Skeleton />}
      {isShown('people') && <PeopleResults results={results.people} input={input} />}
      {isShown('listings') && (
        <CatalogResults
          results={results.listings}
          input={input}
          pluralNoun="listings"
          renderCard={(listing) => <ListingCard listing={listing} />}
        />
      )}
      {isShown('events') && (
        <CatalogResults
          results={results.events}
          input={input}
          pluralNoun="events"
          renderCard={(event) => <EventCard event={event} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerGap: { height: SPACING.sm },
});
