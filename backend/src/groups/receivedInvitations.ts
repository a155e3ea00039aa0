import { ApiError } from '@crewfolk/contract/errors';
import { MAX_MEMBER_COUNT, type GroupDetails, type Invitation } from '@crewfolk/contract/groups';
import type { IdInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryOptionalRow, runTransaction, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { lockUsers } from '../people/visibility';
import { lockGroup } from './access';
import { GROUP_SUMMARY_COLUMNS, MEMBERS_JSON } from './columns';
import { deleteInvitations, INVITATION_IS_OPEN, markInvitationsDeclined } from './invitationRecords';
import { addMember } from './members';
import { isVisibleMember, loadGroupDetails } from './queries';

/** Throws a 404 unless the viewer has an open invitation. Of several, it returns the oldest. */
export async function loadInvitation(db: Queryable, viewerId: string, groupId: string): Promise<Invitation> {
  const invitation = await queryOptionalRow<Invitation>(
    db,
    `SELECT ${GROUP_SUMMARY_COLUMNS}, ${MEMBERS_JSON} AS members, i.inviter_id AS "invitedBy"
     FROM group_invitations i JOIN groups g ON g.id = i.group_id
     WHERE i.invitee_id = $1 AND i.group_id = $2 AND ${INVITATION_IS_OPEN} ORDER BY i.created_at LIMIT 1`,
    [viewerId, groupId],
  );
  if (!invitation) throw createNotFoundError('invitation');
  return invitation;
}

export async function acceptInvitation(
  { db, viewerId }: UserContext,
  { id: groupId }: IdInput,
): Promise<GroupDetails> {
  await runTransaction(db, async (tx) => {
    await lockUsers(tx, [viewerId]);
    await lockGroup(tx, groupId);
    const hasJoined = await isVisibleMember(tx, viewerId, groupId, viewerId);
    if (hasJoined) return;

    const { members, invitedBy } = await loadInvitation(tx, viewerId, groupId);
    if (members.length >= MAX_MEMBER_COUNT) {
      throw new ApiError(
        409,
        'group_full',
        `This group is full. It already has ${MAX_MEMBER_COUNT} members.`,
      );
    }
    await addMember(tx, groupId, viewerId, invitedBy);
    await deleteInvitations(tx, 'group_id = $1 AND invitee_id = $2', [groupId, viewerId]);
  });
  return loadGroupDetails(db, viewerId, groupId);
}

/** Succeeds with or without an invitation, so a retry is harmless and a held invitation stays unseen. */
export function declineInvitation({ db, viewerId }: UserContext, { id: groupId }: IdInput): Promise<void> {
  return runTransaction(db, (tx) => markInvitationsDeclined(tx, groupId, viewerId));
}
