import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import type { EmptyStateProps } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { PersonMenuButton } from '@/components/people/PersonMenuButton';
import { PersonRow } from '@/components/people/PersonRow';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { openSearch } from '@/navigation/actions';
import { useConnectedPeople, useFollowedPeople, useFollowers } from '@/queries/connections/lists';
import { SPACING } from '@/theme/layout';
import type { RelatedPerson } from '@crewfolk/contract/people';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

function buildEmptyState(title: string, message: string): EmptyStateProps {
  return { icon: 'people-outline', title, message, action: { label: 'Find creators', onPress: openSearch } };
}

function renderPerson({ item }: { item: RelatedPerson }): ReactElement {
  return (
    <Card role="article" aria-label={item.displayName}>
      <PersonRow person={item} trailing={<PersonMenuButton person={item} />} />
      <RelationshipButtons person={item} />
    </Card>
  );
}

export function ConnectedList(): ReactNode {
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = useConnectedPeople({ q });
  const emptyState = q
    ? buildEmptyState('No connection by that name', 'Check the spelling, or search all of Crewfolk.')
    : buildEmptyState('No connections yet', 'Connect with creators to chat and work together.');

  return (
    <View style={styles.tab}>
      <SearchField label="Search your connections" value={text} onChangeText={setText} />
      <PagedList query={query} emptyState={emptyState} renderItem={renderPerson} />
    </View>
  );
}

export function FollowList(): ReactNode {
  const [showsFollowers, setShowsFollowers] = useState(true);
  const followers = useFollowers({}, { enabled: showsFollowers });
  const followedPeople = useFollowedPeople({}, { enabled: !showsFollowers });
  const query = showsFollowers ? followers : followedPeople;
  const emptyState = showsFollowers
    ? buildEmptyState('No followers yet', 'People you follow often follow back.')
    : buildEmptyState(
        "You don't follow anyone yet",
        'Follow creators to keep them close for your next project.',
      );

  return (
    <View style={styles.tab}>
      <ChipRow>
        <Chip
          variant="toggle"
          label="Your followers"
          isSelected={showsFollowers}
          onPress={() => setShowsFollowers(true)}
        />
        <Chip
          variant="toggle"
          label="People you follow"
          isSelected={!showsFollowers}
          onPress={() => setShowsFollowers(false)}
        />
      </ChipRow>
      <PagedList
        key={String(showsFollowers)}
        query={query}
        emptyState={emptyState}
        renderItem={renderPerson}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingTop: SPACING.sm },
});
