import { IconText } from '@/components/IconText';
import { PersonCardView } from '@/components/people/PersonCardView';
import { SectionHeader } from '@/components/SectionHeader';
import { listCardParts } from '@/lib/cardParts';
import { convertToTile } from '@/lib/samples';
import { openProfile } from '@/navigation/actions';
import { useOwnProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { SPACING } from '@/theme/layout';
import { profileRoutes, type ProfileChanges } from '@crewfolk/contract/profiles';
import { validateInput } from '@crewfolk/contract/validation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

/** Normalizes each field by itself, so one invalid field does not hide the others from the preview. */
function getValidChanges(values: Record<string, unknown>): ProfileChanges {
  return Object.entries(values).reduce<ProfileChanges>(
    (changes, [name, value]) => ({
      ...changes,
      ...validateInput(profileRoutes.updateMe.schema, { [name]: value }).value,
    }),
    {},
  );
}

/** The user's own search card, as the surrounding form would make it, and what it lacks. */
export function DiscoveryPreview(): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const samples = useOwnProfile().data?.samples ?? [];
  const card = {
    ...user,
    ...getValidChanges(useWatch()),
    samples: samples.map(convertToTile),
    sampleCount: samples.length,
  };
  const hints = listCardParts(card, samples).flatMap(({ isPresent, hint }) => (isPresent ? [] : hint));

  return (
    <View style={styles.section}>
      <SectionHeader title="How people find you" />
      <PersonCardView
        person={card}
        onOpenProfile={() => openProfile(user.id)}
        onOpenSample={() => navigation.navigate('Portfolio')}
      />
      {hints.map((hint) => (
        <IconText key={hint} icon="bulb-outline" color="secondary">
          {hint}
        </IconText>
      ))}
      {hints.length === 0 && (
        <IconText icon="checkmark-circle-outline" color="success">
          Your card has everything people search by.
        </IconText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
