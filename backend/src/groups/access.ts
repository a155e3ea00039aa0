import { ApiError } from '@crewfolk/contract/errors';
import { MAX_MEMBER_COUNT, type Group } from '@crewfolk/contract/groups';
import type { UserContext } from '../core/context';
import {
  executeSql,
  queryOptionalRow,
  runTransaction,
  type Queryable,
  type Transaction,
} from '../core/database';
import { createNotFoundError } from '../core/errors';
import { GROUP_COLUMNS } from './columns';

/** Throws unless the viewer is an active member: a 403 for a former member, and a 404 for anyone else. */
export async function loadGroup(db: Queryable, viewerId: string, groupId: string): Promise<Group> {
  const row = await queryOptionalRow<Group & { status: 'active' | 'removed' | 'left' }>(
    db,
    `SELECT ${GROUP_COLUMNS}, m.status FROM groups g JOIN group_members m ON m.group_id = g.id
     WHERE m.user_id = $1 AND g.id = $2`,
    [viewerId, groupId],
  );
  if (!row) throw createNotFoundError('group');
  const { status, ...group } = row;
  if (status === 'removed') throw new ApiError(403, 'not_member', 'You were removed from this group.');
  if (status === 'left') throw new ApiError(403, 'not_member', 'You left this group.');
  return group;
}

/** Serializes all changes to a group. Transactions lock users first, then the group, then its thread. */
export async function lockGroup(tx: Transaction, groupId: string): Promise<void> {
  await executeSql(tx, 'SELECT FROM groups WHERE id = $1 FOR NO KEY UPDATE', [groupId]);
}

/** Runs `change` with the group locked, if the viewer is still a member once the lock is held. */
export function changeGroup<Result>(
  { db, viewerId }: UserContext,
  groupId: string,
  change: (tx: Transaction, group: Group) => Promise<Result>,
): Promise<Result> {
  return runTransaction(db, async (tx) => {
    await lockGroup(tx, groupId);
    return change(tx, await loadGroup(tx, viewerId, groupId));
  });
}

/** `action` completes the sentence "Only the group's owner can …". */
export function createOwnerOnlyError(action: string): ApiError {
  return new ApiError(403, 'owner_only', `Only the group's owner can ${action}.`);
}

export function assertGroupIsNotFull(memberCount: number): void {
  if (memberCount < MAX_MEMBER_COUNT) return;
  throw new ApiError(409, 'group_full', `This group is full. It already has ${MAX_MEMBER_COUNT} members.`);
}

export function assertOwner(group: Group, viewerId: string, action: string): void {
  if (group.ownerId !== viewerId) throw createOwnerOnlyError(action);
}
