import { findContactDetails } from '@crewfolk/contract/contactDetails';
import { ApiError } from '@crewfolk/contract/errors';
import {
  canInvite,
  MAX_INVITEE_COUNT,
  type GroupDetails,
  type InviteState,
  type MemberInput,
  type NewInvitations,
} from '@crewfolk/contract/groups';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, queryRows, runTransaction, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { lockUsers } from '../people/visibility';
import {
  assertGroupIsNotFull,
  assertOwner,
  changeGroup,
  createOwnerOnlyError,
  loadGroup,
  lockGroup,
} from './access';
import { INVITE_STATE } from './columns';
import { enforceInvitationLimits, type Invitee } from './invitationLimits';
import { deleteInvitations, notifyInvitees } from './invitationRecords';
import { isActiveMember, loadGroupDetails } from './queries';
import { groupChangedTopic } from './topics';

const IS_CONNECTED = 'EXISTS (SELECT FROM connection_edges WHERE user_id = $1 AND peer_id = u.id OFFSET 0)';

/** Returns those of `userIds` who need an invitation. Throws if the viewer may not invite one of them. */
async function selectNewInvitees(
  tx: Transaction,
  viewerId: string,
  { id: groupId, userIds }: NewInvitations,
): Promise<Invitee[]> {
  const candidates = await queryRows<Invitee & { inviteState: InviteState }>(
    tx,
    `SELECT u.id, u.display_name AS "displayName", ${INVITE_STATE} AS "inviteState",
       ${IS_CONNECTED} AS "isConnected"
     FROM groups g JOIN users u ON u.id = ANY($3) AND u.is_active
     WHERE g.id = $2 AND (
       ${IS_CONNECTED} OR EXISTS (SELECT FROM follows WHERE follower_id = $1 AND followee_id = u.id OFFSET 0))`,
    [viewerId, groupId, userIds],
  );
  if (candidates.length < new Set(userIds).size) {
    throw new ApiError(403, 'not_invitable', 'You can only invite your connections and people you follow.');
  }
  const removedMember = candidates.find(({ inviteState }) => inviteState === 'removed');
  if (removedMember) throw createOwnerOnlyError(`invite ${removedMember.displayName} back`);
  return candidates.filter(({ inviteState }) => inviteState === 'invitable');
}

async function insertInvitations(
  tx: Transaction,
  inviterId: string,
  groupId: string,
  invitees: Invitee[],
): Promise<void> {
  const values = [groupId, inviterId, invitees.map(({ id }) => id)];
  await executeSql(
    tx,
    'INSERT INTO group_invitations (group_id, inviter_id, invitee_id) SELECT $1, $2, unnest($3::uuid[])',
    values,
  );
  const { inviteeCount } = await queryRow<{ inviteeCount: number }>(
    tx,
    'SELECT count(DISTINCT invitee_id) AS "inviteeCount" FROM group_invitations WHERE group_id = $1',
    [groupId],
  );
  if (inviteeCount > MAX_INVITEE_COUNT) {
    throw new ApiError(
      409,
      'invitation_limit',
      `A group can have ${MAX_INVITEE_COUNT} people invited at a time. The owner can cancel invitations in Group settings.`,
    );
  }
  await notifyInvitees(tx, 'group_id = $1 AND inviter_id = $2 AND invitee_id = ANY($3)', values);
  await publishEvent(tx, groupChangedTopic, { groupId });
}

/** A stored name can predate the rule that `groupRoutes` applies. */
function assertNameIsShareable(name: string): void {
  const details = findContactDetails(name);
  if (!details) return;
  throw new ApiError(
    409,
    'name_not_allowed',
    `“${details}” in this group's name looks like a phone number, an e-mail address or a link. The owner must rename it before anyone is invited.`,
  );
}

/** Invites everyone or no one. Members, and people whom the viewer has already invited, are skipped. */
export function sendInvitations(context: UserContext, input: NewInvitations): Promise<GroupDetails> {
  const { db, viewerId } = context;
  return runTransaction(db, async (tx) => {
    // A block, a deletion request or a change of connection waits for these locks, then sees the invitations.
    await lockUsers(tx, [viewerId, ...input.userIds]);
    await lockGroup(tx, input.id);
    const group = await loadGroup(tx, viewerId, input.id);
    if (!canInvite(group, viewerId)) throw createOwnerOnlyError('invite people');
    assertNameIsShareable(group.name);

    const invitees = await selectNewInvitees(tx, viewerId, input);
    if (invitees.length > 0) {
      assertGroupIsNotFull(group.memberCount);
      await enforceInvitationLimits(context, tx, invitees);
      await insertInvitations(tx, viewerId, group.id, invitees);
    }
    return loadGroupDetails(tx, viewerId, group.id);
  });
}

export function cancelInvitation(context: UserContext, { id: groupId, userId }: MemberInput): Promise<void> {
  return changeGroup(context, groupId, async (tx, group) => {
    assertOwner(group, context.viewerId, 'cancel invitations');
    if (await isActiveMember(tx, groupId, userId)) {
      throw new ApiError(409, 'already_member', 'They have already accepted, and are now a member.');
    }
    await deleteInvitations(tx, 'group_id = $1 AND invitee_id = $2', [groupId, userId]);
  });
}
