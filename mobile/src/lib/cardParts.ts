import type { PublicProfile } from '@crewfolk/contract/people';
import { getSampleTitle } from '@crewfolk/contract/sampleLabels';
import type { WorkSample } from '@crewfolk/contract/samples';
import { isPlainLink } from './samples';

export interface CardPart {
  isPresent: boolean;
  /** Why to add it. */
  hint: string;
  screen: 'AddInstagramPosts' | 'TitlesAndCovers' | 'EditProfile';
}

function getWorkPart(samples: WorkSample[]): CardPart {
  if (samples.length === 0)
    return { isPresent: false, hint: 'Add posts, so people see your work.', screen: 'AddInstagramPosts' };
  const isPresent = !samples.some((sample) => isPlainLink(sample) && !getSampleTitle(sample));
  return { isPresent, hint: 'Give your posts a title or a cover.', screen: 'TitlesAndCovers' };
}

/** What a search card can hold, most important first. */
export function listCardParts(
  profile: Omit<PublicProfile, 'followerCount'>,
  samples: WorkSample[],
): CardPart[] {
  const fieldParts: [unknown, string][] = [
    [profile.avatarUrl, 'Add a photo, so people recognise you.'],
    [profile.city, 'Add your city. Most searches name one.'],
    [profile.bio, 'Name your craft in your bio, such as "bridal MUA" or "session drummer".'],
    [profile.hashtags.length, 'Add hashtags, so you appear in hashtag searches.'],
    [profile.instagramHandle, 'Add your Instagram, so people who saw you there can find you.'],
  ];
  return [
    getWorkPart(samples),
    ...fieldParts.map(([value, hint]): CardPart => ({
      isPresent: Boolean(value),
      hint,
      screen: 'EditProfile',
    })),
  ];
}
