import Joi from 'joi';
import type { Timestamp } from './dates';
import type { Enquiry } from './marketplace';
import type { PersonCard, PersonSummary, RelatedPerson, Relationship } from './people';
import {
  defineRoute,
  type BadgeCount,
  type IdInput,
  type NoContent,
  type NoInput,
  type Page,
  type PageInput,
} from './route';
import type { SampleThumbnail } from './samples';
import { buildNullableTextSchema, buildTextSchema, idFields, idSchema, pageFields } from './schemas';
import { searchTextSchema } from './search';

export const MAX_NOTE_LENGTH = 200;
export const MAX_REQUESTS_PER_DAY = 50;

export interface NewConnectionRequest extends IdInput {
  note?: string | null;
  /** The search that led here. The server derives `foundUnder` from it and never stores it. */
  q?: string;
  /** Makes the request an enquiry about this listing of the recipient. `note` then belongs to the enquiry. */
  listingId?: string;
  /** The title that the enquirer read. If it has changed, the enquiry is refused. */
  listingTitle?: string;
}

export interface RequestResult extends Relationship {
  requestsLeft: number;
}

/** The other party of a pending request. */
export interface ConnectionRequest extends PersonCard {
  /** Always `null` for a recipient under 18. */
  note: string | null;
  /** Crafts, cities and hashtags, such as "Drummer · Pune". */
  foundUnder: string | null;
  /** The latest enquiries that wait on this request. */
  enquiries: Pick<Enquiry, 'listing' | 'note'>[];
  thumbnails: SampleThumbnail[];
  hasJoinedThisWeek: boolean;
  requestedAt: Timestamp;
}

export interface PeopleListInput extends PageInput {
  /** Matches part of a name or handle. */
  q?: string;
}

export const noteSchema = buildNullableTextSchema('The note', {
  maxLength: MAX_NOTE_LENGTH,
  isMultiline: true,
});
export const peopleListFields = {
  ...pageFields,
  q: buildTextSchema('Search', { minLength: 0, maxLength: 100 }),
};

export const connectionRoutes = {
  getRelationship: defineRoute<IdInput, Relationship>('get', '/users/:id/relationship', idFields),
  request: defineRoute<NewConnectionRequest, RequestResult>('post', '/users/:id/connection/request', {
    ...idFields,
    note: noteSchema,
    q: searchTextSchema,
    listingId: idSchema.empty(null),
    listingTitle: Joi.string().max(1000),
  }),
  accept: defineRoute<IdInput, Relationship>('post', '/users/:id/connection/accept', idFields),
  decline: defineRoute<IdInput, Relationship>('post', '/users/:id/connection/decline', idFields),
  withdraw: defineRoute<IdInput, Relationship>('post', '/users/:id/connection/withdraw', idFields),
  end: defineRoute<IdInput, Relationship>('post', '/users/:id/connection/end', idFields),
  setNote: defineRoute<IdInput & { note: string | null }, Relationship>('put', '/users/:id/connection/note', {
    ...idFields,
    note: noteSchema.required(),
  }),
  listReceived: defineRoute<PageInput, Page<ConnectionRequest>>('get', '/connections/received', pageFields),
  countReceived: defineRoute<NoInput, BadgeCount>('get', '/connections/received/count', {}),
  listSent: defineRoute<PageInput, Page<ConnectionRequest>>('get', '/connections/sent', pageFields),
  listConnected: defineRoute<PeopleListInput, Page<RelatedPerson>>('get', '/connections', peopleListFields),
};

export const followRoutes = {
  follow: defineRoute<IdInput, Relationship>('put', '/users/:id/follow', idFields),
  unfollow: defineRoute<IdInput, Relationship>('delete', '/users/:id/follow', idFields),
  removeFollower: defineRoute<IdInput, Relationship>('delete', '/me/followers/:id', idFields),
  listFollowers: defineRoute<PageInput, Page<RelatedPerson>>('get', '/me/followers', pageFields),
  listFollowing: defineRoute<PageInput, Page<RelatedPerson>>('get', '/me/following', pageFields),
};

export const blockRoutes = {
  block: defineRoute<IdInput, NoContent>('put', '/users/:id/block', idFields),
  unblock: defineRoute<IdInput, NoContent>('delete', '/users/:id/block', idFields),
  listBlocked: defineRoute<PageInput, Page<PersonSummary>>('get', '/me/blocks', pageFields),
};

export interface ConnectionEvents {
  /** `relationship` is `null` once the other user is no longer visible to this one. */
  'relationship:changed': (change: { userId: string; relationship: Relationship | null }) => void;
}
