import { createValidationError } from '@crewfolk/contract/errors';
import type { Group, GroupDetails, MemberInput } from '@crewfolk/contract/groups';
import type { UserContext } from '../core/context';
import { executeSql, queryOptionalRow, type Transaction } from '../core/database';
import { publishEvent } from '../core/topics';
import { assertOwner, changeGroup } from './access';
import { markGroupDeleted } from './deletion';
import { createGroupNotification, hideGroupNotification } from './notifications';
import { isVisibleMember, loadGroupDetails } from './queries';
import { groupChangedTopic } from './topics';

async function setOwner(tx: Transaction, group: Group, ownerId: string): Promise<void> {
  await executeSql(tx, 'UPDATE groups SET owner_id = $2 WHERE id = $1', [group.id, ownerId]);
  await hideGroupNotification(tx, 'group_ownership', group.id, group.ownerId);
  await createGroupNotification(tx, 'group_ownership', group, ownerId);
  await publishEvent(tx, groupChangedTopic, { groupId: group.id });
}

/** Passes the group to its longest-standing other member with an active account, or else deletes it. */
export async function replaceOwner(tx: Transaction, group: Group): Promise<void> {
  const successor = await queryOptionalRow<{ id: string }>(
    tx,
    `SELECT u.id FROM group_members m JOIN users u ON u.id = m.user_id AND u.is_active
     WHERE m.group_id = $1 AND m.status = 'active' AND m.user_id <> $2 ORDER BY m.updated_at, m.user_id LIMIT 1`,
    [group.id, group.ownerId],
  );
  if (successor) await setOwner(tx, group, successor.id);
  else await markGroupDeleted(tx, group);
}

export function transferOwnership(context: UserContext, { id, userId }: MemberInput): Promise<GroupDetails> {
  const { viewerId } = context;
  return changeGroup(context, id, async (tx, group) => {
    assertOwner(group, viewerId, 'transfer ownership');
    if (!(await isVisibleMember(tx, viewerId, id, userId))) {
      throw createValidationError({ userId: "This person can't become the owner. Choose another member." });
    }
    if (userId !== viewerId) await setOwner(tx, group, userId);
    return loadGroupDetails(tx, viewerId, id);
  });
}
