import { NO_CREATORS_MESSAGE, type PersonResult } from '@crewfolk/contract/search';
import { useState, type ReactNode } from 'react';
import { ResultList, type SearchResults } from './ResultList';
import { ResultRow } from './ResultRow';
import { WorkSheet } from './WorkSheet';

interface Props {
  results: SearchResults<PersonResult>;
  searchQuery: string;
}

export function PeopleResults({ results, searchQuery }: Props): ReactNode {
  const [sheetPerson, setSheetPerson] = useState<PersonResult | null>(null);
  return (
    <>
      <ResultList
        results={results}
        noResultsMessage={NO_CREATORS_MESSAGE}
        renderResult={(person, previousPerson) => (
          <ResultRow
            person={person}
            startsSection={person.section?.title !== previousPerson?.section?.title}
            searchQuery={searchQuery}
            onOpenWork={setSheetPerson}
          />
        )}
      />
      {sheetPerson && (
        <WorkSheet person={sheetPerson} searchQuery={searchQuery} onClose={() => setSheetPerson(null)} />
      )}
    </>
  );
}
