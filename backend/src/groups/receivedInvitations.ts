import type { GroupDetails, Invitation, InvitationSummary } from '@crewfolk/contract/groups';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { queryOptionalRow, queryRows, runTransaction, type Queryable } from '../core/database';
import { createNotFoundError } from '../core/errors';
import { buildPage, decodeCursor, PAGE_QUERY_LIMIT, type CursorRow } from '../core/pagination';
import { lockUsers } from '../people/visibility';
import { assertGroupIsNotFull, lockGroup } from './access';
import { GROUP_SUMMARY_COLUMNS, INVITATION_IS_OPEN, MEMBERS_JSON } from './columns';
import { deleteInvitations, markInvitationsDeclined } from './invitationRecords';
import { addMember } from './members';
import { isVisibleMember, loadGroupDetails } from './queries';

/** SQL expression: who sent the oldest open invitation of the viewer `$1` to the `groups` row `g`. */
const FIRST_INVITER_ID = `(SELECT i.inviter_id FROM group_invitations i
  WHERE i.invitee_id = $1 AND i.group_id = g.id AND ${INVITATION_IS_OPEN} ORDER BY i.created_at LIMIT 1)`;

export async function listReceivedInvitations(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<InvitationSummary>> {
  const rows = await queryRows<CursorRow<InvitationSummary>>(
    db,
    `SELECT ${GROUP_SUMMARY_COLUMNS}, concat(i.created_at, '|', i.group_id) AS cursor,
       (SELECT display_name FROM users WHERE id = i.inviter_id) AS "inviterName"
     FROM group_invitations i JOIN groups g ON g.id = i.group_id
     WHERE i.invitee_id = $1 AND NOT i.is_declined AND i.inviter_id = ${FIRST_INVITER_ID}
       AND (i.created_at, i.group_id) < ($2, $3)
     ORDER BY i.created_at DESC, i.group_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}

/** Throws a 404 unless the viewer has an open invitation. Of several, it returns the oldest. */
export async function loadInvitation(db: Queryable, viewerId: string, groupId: string): Promise<Invitation> {
  const invitation = await queryOptionalRow<Invitation>(
    db,
    `SELECT ${GROUP_SUMMARY_COLUMNS}, ${MEMBERS_JSON} AS members, i.inviter_id AS "invitedBy"
     FROM group_invitations i JOIN groups g ON g.id = i.group_id
     WHERE i.invitee_id = $1 AND i.group_id = $2 AND i.inviter_id = ${FIRST_INVITER_ID}`,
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
    assertGroupIsNotFull(members.length);
    await addMember(tx, groupId, viewerId, invitedBy);
    await deleteInvitations(tx, 'group_id = $1 AND invitee_id = $2', [groupId, viewerId]);
  });
  return loadGroupDetails(db, viewerId, groupId);
}

/** Succeeds with or without an invitation, so a retry is harmless and a held invitation stays unseen. */
export function declineInvitation({ db, viewerId }: UserContext, { id: groupId }: IdInput): Promise<void> {
  return runTransaction(db, (tx) => markInvitationsDeclined(tx, groupId, viewerId));
}
