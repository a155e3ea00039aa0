import { IconText } from '@/components/IconText';
import { PersonCardView } from '@/components/people/PersonCardView';
import { SectionHeader } from '@/components/SectionHeader';
import { openProfile } from '@/navigation/actions';
import { useOwnProfile } from '@/queries/profiles';
import { useCurrentUser } from '@/queries/session/currentUser';
import { SPACING } from '@/theme/layout';
import type { PersonCard } from '@crewfolk/contract/people';
import { profileRoutes, type ProfileChanges } from '@crewfolk/contract/profiles';
import { validateInput } from '@crewfolk/contract/validation';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

function listMissingParts(card: Omit<PersonCard, 'relationship'>): string[] {
  return [
    !card.thumbnail && 'Add a work sample with a picture, so your card shows your work.',
    !card.instagramHandle && 'Add your Instagram, so people who saw you there can find you.',
    !card.bio && 'Name your craft in your bio, such as "bridal MUA" or "session drummer".',
    !card.city && 'Add your city. Most searches name one.',
    card.hashtags.length === 0 && 'Add hashtags, so you appear in hashtag searches.',
    !card.avatarUrl && 'Add a photo, so people recognise you.',
  ].filter((hint) => hint !== false);
}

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
  const [thumbnail = null] = samples.flatMap(({ kind, thumbnailUrl }) =>
    thumbnailUrl ? { kind, url: thumbnailUrl } : [],
  );
  const card = { ...user, ...getValidChanges(useWatch()), thumbnail };
  const hints = listMissingParts(card);

  return (
    <View style={styles.section}>
      <SectionHeader title="How people find you" />
      <PersonCardView
        person={card}
        onOpenProfile={() => openProfile(user.id)}
        onOpenWork={() => navigation.navigate('Portfolio')}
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
