import Joi from 'joi';
import { clientIdFields, type ClientIdInput } from './clientId';
import { noteSchema } from './connections';
import type { GroupDetails, InviteState } from './groups';
import type { PersonCard, Relationship } from './people';
import { defineRoute, type IdInput, type NoContent, type Page, type PageInput } from './route';
import type { CardSample } from './samples';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';

export const MAX_SHORTLIST_NAME_LENGTH = 60;
export const MAX_SHORTLIST_SIZE = 200;

/** Only its owner sees a shortlist. Its counts leave out people whom the owner cannot see. */
export interface Shortlist {
  id: string;
  name: string;
  personCount: number;
  acceptedCount: number;
  askedCount: number;
  /** Those to whom a request can be sent now. */
  askableCount: number;
  /** The first sample of up to three of its people. */
  samples: CardSample[];
  /** The group that was started from it, while the owner is a member. */
  groupId: string | null;
}

export interface ShortlistChoice extends Shortlist {
  /** Whether the person whom the request names is on it. */
  hasPerson: boolean;
}

export interface ShortlistedPerson extends PersonCard {
  note: string | null;
  /** Their state in the shortlist's group, if it has one. */
  inviteState: InviteState | null;
}

export interface ShortlistEntry extends IdInput {
  userId: string;
}

export interface NewRequests extends IdInput {
  userIds: string[];
  note?: string | null;
}

export type RequestOutcome = { userId: string } & (
  { relationship: Relationship } | { refused: string; message: string }
);

const nameFields = { name: buildTextSchema('Name', { maxLength: MAX_SHORTLIST_NAME_LENGTH }).required() };
const entryFields = { ...idFields, userId: idSchema.required() };

export const shortlistRoutes = {
  create: defineRoute<{ name: string } & ClientIdInput, Shortlist>('post', '/shortlists', {
    ...nameFields,
    ...clientIdFields,
  }),
  /** The one used last comes first. */
  list: defineRoute<PageInput & { userId?: string }, Page<ShortlistChoice>>('get', '/shortlists', {
    ...pageFields,
    userId: idSchema,
  }),
  get: defineRoute<IdInput, Shortlist>('get', '/shortlists/:id', idFields),
  rename: defineRoute<IdInput & { name: string }, Shortlist>('patch', '/shortlists/:id', {
    ...idFields,
    ...nameFields,
  }),
  delete: defineRoute<IdInput, NoContent>('delete', '/shortlists/:id', idFields),
  /** Grouped by craft. */
  listPeople: defineRoute<IdInput & PageInput, Page<ShortlistedPerson>>('get', '/shortlists/:id/people', {
    ...idFields,
    ...pageFields,
  }),
  /** Without `note`, an earlier one stays. */
  addPerson: defineRoute<ShortlistEntry & { note?: string | null }, Shortlist>(
    'put',
    '/shortlists/:id/people/:userId',
    { ...entryFields, note: noteSchema },
  ),
  removePerson: defineRoute<ShortlistEntry, NoContent>(
    'delete',
    '/shortlists/:id/people/:userId',
    entryFields,
  ),
  /** Adds the user to the shortlist used last, or to a first one. */
  savePerson: defineRoute<IdInput, Shortlist>('put', '/users/:id/shortlist', idFields),
  sendRequests: defineRoute<NewRequests, { results: RequestOutcome[] }>('post', '/shortlists/:id/requests', {
    ...idFields,
    userIds: Joi.array()
      .min(1)
      .max(MAX_SHORTLIST_SIZE)
      .items(idSchema)
      .prefs({ abortEarly: true })
      .required()
      .messages({ 'array.min': 'Tick at least one person.' }),
    note: noteSchema,
  }),
  /** Creates the group unless it exists, and invites everyone on the shortlist who is connected. */
  startGroup: defineRoute<IdInput, GroupDetails>('post', '/shortlists/:id/group', idFields),
};
