import { Card } from '@/components/Card';
import { PersonCardView } from '@/components/people/PersonCardView';
import { PersonControls } from '@/components/people/PersonControls';
import { PersonIdentity } from '@/components/people/PersonIdentity';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { openProfile, openViewer } from '@/navigation/actions';
import { useCurrentUser } from '@/queries/session/currentUser';
import { saveRecentQuery } from '@/store/searchStore';
import { CREDITS_HEADING, type PersonResult } from '@crewfolk/contract/search';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  person: PersonResult;
  searchQuery: string | undefined;
  listId: string;
}

export const ResultRow = memo(function ResultRow({ person, searchQuery, listId }: Props): ReactNode {
  const { id, displayName, matches, section } = person;
  const isOther = useCurrentUser().id !== id;

  function handleOpenProfile(): void {
    saveRecentQuery();
    openProfile(id, searchQuery);
  }

  function handleOpenSample(sampleId: string): void {
    saveRecentQuery();
    openViewer({ userId: id, sampleId, searchQuery, listId });
  }

  if (section?.title === CREDITS_HEADING) {
    return (
      <Card role="article" aria-label={displayName} style={styles.compactCard}>
        <PersonIdentity person={person} matches={matches} onPress={handleOpenProfile}>
          {isOther && <RelationshipButtons person={person} searchQuery={searchQuery} layout="connection" />}
        </PersonIdentity>
      </Card>
    );
  }
  return (
    <PersonCardView
      person={person}
      matches={matches}
      onOpenProfile={handleOpenProfile}
      onOpenSample={handleOpenSample}
      controls={isOther && <PersonControls person={person} />}
      buttons={isOther && <RelationshipButtons person={person} searchQuery={searchQuery} layout="inline" />}
    >
      <RelationshipDetails person={person} />
    </PersonCardView>
  );
});

const styles = StyleSheet.create({
  compactCard: { padding: 12 },
});
