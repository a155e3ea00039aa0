import { PersonCardView } from '@/components/people/PersonCardView';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { SectionHeader } from '@/components/SectionHeader';
import { openProfile } from '@/navigation/actions';
import { saveRecentQuery, submitSearch } from '@/store/searchStore';
import type { PersonResult, ResultSection } from '@crewfolk/contract/search';
import { memo, type ReactNode } from 'react';

interface Props {
  person: PersonResult;
  startsSection: boolean;
  searchQuery: string;
  onOpenWork: (person: PersonResult) => void;
}

function ResultSectionHeader({ title, moreQuery }: ResultSection): ReactNode {
  function showMore(query: string): void {
    // The crew search goes to the recent searches, so the user can return to it.
    saveRecentQuery();
    submitSearch(query);
  }
  const action = moreQuery
    ? { label: 'More', accessibilityLabel: `More ${title}`, onPress: () => showMore(moreQuery) }
    : null;
  return <SectionHeader title={title} action={action} />;
}

export const ResultRow = memo(function ResultRow({
  person,
  startsSection,
  searchQuery,
  onOpenWork,
}: Props): ReactNode {
  function handleOpenProfile(): void {
    saveRecentQuery();
    openProfile(person.id, searchQuery);
  }
  return (
    <>
      {startsSection && person.section && <ResultSectionHeader {...person.section} />}
      <PersonCardView
        person={person}
        matches={person.matches}
        onOpenProfile={handleOpenProfile}
        onOpenWork={() => onOpenWork(person)}
      >
        <RelationshipDetails person={person} />
        <RelationshipButtons person={person} searchQuery={searchQuery} />
      </PersonCardView>
    </>
  );
});
