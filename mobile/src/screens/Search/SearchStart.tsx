import { Chip, ChipGroup, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { shareInvitation } from '@/components/people/profileLinks';
import { QueryView } from '@/components/QueryView';
import { SectionHeader } from '@/components/SectionHeader';
import { ShortlistRow } from '@/components/shortlists/ShortlistRow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { navigationRef } from '@/navigation/actions';
import { submitSearch, useSearchStart } from '@/queries/search';
import { useCurrentUser } from '@/queries/session/currentUser';
import { useShortlists } from '@/queries/shortlists';
import { clearRecentQueries, useRecentQueryStore } from '@/store/recentQueryStore';
import { SPACING } from '@/theme/layout';
import type { SearchStartData } from '@crewfolk/contract/search';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { CardPrompt } from './CardPrompt';
import { PeopleCarousel } from './PeopleCarousel';

const SHOWN_SHORTLIST_COUNT = 2;

function RecentSearches(): ReactNode {
  const { recentQueries } = useRecentQueryStore();
  if (recentQueries.length === 0) return null;
  return (
    <ChipRow>
      {recentQueries.map((query) => (
        <Chip
          key={query}
          variant="soft"
          icon="time-outline"
          label={query}
          onPress={() => submitSearch(query)}
        />
      ))}
      <Chip label="Clear" accessibilityLabel="Clear recent searches" onPress={clearRecentQueries} />
    </ChipRow>
  );
}

function RecentShortlists(): ReactNode {
  const shortlists = useShortlists({}).data?.items.slice(0, SHOWN_SHORTLIST_COUNT) ?? [];
  if (shortlists.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Your shortlists"
        action={{
          label: 'All',
          accessibilityLabel: 'All shortlists',
          onPress: () => navigationRef.navigate('Shortlists'),
        }}
      />
      <View style={styles.rows}>
        {shortlists.map((shortlist) => (
          <ShortlistRow key={shortlist.id} shortlist={shortlist} />
        ))}
      </View>
    </View>
  );
}

function Suggestions({ items, nearbyCity, examples, newWork }: SearchStartData): ReactNode {
  const user = useCurrentUser();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="You're the first one here"
        message="Invite the people you make things with, and they will show up in Search."
        action={{ label: 'Invite someone', icon: 'share-outline', onPress: () => shareInvitation(user) }}
      />
    );
  }
  return (
    <>
      <PeopleCarousel
        title={nearbyCity ? `Near ${nearbyCity}` : 'On Crewfolk'}
        action={
          nearbyCity
            ? {
                label: 'More',
                accessibilityLabel: `More near ${nearbyCity}`,
                onPress: () => submitSearch('near me'),
              }
            : null
        }
        entries={items.map((person) => ({ person, sample: person.samples[0] }))}
      />
      <PeopleCarousel title="New work from people you follow" entries={newWork} />
      {examples.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title="Try a search" />
          <ChipGroup>
            {examples.map((query) => (
              <Chip key={query} label={query} onPress={() => submitSearch(query)} />
            ))}
          </ChipGroup>
        </View>
      )}
    </>
  );
}

/** What Search shows until there is a query. */
export function SearchStart(): ReactNode {
  // Search is mounted under any screen that a link opens, whose pictures must load first.
  const query = useSearchStart({}, { enabled: useIsFocused() });
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <RecentSearches />
      <CardPrompt />
      <RecentShortlists />
      <QueryView query={query}>{(start) => <Suggestions {...start} />}</QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  section: { paddingHorizontal: SPACING.md },
  rows: { gap: SPACING.sm },
});
