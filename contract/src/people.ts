import type { Timestamp } from './dates';
import type { Discipline } from './disciplines';
import type { CardSample, SampleThumbnail } from './samples';

export const DELETED_USER_NAME = 'Deleted user';

/** `waiting`: the viewer's last request was declined, and they cannot send another until `canRequestAt`. */
export type ConnectionState = 'none' | 'sent' | 'received' | 'connected' | 'waiting';

/** How the viewer relates to another user. */
export interface Relationship {
  following: boolean;
  followsYou: boolean;
  connection: ConnectionState;
  canRequestAt: Timestamp | null;
  /** The note on the viewer's own pending request. */
  sentNote: string | null;
  /** The direct thread, while the two are connected. */
  threadId: string | null;
  mutualCount: number;
  /** They are on one of the viewer's shortlists. */
  isSaved: boolean;
}

export interface PersonSummary {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  disciplines: Discipline[];
  city: string | null;
}

export interface RelatedPerson extends PersonSummary {
  relationship: Relationship;
}

/** The fields that every signed-in user may see. Nothing here may reveal an age. */
export interface PublicProfile extends PersonSummary {
  bio: string;
  hashtags: string[];
  instagramHandle: string | null;
  isInstagramConfirmed: boolean;
  followerCount: number;
}

export interface PersonCard extends PublicProfile, RelatedPerson {
  /** Another member lists the same Instagram handle, and neither has confirmed it. */
  isInstagramDisputed: boolean;
  /** The specific craft, such as "Cinematographer", where the profile shows one. */
  craft: { label: string; plural: string } | null;
  /** The first three work samples. */
  samples: CardSample[];
  sampleCount: number;
  /** The first of `samples` that has a picture. */
  thumbnail: SampleThumbnail | null;
}
