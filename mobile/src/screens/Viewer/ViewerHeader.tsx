import { AppText } from '@/components/AppText';
import { HeaderBar } from '@/components/HeaderBar';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/navigation/actions';
import { useCardListStore } from '@/store/cardListStore';
import type { PersonCard } from '@crewfolk/contract/people';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePrefetchedWork } from './usePrefetchedWork';

interface Props {
  userId: string;
  listId: string | undefined;
  onSelect: (person: PersonCard) => void;
}

/** The next page of the list is loaded when this few people remain. */
const PRELOAD_DISTANCE = 3;

export function ViewerHeader({ userId, listId = '', onSelect }: Props): ReactNode {
  const { people = [], loadMore } = useCardListStore((lists) => lists[listId]) ?? {};
  const index = people.findIndex(({ id }) => id === userId);
  const [previousPerson, nextPerson] = [people[index - 1], people[index + 1]];

  const isNearEnd = people.length - index <= PRELOAD_DISTANCE;
  useEffect(() => {
    if (isNearEnd) loadMore?.();
  }, [isNearEnd, loadMore]);
  usePrefetchedWork(nextPerson?.id ?? userId);

  return (
    <HeaderBar>
      <IconButton icon="close" label="Close" onPress={goBack} />
      {people.length > 1 && (
        <>
          <AppText variant="detail" color="secondary" isCentered style={styles.position}>
            {index >= 0 && `${index + 1} of ${people.length}${loadMore ? '+' : ''} people`}
          </AppText>
          <IconButton
            icon="chevron-back"
            label="Previous person"
            isRepeatable
            isDisabled={!previousPerson}
            onPress={() => previousPerson && onSelect(previousPerson)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next person"
            isRepeatable
            isDisabled={!nextPerson}
            onPress={() => nextPerson && onSelect(nextPerson)}
          />
        </>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  position: { flex: 1 },
});
