import type { Group } from '@crewfolk/contract/groups';
import type { IdInput } from '@crewfolk/contract/route';
import { buildBatchDeleteSql } from '../core/batchDelete';
import type { UserContext } from '../core/context';
import { executeInBatches, executeSql, queryRows, type Transaction } from '../core/database';
import type { Job } from '../core/jobs';
import { assertOwner, changeGroup } from './access';
import { deleteInvitations } from './invitationRecords';
import { revokeAccess } from './members';
import { createGroupNotification } from './notifications';

/** Ends all access at once. `purgeDeletedGroupsJob` removes the content, which can be large. */
export async function markGroupDeleted(tx: Transaction, group: Group): Promise<void> {
  await executeSql(tx, 'UPDATE groups SET deleted_at = now(), cover_media_id = NULL WHERE id = $1', [
    group.id,
  ]);
  await deleteInvitations(tx, 'group_id = $1', [group.id]);
  const members = await queryRows<{ userId: string; isActive: boolean }>(
    tx,
    `DELETE FROM group_members WHERE group_id = $1 RETURNING user_id AS "userId", status = 'active' AS "isActive"`,
    [group.id],
  );
  for (const { userId } of members.filter(({ isActive }) => isActive)) {
    await revokeAccess(tx, group, userId);
    if (userId !== group.ownerId) await createGroupNotification(tx, 'group_deleted', group, userId);
  }
}

export function deleteGroup(context: UserContext, { id }: IdInput): Promise<void> {
  return changeGroup(context, id, async (tx, group) => {
    assertOwner(group, context.viewerId, 'delete it');
    await markGroupDeleted(tx, group);
  });
}

/** Deleting a message releases its attachment, and a trigger on `media` then removes the file. */
export const purgeDeletedGroupsJob: Job<unknown> = {
  name: 'purge_deleted_groups',
  schedule: '25 * * * *',
  async run({ db }, _payload, signal) {
    const groups = await queryRows<Pick<Group, 'id' | 'threadId'>>(
      db,
      `SELECT g.id, t.id AS "threadId" FROM groups g JOIN threads t ON t.group_id = g.id
       WHERE g.deleted_at IS NOT NULL`,
    );
    for (const { id, threadId } of groups) {
      if (signal.aborted) return;
      await executeInBatches(db, buildBatchDeleteSql('messages', 'thread_id = $1'), [threadId]);
      await executeInBatches(db, buildBatchDeleteSql('ideas', 'group_id = $1'), [id]);
      await executeInBatches(db, buildBatchDeleteSql('tasks', 'group_id = $1'), [id]);
      await executeSql(db, 'DELETE FROM groups WHERE id = $1', [id]);
    }
  },
};
