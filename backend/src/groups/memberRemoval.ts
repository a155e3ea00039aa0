import type { Timestamp } from '@crewfolk/contract/dates';
import { ApiError } from '@crewfolk/contract/errors';
import { canLeave, type MemberInput } from '@crewfolk/contract/groups';
import { buildBatchDeleteSql } from '../core/batchDelete';
import type { UserContext } from '../core/context';
import { executeInBatches, executeSql, queryRow, queryRows, runTransaction } from '../core/database';
import { enqueueJob, type Job } from '../core/jobs';
import { publishEvent } from '../core/topics';
import { assertOwner, changeGroup } from './access';
import { ideasChangedTopic } from './ideas';
import { endMembership } from './members';
import { replaceOwner } from './ownership';
import { loadGroupDetails } from './queries';

interface PostDeletion {
  groupId: string;
  threadId: string;
  authorId: string;
  /** Later posts are kept. */
  requestedAt: Timestamp;
}

/** Removes a member or an invitee. With the viewer's own id, it leaves the group. */
export function removeMember(context: UserContext, { id: groupId, userId }: MemberInput): Promise<void> {
  const isLeaving = userId === context.viewerId;
  return changeGroup(context, groupId, async (tx, group) => {
    if (!isLeaving) assertOwner(group, context.viewerId, 'remove people');
    if (userId === group.ownerId) {
      if (!canLeave(await loadGroupDetails(tx, userId, groupId), userId)) {
        throw new ApiError(409, 'owner_cannot_leave', 'Make another member the owner before you leave.');
      }
      await replaceOwner(tx, group);
    }
    await endMembership(tx, group, userId, isLeaving ? 'left' : 'removed');
  });
}

export const deleteMemberPostsJob: Job<PostDeletion> = {
  name: 'delete_member_posts',
  async run({ db }, { groupId, threadId, authorId, requestedAt }, signal) {
    const ideasSql = buildBatchDeleteSql('ideas', 'group_id = $1 AND author_id = $2 AND created_at <= $3');
    await executeInBatches(db, ideasSql, [groupId, authorId, requestedAt]);
    await runTransaction(db, (tx) => publishEvent(tx, ideasChangedTopic, { groupId, authorId }));

    const messages = await queryRows<{ id: string }>(
      db,
      `SELECT id FROM messages WHERE thread_id = $1 AND sender_id = $2 AND created_at <= $3
         AND deleted_at IS NULL AND membership_change IS NULL ORDER BY created_at DESC`,
      [threadId, authorId, requestedAt],
    );
    // One transaction each, because a deletion holds the thread's lock.
    for (const { id } of messages) {
      signal.throwIfAborted();
      await executeSql(db, 'SELECT delete_message($1)', [id]);
    }
  },
};

export function deleteMemberPosts(context: UserContext, { id: groupId, userId }: MemberInput): Promise<void> {
  return changeGroup(context, groupId, async (tx, group) => {
    assertOwner(group, context.viewerId, "delete a member's posts");
    const { requestedAt } = await queryRow<{ requestedAt: Timestamp }>(tx, 'SELECT now() AS "requestedAt"');
    const deletion: PostDeletion = { groupId, threadId: group.threadId, authorId: userId, requestedAt };
    await enqueueJob(tx, deleteMemberPostsJob.name, deletion, {
      key: `${deleteMemberPostsJob.name}:${groupId}:${userId}`,
    });
  });
}
