import type { ServerEvents } from '@crewfolk/contract/socket';
import type { AppContext } from '../core/context';
import { queryRows } from '../core/database';
import { getUserRoom } from '../core/rooms';
import type { Topic } from '../core/topics';
import { buildNotBlockedSql } from '../people/visibility';
import { INVITATION_IS_OPEN } from './columns';

export interface Audience {
  groupId: string;
  /** Leaves out the members who have a block with this user. */
  authorId?: string;
  includesInvitees?: boolean;
}

export const getGroupOrderingKey = ({ groupId }: Audience): string => groupId;

/** Reads the recipients at delivery, so a member who was removed meanwhile receives nothing. */
export async function emitToMembers<Name extends keyof ServerEvents>(
  { db, io }: AppContext,
  { groupId, authorId, includesInvitees = false }: Audience,
  name: Name,
  ...payload: Parameters<ServerEvents[Name]>
): Promise<void> {
  const members = await queryRows<{ userId: string }>(
    db,
    `SELECT m.user_id AS "userId" FROM group_members m
     WHERE m.group_id = $1 AND m.status = 'active' AND ${buildNotBlockedSql('m.user_id', '$2')}
     UNION SELECT invitee_id FROM group_invitations i WHERE $3 AND group_id = $1 AND ${INVITATION_IS_OPEN}`,
    [groupId, authorId, includesInvitees],
  );
  for (const { userId } of members) io.to(getUserRoom(userId)).emit(name, ...payload);
}

export const groupChangedTopic: Topic<{ groupId: string }> = {
  name: 'group_changed',
  getOrderingKey: getGroupOrderingKey,
  deliver: (context, { groupId }) =>
    emitToMembers(context, { groupId, includesInvitees: true }, 'group:changed', { groupId }),
};

export const membershipEndedTopic: Topic<{ groupId: string; userId: string }> = {
  name: 'group_membership_ended',
  getOrderingKey: getGroupOrderingKey,
  deliver({ io }, { groupId, userId }) {
    io.to(getUserRoom(userId)).emit('group:removed', { groupId });
  },
};
