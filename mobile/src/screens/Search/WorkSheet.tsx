import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { PersonRow } from '@/components/people/PersonRow';
import { RelationshipButtons } from '@/components/people/RelationshipButtons';
import { RelationshipDetails } from '@/components/people/RelationshipDetails';
import { QueryView } from '@/components/QueryView';
import { SampleGrid } from '@/components/samples/SampleGrid';
import { useProfile } from '@/queries/profiles';
import { SPACING } from '@/theme/layout';
import type { PersonCard } from '@crewfolk/contract/people';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  person: PersonCard;
  searchQuery: string;
  onClose: () => void;
}

/** A person's work and the card's buttons, over the results. */
export function WorkSheet({ person, searchQuery, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useProfile({ id: person.id });

  // A sheet floats above every screen, so it hides while the viewer or a profile is open, and returns after.
  if (!isFocused) return null;
  function handleClose(): void {
    if (navigation.isFocused()) onClose();
  }

  return (
    <Sheet label={`Work by ${person.displayName}`} onClose={handleClose}>
      <View style={styles.header}>
        <PersonRow
          person={person}
          trailing={<IconButton variant="plain" icon="close" label="Close" onPress={onClose} />}
        />
        <RelationshipDetails person={person} />
        <RelationshipButtons person={person} searchQuery={searchQuery} />
      </View>
      <QueryView query={profile}>
        {({ samples }) => (
          <BottomSheetScrollView contentContainerStyle={styles.grid}>
            <SampleGrid samples={samples} />
          </BottomSheetScrollView>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  grid: { padding: SPACING.md, paddingTop: SPACING.sm },
});
