import type { PagedQuery } from '@/lib/pagedData';
import { setCardList } from '@/store/cardListStore';
import type { PersonCard } from '@crewfolk/contract/people';
import { useEffect, useId } from 'react';

/** Publishes the query's people while the caller is mounted. Returns the `listId` that the viewer takes. */
export function useCardList({ data, hasNextPage, fetchNextPage }: PagedQuery<PersonCard>): string {
  const listId = useId();
  useEffect(() => {
    // A crew lists one person in several sections.
    const people = [...new Map(data?.items.map((person) => [person.id, person])).values()];
    setCardList(listId, {
      people,
      loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
    });
  }, [listId, data, hasNextPage, fetchNextPage]);
  useEffect(() => () => setCardList(listId, undefined), [listId]);
  return listId;
}
