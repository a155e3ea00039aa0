import type { PeopleListInput } from '@crewfolk/contract/connections';
import type { Group, GroupDetails, ListedGroup, WithInviteState } from '@crewfolk/contract/groups';
import type { PersonSummary } from '@crewfolk/contract/people';
import type { IdInput, Page, PageInput } from '@crewfolk/contract/route';
import type { UserContext } from '../core/context';
import { executeSql, queryRow, queryRows, type Queryable } from '../core/database';
import {
  buildPage,
  decodeCursor,
  decodeSectionCursor,
  PAGE_QUERY_LIMIT,
  type CursorRow,
} from '../core/pagination';
import { PERSON_SUMMARY_COLUMNS } from '../people/columns';
import { USER_IS_NAMEABLE, USER_IS_VISIBLE } from '../people/visibility';
import { buildNameMatchSql, buildNamePatterns } from '../search/nameFilter';
import { loadGroup } from './access';
import { GROUP_COLUMNS, INVITE_STATE, INVITEES_JSON, MEMBERS_JSON } from './columns';
import { MAX_RANK } from './rankedPages';

const GROUP_LIST_COLUMNS = `${GROUP_COLUMNS}, concat(m.updated_at, '|', m.group_id) AS cursor`;

/** The viewer's groups after the keyset `$2`, `$3`. */
const VIEWER_GROUPS = `group_members m JOIN groups g ON g.id = m.group_id
  AND m.user_id = $1 AND m.status = 'active' AND (m.updated_at, m.group_id) < ($2, $3)`;

const GROUP_LIST_ORDER = `ORDER BY m.updated_at DESC, m.group_id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

export async function loadGroupDetails(
  db: Queryable,
  viewerId: string,
  groupId: string,
): Promise<GroupDetails> {
  const group = await loadGroup(db, viewerId, groupId);
  const people = await queryRow<Pick<GroupDetails, 'members' | 'invitees' | 'sentInvitationCount'>>(
    db,
    `SELECT ${MEMBERS_JSON} AS members, ${INVITEES_JSON} AS invitees,
       (SELECT count(*) FROM group_invitations WHERE inviter_id = $1 AND group_id = g.id) AS "sentInvitationCount"
     FROM groups g WHERE g.id = $2`,
    [viewerId, groupId],
  );
  return { ...group, ...people };
}

export async function isActiveMember(db: Queryable, groupId: string, userId: string): Promise<boolean> {
  const sql = `SELECT FROM group_members WHERE group_id = $1 AND user_id = $2 AND status = 'active'`;
  return (await executeSql(db, sql, [groupId, userId])) > 0;
}

/** Whether `userId` is an active member whom the viewer can see. */
export async function isVisibleMember(
  db: Queryable,
  viewerId: string,
  groupId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await executeSql(
    db,
    `SELECT FROM group_members m JOIN users u ON u.id = m.user_id AND ${USER_IS_VISIBLE}
     WHERE m.group_id = $2 AND m.user_id = $3 AND m.status = 'active'`,
    [viewerId, groupId, userId],
  );
  return rowCount > 0;
}

export async function listGroups(
  { db, viewerId }: UserContext,
  { cursor }: PageInput,
): Promise<Page<ListedGroup>> {
  const rows = await queryRows<CursorRow<ListedGroup>>(
    db,
    `SELECT ${GROUP_LIST_COLUMNS},
       (SELECT count(DISTINCT i.invitee_id) FROM group_invitations i
        WHERE i.group_id = g.id AND (SELECT ${USER_IS_NAMEABLE} FROM users u WHERE u.id = i.invitee_id)) AS "inviteeCount",
       (SELECT unread_count FROM thread_participants
        WHERE user_id = $1 AND thread_id = (SELECT id FROM threads WHERE group_id = g.id)) AS "unreadCount"
     FROM ${VIEWER_GROUPS} ${GROUP_LIST_ORDER}`,
    [viewerId, ...decodeCursor(cursor)],
  );
  return buildPage(rows);
}

export async function listGroupsForInvitee(
  { db, viewerId }: UserContext,
  { id: inviteeId, cursor }: IdInput & PageInput,
): Promise<Page<WithInviteState<Group>>> {
  const rows = await queryRows<CursorRow<WithInviteState<Group>>>(
    db,
    `SELECT ${GROUP_LIST_COLUMNS}, ${INVITE_STATE} AS "inviteState"
     FROM ${VIEWER_GROUPS} JOIN users u ON u.id = $4 AND ${USER_IS_VISIBLE}
     WHERE g.members_can_invite OR g.owner_id = $1 ${GROUP_LIST_ORDER}`,
    [viewerId, ...decodeCursor(cursor), inviteeId],
  );
  return buildPage(rows);
}

// Candidates are listed by section, highest first. In their SQL, `$4` is the group, `$5` the name filter, and
// `$6`, `$2`, `$3` the keyset.
const INVITABLE_SECTION = 1;
const UNINVITABLE_SECTION = 0;

const CANDIDATE_IS_LISTED = `u.is_active AND ${buildNameMatchSql('$5')}`;
const CANDIDATE_STATE = `(SELECT ${INVITE_STATE} FROM groups g WHERE g.id = $4)`;

/** One page of the invitable users in a table that links the viewer to other users. */
function buildLinkPageSql(table: string, otherColumn: string, condition: string): string {
  // With a join in place of the subquery, the planner scans `users` instead of following the link's index.
  return `(SELECT ${INVITABLE_SECTION} AS section, link.created_at, link.${otherColumn} AS id FROM ${table} link
    WHERE $6 >= ${INVITABLE_SECTION} AND ${condition} AND (link.created_at, link.${otherColumn}) < ($2, $3)
      AND (SELECT ${CANDIDATE_IS_LISTED} AND ${CANDIDATE_STATE} = 'invitable'
        FROM users u WHERE u.id = link.${otherColumn})
    ORDER BY link.created_at DESC, link.${otherColumn} DESC LIMIT ${PAGE_QUERY_LIMIT})`;
}

const CONNECTION_PAGE = buildLinkPageSql('connection_edges', 'peer_id', 'link.user_id = $1');
const UNCONNECTED_FOLLOWEE_PAGE = buildLinkPageSql(
  'follows',
  'followee_id',
  `link.follower_id = $1
   AND NOT EXISTS (SELECT FROM connection_edges WHERE user_id = $1 AND peer_id = link.followee_id OFFSET 0)`,
);

// Starts from the group's rows, because the viewer can have thousands of links and few of them match.
const UNINVITABLE_CANDIDATES = `(SELECT * FROM (
    SELECT ${UNINVITABLE_SECTION} AS section, coalesce(
      (SELECT created_at FROM connection_edges WHERE user_id = $1 AND peer_id = u.id),
      (SELECT created_at FROM follows WHERE follower_id = $1 AND followee_id = u.id)) AS created_at, u.id
    FROM users u
    WHERE u.id = ANY(ARRAY(
        SELECT user_id FROM group_members WHERE group_id = $4
        UNION ALL SELECT invitee_id FROM group_invitations WHERE group_id = $4 AND inviter_id = $1))
      AND ${CANDIDATE_IS_LISTED} AND ${CANDIDATE_STATE} <> 'invitable'
  ) link WHERE link.created_at IS NOT NULL)`;

export async function listInviteCandidates(
  { db, viewerId }: UserContext,
  { id: groupId, cursor, q = '' }: IdInput & PeopleListInput,
): Promise<Page<WithInviteState<PersonSummary>>> {
  await loadGroup(db, viewerId, groupId);
  const [section, ...keyset] = decodeSectionCursor(cursor, MAX_RANK);
  const rows = await queryRows<CursorRow<WithInviteState<PersonSummary>>>(
    db,
    `SELECT ${PERSON_SUMMARY_COLUMNS}, ${CANDIDATE_STATE} AS "inviteState",
       concat(candidate.section, '|', candidate.created_at, '|', u.id) AS cursor
     FROM (${CONNECTION_PAGE} UNION ALL ${UNCONNECTED_FOLLOWEE_PAGE} UNION ALL ${UNINVITABLE_CANDIDATES}) candidate
     JOIN users u USING (id)
     WHERE (candidate.section, candidate.created_at, candidate.id) < ($6, $2, $3)
     ORDER BY candidate.section DESC, candidate.created_at DESC, candidate.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [viewerId, ...keyset, groupId, buildNamePatterns(q), section],
  );
  return buildPage(rows);
}
