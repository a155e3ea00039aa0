// SQL fragments for the contract's group types. Each reads the `groups` row `g` for the viewer `$1`.
import { buildPersonJsonSql, PERSON_SUMMARY_COLUMNS } from '../people/columns';

export const GROUP_SUMMARY_COLUMNS = `g.id, g.name, build_image_url(g.cover_media_id, 'tile') AS "coverUrl"`;

export const GROUP_COLUMNS = `${GROUP_SUMMARY_COLUMNS}, g.owner_id AS "ownerId", g.created_at AS "createdAt",
  g.members_can_invite AS "membersCanInvite", g.members_can_upload AS "membersCanUpload",
  (SELECT id FROM threads WHERE group_id = g.id) AS "threadId",
  (SELECT count(*) FROM group_members WHERE group_id = g.id AND status = 'active') AS "memberCount"`;

/** Also names someone whom the viewer has blocked, so that the viewer can remove them or stay out. */
function buildMemberPersonSql(userId: string): string {
  return `coalesce(${buildPersonJsonSql(PERSON_SUMMARY_COLUMNS, userId)}, (SELECT to_json(person) FROM (
    SELECT ${PERSON_SUMMARY_COLUMNS} FROM blocks JOIN users u ON u.id = blocked_id AND u.is_active
    WHERE blocker_id = $1 AND blocked_id = ${userId}) person))`;
}

export const MEMBERS_JSON = `ARRAY(
  SELECT json_build_object(
    'userId', m.user_id,
    'role', CASE m.user_id WHEN g.owner_id THEN 'owner' ELSE 'member' END,
    'person', ${buildMemberPersonSql('m.user_id')},
    'isBlocked', EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = m.user_id OFFSET 0))
  FROM group_members m WHERE m.group_id = g.id AND m.status = 'active'
  ORDER BY m.user_id <> g.owner_id, m.updated_at, m.user_id)`;

export const INVITEES_JSON = `ARRAY(
  SELECT person FROM (
    SELECT ${buildMemberPersonSql('i.invitee_id')} AS person, min(i.created_at) AS invited_at, i.invitee_id
    FROM group_invitations i WHERE i.group_id = g.id GROUP BY i.invitee_id
  ) invitee
  WHERE person IS NOT NULL ORDER BY invited_at, invitee_id)`;

/** The `InviteState` of the `users` row `u`. It must not depend on their age or on a decline. */
export const INVITE_STATE = `CASE
  WHEN (SELECT status = 'active' FROM group_members WHERE group_id = g.id AND user_id = u.id) THEN 'member'
  WHEN (SELECT true FROM group_invitations WHERE group_id = g.id AND invitee_id = u.id AND inviter_id = $1)
    THEN 'invited'
  WHEN g.owner_id <> $1 AND (SELECT status = 'removed' FROM group_members WHERE group_id = g.id AND user_id = u.id)
    THEN 'removed'
  ELSE 'invitable' END`;

/** SQL condition: the invitee can see and accept the `group_invitations` row `i`. */
export const INVITATION_IS_OPEN = `(NOT i.is_declined AND (SELECT is_active FROM users WHERE id = i.inviter_id)
  AND NOT is_invitation_held(i.invitee_id, i.inviter_id))`;
