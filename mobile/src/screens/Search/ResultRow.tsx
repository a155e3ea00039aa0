import { PersonCardView } from '@/components/people/PersonCardView';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { SectionHeader } from '@/components/SectionHeader';
import { openProfile } from '@/navigation/actions';
import { useCurrentUser } from '@/queries/session/currentUser';
import { openCraftSearch, saveRecentQuery } from '@/store/searchStore';
import type { PersonResult, ResultSection } from '@crewfolk/contract/search';
import { memo, type ReactNode } from 'react';

interface Props {
  person: PersonResult;
  startsSection: boolean;
  searchQuery: string;
  onOpenWork: (person: PersonResult) => void;
}

// Results without a section need a heading too when they follow one.
const OTHER_MATCHES: ResultSection = { title: 'Other matches', moreQuery: null };

function ResultSectionHeader({ title, moreQuery }: ResultSection): ReactNode {
  const action = moreQuery
    ? { label: 'More', accessibilityLabel: `More ${title}`, onPress: () => openCraftSearch(moreQuery) }
    : null;
  return <SectionHeader title={title} action={action} />;
}

export const ResultRow = memo(function ResultRow({
  person,
  startsSection,
  searchQuery,
  onOpenWork,
}: Props): ReactNode {
  const isViewer = useCurrentUser().id === person.id;
  function handleOpenProfile(): void {
    saveRecentQuery();
    openProfile(person.id, searchQuery);
  }
  return (
    <>
      {startsSection && <ResultSectionHeader {...(person.section ?? OTHER_MATCHES)} />}
      <PersonCardView
        person={person}
        matches={person.matches}
        onOpenProfile={handleOpenProfile}
        onOpenWork={() => onOpenWork(person)}
      >
        <RelationshipDetails person={person} />
        {!isViewer && <RelationshipButtons person={person} searchQuery={searchQuery} />}
      </PersonCardView>
    </>
  );
});
