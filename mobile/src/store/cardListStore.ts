import type { PersonCard } from '@crewfolk/contract/people';
import { create } from 'zustand';

export interface CardList {
  people: PersonCard[];
  /** Set while the list has another page. */
  loadMore?: () => void;
}

/** The lists of cards that are mounted, by id, so that a screen above one can step through its people. */
export const useCardListStore = create<Record<string, CardList | undefined>>(() => ({}));

export function setCardList(listId: string, list: CardList | undefined): void {
  useCardListStore.setState(
    ({ [listId]: _replaced, ...others }) => (list ? { ...others, [listId]: list } : others),
    true,
  );
}

/** Returns the user's card from any mounted list, which a screen can show while their profile loads. */
export function useKnownCard(userId: string): PersonCard | undefined {
  return useCardListStore((lists) =>
    Object.values(lists)
      .flatMap((list) => list?.people ?? [])
      .find(({ id }) => id === userId),
  );
}
