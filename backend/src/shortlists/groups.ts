import { groupRoutes, type GroupDetails } from '@crewfolk/contract/groups';
import type { IdInput } from '@crewfolk/contract/route';
import { validateInput } from '@crewfolk/contract/validation';
import type { UserContext } from '../core/context';
import { executeSql, queryRows, runTransaction } from '../core/database';
import { INVITE_STATE } from '../groups/columns';
import { insertGroup } from '../groups/groups';
import { sendInvitations } from '../groups/sendInvitations';
import { lockUsers } from '../people/visibility';
import { loadShortlist } from './shortlists';

// A shortlist's name is private, so it need not follow the rules for a group's.
const DEFAULT_GROUP_NAME = 'New project';

function ensureGroup(context: UserContext, shortlistId: string): Promise<string> {
  return runTransaction(context.db, async (tx) => {
    await lockUsers(tx, [context.viewerId]);
    const shortlist = await loadShortlist(tx, context.viewerId, shortlistId);
    if (shortlist.groupId) return shortlist.groupId;
    const name =
      validateInput(groupRoutes.create.schema, { name: shortlist.name }).value?.name ?? DEFAULT_GROUP_NAME;
    const groupId = await insertGroup(context, tx, { name });
    await executeSql(tx, 'UPDATE shortlists SET group_id = $2 WHERE id = $1', [shortlistId, groupId]);
    return groupId;
  });
}

export async function startShortlistGroup(context: UserContext, { id }: IdInput): Promise<GroupDetails> {
  const groupId = await ensureGroup(context, id);
  const invitees = await queryRows<IdInput>(
    context.db,
    `SELECT u.id FROM shortlist_people entry JOIN users u ON u.id = entry.user_id AND u.is_active JOIN groups g ON g.id = $3
     WHERE entry.shortlist_id = $2 AND ${INVITE_STATE} = 'invitable'
       AND EXISTS (SELECT FROM connection_edges WHERE user_id = $1 AND peer_id = u.id OFFSET 0)`,
    [context.viewerId, id, groupId],
  );
  return sendInvitations(context, { id: groupId, userIds: invitees.map((invitee) => invitee.id) });
}
