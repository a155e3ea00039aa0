import Joi from 'joi';
import { clientIdFields, type ClientIdInput } from './clientId';
import type { Timestamp } from './dates';
import type { PersonSummary } from './people';
import { defineRoute, type IdInput, type NoContent, type Page, type PageInput } from './route';
import { buildTextSchema, idFields, idSchema, pageFields } from './schemas';

export const MAX_IDEA_LENGTH = 2000;

export interface Idea {
  id: string;
  groupId: string;
  authorId: string;
  /** `null` once the author has asked for deletion. */
  author: PersonSummary | null;
  text: string;
  pinned: boolean;
  createdAt: Timestamp;
}

export type NewIdea = IdInput & ClientIdInput & Pick<Idea, 'text'>;

export interface IdeaInput extends IdInput {
  ideaId: string;
}

const textSchema = buildTextSchema('The idea', { maxLength: MAX_IDEA_LENGTH, isMultiline: true }).required();
const ideaFields = { ...idFields, ideaId: idSchema.required() };

/** In each input, `id` is the group's id. */
export const ideaRoutes = {
  /** Pinned ideas first, then newest first. */
  list: defineRoute<IdInput & PageInput, Page<Idea>>('get', '/groups/:id/ideas', {
    ...idFields,
    ...pageFields,
  }),
  create: defineRoute<NewIdea, Idea>('post', '/groups/:id/ideas', {
    ...idFields,
    ...clientIdFields,
    text: textSchema,
  }),
  update: defineRoute<IdeaInput & Pick<Idea, 'text'>, Idea>('put', '/groups/:id/ideas/:ideaId', {
    ...ideaFields,
    text: textSchema,
  }),
  setPinned: defineRoute<IdeaInput & Pick<Idea, 'pinned'>, Idea>('patch', '/groups/:id/ideas/:ideaId', {
    ...ideaFields,
    pinned: Joi.boolean().required(),
  }),
  delete: defineRoute<IdeaInput, NoContent>('delete', '/groups/:id/ideas/:ideaId', ideaFields),
};

export interface IdeaEvents {
  'ideas:changed': (change: { groupId: string }) => void;
}
