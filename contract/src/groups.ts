import Joi from 'joi';
import { clientIdFields, type ClientIdInput } from './clientId';
import { peopleListFields, type PeopleListInput } from './connections';
import type { Timestamp } from './dates';
import type { IdeaEvents } from './ideas';
import { mediaUrlSchema } from './media';
import { buildPublicNameSchema } from './names';
import type { PersonSummary } from './people';
import { defineRoute, type IdInput, type NoContent, type Page, type PageInput } from './route';
import { idFields, idSchema, pageFields } from './schemas';
import type { TaskEvents } from './tasks';

export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_MEMBER_COUNT = 50;
/** Counts the people who are invited to one group and have not joined. */
export const MAX_INVITEE_COUNT = 200;

export type GroupNotificationType =
  'group_invite' | 'group_ownership' | 'group_removal' | 'group_deleted' | 'task_assigned';

export interface Group {
  id: string;
  ownerId: string;
  name: string;
  coverUrl: string | null;
  membersCanInvite: boolean;
  membersCanUpload: boolean;
  createdAt: Timestamp;
  threadId: string;
  memberCount: number;
}

export interface ListedGroup extends Group {
  inviteeCount: number;
  /** The messages in its chat that the viewer has not read. */
  unreadCount: number;
}

export interface GroupMember {
  userId: string;
  role: 'owner' | 'member';
  /** `null` for a member who asked for deletion or blocked the viewer. */
  person: PersonSummary | null;
  /** Whether the viewer has blocked them. */
  isBlocked: boolean;
}

export interface GroupDetails extends Group {
  /** The active members: the owner, then the others in the order they joined. */
  members: GroupMember[];
  /** Everyone with an invitation, whether it is pending, held or declined. */
  invitees: PersonSummary[];
  /** The viewer's own invitations, which end if the viewer leaves. */
  sentInvitationCount: number;
}

/** What an invitee sees of a group before accepting. */
export interface Invitation extends Pick<GroupDetails, 'id' | 'name' | 'coverUrl' | 'members'> {
  invitedBy: string;
}

export interface InvitationSummary extends Pick<Group, 'id' | 'name' | 'coverUrl'> {
  inviterName: string;
}

/** Whether the viewer can invite a person to a group. `invited` means by the viewer. */
export type InviteState = 'invitable' | 'invited' | 'member' | 'removed';

export type WithInviteState<Item> = Item & { inviteState: InviteState };

export type NewGroup = Pick<Group, 'name'> & ClientIdInput;

export type GroupChanges = IdInput &
  Partial<Pick<Group, 'name' | 'coverUrl' | 'membersCanInvite' | 'membersCanUpload'>>;

export interface MemberInput extends IdInput {
  userId: string;
}

export interface NewInvitations extends IdInput {
  userIds: string[];
}

export function canInvite(group: Pick<Group, 'ownerId' | 'membersCanInvite'>, memberId: string): boolean {
  return group.membersCanInvite || group.ownerId === memberId;
}

/** Whether the viewer can give this member a task or the group. */
export function isAssignable(member: GroupMember): member is GroupMember & { person: PersonSummary } {
  return member.person !== null && !member.isBlocked;
}

/** An owner transfers the group first, unless blocks or deleted accounts rule out every other member. */
export function canLeave({ ownerId, members }: GroupDetails, viewerId: string): boolean {
  const others = members.filter(({ userId }) => userId !== viewerId);
  return ownerId !== viewerId || (others.length > 0 && !others.some(isAssignable));
}

const nameSchema = buildPublicNameSchema('Group name', { minLength: 3, maxLength: MAX_GROUP_NAME_LENGTH });
const memberFields = { ...idFields, userId: idSchema.required() };
const inviteeIdsSchema = Joi.array().items(idSchema).min(1).max(MAX_INVITEE_COUNT).messages({
  'array.min': 'Choose at least one person to invite.',
  'array.max': 'Choose up to {#limit} people.',
});

export const groupRoutes = {
  list: defineRoute<PageInput, Page<ListedGroup>>('get', '/groups', pageFields),
  create: defineRoute<NewGroup, GroupDetails>('post', '/groups', {
    ...clientIdFields,
    name: nameSchema.required(),
  }),
  get: defineRoute<IdInput, GroupDetails>('get', '/groups/:id', idFields),
  update: defineRoute<GroupChanges, GroupDetails>('patch', '/groups/:id', {
    ...idFields,
    name: nameSchema,
    coverUrl: mediaUrlSchema.allow(null),
    membersCanInvite: Joi.boolean(),
    membersCanUpload: Joi.boolean(),
  }),
  delete: defineRoute<IdInput, NoContent>('delete', '/groups/:id', idFields),
  transferOwnership: defineRoute<MemberInput, GroupDetails>('put', '/groups/:id/owner', memberFields),
  /** With the viewer's own id, leaves the group. With an invitee's id, cancels their invitations. */
  removeMember: defineRoute<MemberInput, NoContent>('delete', '/groups/:id/members/:userId', memberFields),
  /** Deletes the member's messages, files and ideas, including those that a block hides from the owner. */
  deleteMemberPosts: defineRoute<MemberInput, NoContent>(
    'delete',
    '/groups/:id/members/:userId/posts',
    memberFields,
  ),
};

export const invitationRoutes = {
  /** The viewer's connections and the people they follow. */
  listCandidates: defineRoute<IdInput & PeopleListInput, Page<WithInviteState<PersonSummary>>>(
    'get',
    '/groups/:id/invites/candidates',
    { ...idFields, ...peopleListFields },
  ),
  /** The groups in which the viewer may invite, with the state of the user `id` in each. */
  listGroupsForUser: defineRoute<IdInput & PageInput, Page<WithInviteState<Group>>>(
    'get',
    '/users/:id/invites/groups',
    { ...idFields, ...pageFields },
  ),
  send: defineRoute<NewInvitations, GroupDetails>('post', '/groups/:id/invites', {
    ...idFields,
    userIds: inviteeIdsSchema.required(),
  }),
  /** Unlike `groupRoutes.removeMember`, it never removes an invitee who has joined meanwhile. */
  cancel: defineRoute<MemberInput, NoContent>('delete', '/groups/:id/invites/:userId', memberFields),
  /** The invitations that the viewer can accept, one per group, newest first. */
  listReceived: defineRoute<PageInput, Page<InvitationSummary>>('get', '/me/invites', pageFields),
  get: defineRoute<IdInput, Invitation>('get', '/groups/:id/invite', idFields),
  accept: defineRoute<IdInput, GroupDetails>('post', '/groups/:id/invite/accept', idFields),
  decline: defineRoute<IdInput, NoContent>('post', '/groups/:id/invite/decline', idFields),
};

export interface GroupEvents extends IdeaEvents, TaskEvents {
  /** The group's settings, members or invitees changed. */
  'group:changed': (change: { groupId: string }) => void;
  /** This user left or was removed, or the group was deleted. */
  'group:removed': (change: { groupId: string }) => void;
}
