import { PostPreview } from '@/components/instagram/PostPreview';
import { useCardList } from '@/hooks/useCardList';
import type { PagedData } from '@/lib/pagedData';
import type { LinkedPost } from '@crewfolk/contract/instagram';
import { NO_CREATORS_MESSAGE, type PeoplePage, type SearchInput } from '@crewfolk/contract/search';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDeferredValue, type ReactNode } from 'react';
import { ResultList } from './ResultList';
import { ResultRow } from './ResultRow';
import { ResultSectionHeader } from './ResultSectionHeader';
import { UnlistedHandles } from './UnlistedHandles';

interface Props {
  results: UseInfiniteQueryResult<PagedData<PeoplePage>>;
  input: SearchInput;
}

function describeEmptyResults(post: LinkedPost | undefined): string {
  if (!post) return NO_CREATORS_MESSAGE;
  return post.status === 'pending'
    ? 'Looking for the people who made it…'
    : 'Nobody on Crewfolk shows this post yet.';
}

export function PeopleResults({ results, input }: Props): ReactNode {
  const listId = useCardList(results);
  // A new query's request starts after the render, which therefore leaves the previous rows for later.
  const searchQuery = useDeferredValue(input.q);
  const { items = [], firstPage } = results.data ?? {};
  const { post, unlistedHandles = [] } = firstPage ?? {};

  return (
    <ResultList
      results={results}
      input={input}
      noResultsMessage={describeEmptyResults(post)}
      header={post && <PostPreview post={post} />}
      footer={<UnlistedHandles handles={unlistedHandles} />}
      renderResult={(person, previousPerson) => (
        <>
          {person.section?.title !== previousPerson?.section?.title && (
            <ResultSectionHeader section={person.section} results={items} />
          )}
          <ResultRow person={person} searchQuery={searchQuery} listId={listId} />
        </>
      )}
    />
  );
}
