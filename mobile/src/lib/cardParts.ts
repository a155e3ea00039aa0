import type { PublicProfile } from '@crewfolk/contract/people';

export interface CardPart {
  isPresent: boolean;
  /** Why to add it. */
  hint: string;
  screen: 'AddInstagramPosts' | 'EditProfile';
}

/** What a search card can hold, most important first. */
export function listCardParts(
  profile: Omit<PublicProfile, 'followerCount'>,
  sampleCount: number,
): CardPart[] {
  const fieldParts: [unknown, string][] = [
    [profile.avatarUrl, 'Add a photo, so people recognise you.'],
    [profile.city, 'Add your city. Most searches name one.'],
    [profile.bio, 'Name your craft in your bio, such as "bridal MUA" or "session drummer".'],
    [profile.hashtags.length, 'Add hashtags, so you appear in hashtag searches.'],
    [profile.instagramHandle, 'Add your Instagram, so people who saw you there can find you.'],
  ];
  return [
    { isPresent: sampleCount > 0, hint: 'Add posts, so people see your work.', screen: 'AddInstagramPosts' },
    ...fieldParts.map(([value, hint]): CardPart => ({
      isPresent: Boolean(value),
      hint,
      screen: 'EditProfile',
    })),
  ];
}
