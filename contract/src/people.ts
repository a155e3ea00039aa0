import type { Timestamp } from './dates';
import type { Discipline } from './disciplines';
import type { SampleThumbnail } from './samples';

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
  followerCount: number;
}

export interface PersonCard extends PublicProfile, RelatedPerson {
  /** The first work sample that has an image. */
  thumbnail: SampleThumbnail | null;
}
