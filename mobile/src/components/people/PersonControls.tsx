import { useRelationship } from '@/queries/connections/relationships';
import { savePerson } from '@/queries/shortlists';
import { openDialog } from '@/store/dialogStore';
import { runAction, showToast } from '@/store/toastStore';
import { SPACING } from '@/theme/layout';
import type { RelatedPerson } from '@crewfolk/contract/people';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { ShortlistChooser } from '../shortlists/ShortlistChooser';
import { PersonMenuButton } from './PersonMenuButton';

function saveWithToast(person: RelatedPerson): void {
  runAction(async () => {
    const shortlistName = await savePerson(person);
    showToast(`Saved to ${shortlistName}`, [
      { label: 'Change', onPress: () => openDialog(<ShortlistChooser person={person} isMove />) },
    ]);
  });
}

export function SaveButton({
  person,
  variant = 'plain',
}: {
  person: RelatedPerson;
  variant?: 'plain' | 'outline';
}): ReactNode {
  const relationship = useRelationship(person);
  if (!relationship) return null;
  return relationship.isSaved ? (
    <IconButton
      variant={variant}
      icon="bookmark"
      label={`Saved: ${person.displayName}`}
      onPress={() => openDialog(<ShortlistChooser person={person} />)}
    />
  ) : (
    <IconButton
      variant={variant}
      icon="bookmark-outline"
      label={`Save ${person.displayName}`}
      onPress={() => saveWithToast(person)}
    />
  );
}

/** The bookmark and the menu beside a name. */
export function PersonControls({ person }: { person: RelatedPerson }): ReactNode {
  return (
    <View style={styles.controls}>
      <SaveButton person={person} />
      <PersonMenuButton person={person} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are wider than their icons, and extend into the card's padding.
  controls: { flexDirection: 'row', marginLeft: -SPACING.sm, marginRight: -12 },
});
