import type { GroupChanges, GroupDetails, NewGroup } from '@crewfolk/contract/groups';
import { secondsInDay } from 'date-fns/constants';
import { createGroupThread } from '../chat/participants';
import type { UserContext } from '../core/context';
import { executeSql, runTransaction, type Transaction } from '../core/database';
import { insertRecordOnce } from '../core/idempotency';
import { enforceRateLimitInTransaction, type RateLimit } from '../core/rateLimits';
import { publishEvent } from '../core/topics';
import { resolveOwnImageId } from '../media/records';
import { assertOwner, changeGroup } from './access';
import { addMember } from './members';
import { loadGroupDetails } from './queries';
import { groupChangedTopic } from './topics';

export const GROUP_LIMIT = {
  name: 'groups',
  points: 25,
  durationSeconds: secondsInDay,
  store: 'database',
  reason: 'You have created a lot of groups today.',
} satisfies RateLimit;

/** Returns the group's id. */
export function insertGroup(
  { config, viewerId }: UserContext,
  tx: Transaction,
  { name, clientId }: NewGroup,
): Promise<string> {
  return insertRecordOnce(tx, { userId: viewerId, scope: 'group', clientId }, async (id) => {
    await enforceRateLimitInTransaction({ tx, config }, GROUP_LIMIT, viewerId);
    await executeSql(tx, 'INSERT INTO groups (id, owner_id, name) VALUES ($1, $2, $3)', [id, viewerId, name]);
    await createGroupThread(tx, id);
    await addMember(tx, id, viewerId, null);
  });
}

export function createGroup(context: UserContext, input: NewGroup): Promise<GroupDetails> {
  return runTransaction(context.db, async (tx) =>
    loadGroupDetails(tx, context.viewerId, await insertGroup(context, tx, input)),
  );
}

export function updateGroup(
  context: UserContext,
  { coverUrl, ...changes }: GroupChanges,
): Promise<GroupDetails> {
  const { viewerId } = context;
  return changeGroup(context, changes.id, async (tx, group) => {
    assertOwner(group, viewerId, 'change its settings');
    const { id, name, membersCanInvite, membersCanUpload } = { ...group, ...changes };
    await executeSql(
      tx,
      'UPDATE groups SET name = $2, members_can_invite = $3, members_can_upload = $4 WHERE id = $1',
      [id, name, membersCanInvite, membersCanUpload],
    );
    // An unchanged cover is not resolved again, because a former owner may have uploaded it.
    if (coverUrl !== undefined && coverUrl !== group.coverUrl) {
      const coverMediaId = await resolveOwnImageId(tx, viewerId, coverUrl, 'coverUrl');
      await executeSql(tx, 'UPDATE groups SET cover_media_id = $2 WHERE id = $1', [id, coverMediaId]);
    }
    await publishEvent(tx, groupChangedTopic, { groupId: id });
    return loadGroupDetails(tx, viewerId, id);
  });
}
